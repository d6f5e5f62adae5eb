// react-native-maps has no web build; the renderer for Android needs nothing that a browser lacks.
export { tileMap as browserMap } from '@/services/map/tileMap';
