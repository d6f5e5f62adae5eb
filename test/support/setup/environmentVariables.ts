import { getEmulatorEnvironment } from '../../../dev/launcher/functionsEnvironment';
import { testPorts } from '../ports';

Object.assign(process.env, getEmulatorEnvironment(testPorts));
