/** The settings for the store that `tools/with-s3.sh` runs. Without it they are all unset. */
export const s3Settings = {
  S3_URL: process.env.TEST_S3_URL ?? '',
  S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID ?? '',
  S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY ?? '',
};
