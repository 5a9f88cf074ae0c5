import { isIP } from 'node:net';

import type { About } from '@social-gym/domain/account';

import type { Settings } from '../../config/settings';

/** The site that passkeys belong to. */
export interface RelyingParty extends NonNullable<About['passkeys']> {
  id: string;
  /** The origins that a device may report: the site's, and those of our Android builds. */
  origins: string[];
}

function androidFingerprints({ ANDROID_PACKAGE, ANDROID_CERT_SHA256 }: Settings): string[] {
  if (!ANDROID_PACKAGE || !ANDROID_CERT_SHA256) return [];
  return ANDROID_CERT_SHA256.split(',').map((each) => each.trim().toUpperCase());
}

const androidOrigin = (fingerprint: string): string =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

/** Null where passkeys cannot work. Without PUBLIC_URL, `localhost` is the only name believed. */
export function relyingPartyAt(settings: Settings, origin: string): RelyingParty | null {
  if (!URL.canParse(origin)) return null;
  const { hostname: id, protocol } = new URL(origin);
  const isSecureDomain =
    origin === settings.PUBLIC_URL && protocol === 'https:' && !isIP(id.replace(/^\[|\]$/g, ''));
  if (!isSecureDomain) {
    return id === 'localhost' ? { id, origin, origins: [origin], platforms: ['web'] } : null;
  }
  const fingerprints = androidFingerprints(settings);
  const platforms: RelyingParty['platforms'] = ['web'];
  if (settings.APPLE_APP_ID) platforms.push('ios');
  if (fingerprints.length > 0) platforms.push('android');
  return { id, origin, origins: [origin, ...fingerprints.map(androidOrigin)], platforms };
}

/** The files by which iOS and Android learn that our apps may use this site's passkeys. */
export function associationFiles(settings: Settings): [path: string, content: unknown][] {
  const files: [string, unknown][] = [];
  if (settings.APPLE_APP_ID) {
    const webcredentials = { apps: [settings.APPLE_APP_ID] };
    files.push(['/.well-known/apple-app-site-association', { webcredentials }]);
  }
  const fingerprints = androidFingerprints(settings);
  if (fingerprints.length > 0) {
    const statement = {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: settings.ANDROID_PACKAGE,
        sha256_cert_fingerprints: fingerprints,
      },
    };
    files.push(['/.well-known/assetlinks.json', [statement]]);
  }
  return files;
}
