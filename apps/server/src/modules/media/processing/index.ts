export { PICTURE_CONTENT_TYPE, THUMBNAIL_CONTENT_TYPE } from './pictures';
export { createMediaProcessor, type MediaProcessor, type ProcessedMedia } from './processor';
export { MediaRefusal } from './refusal';
export { hasFfmpeg, type TranscodedVideo, transcodeVideo } from './transcode';
