export * from './account/scheduled';
export * from './liveTalks/scheduled';
export * from './moderation/scheduled';
export * from './nearby/scheduled';
export * from './newsFeed/scheduled';
