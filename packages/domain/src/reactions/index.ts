export * from './cheers';
export * from './comments';
export * from './target';
