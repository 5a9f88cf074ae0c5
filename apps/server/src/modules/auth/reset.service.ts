import { RESET_LINK_MINUTES, type Tokens } from '@social-gym/domain/account';
import { createTransport } from 'nodemailer';

import type { Settings } from '../../config/settings';
import type { Context } from '../../context';
import { ApiError } from '../../http/errors';
import { findCredentials, updatePassword } from './auth.queries';
import { issueChallenge, redeemChallenge } from './challenges';
import { revokeAccess } from './credentials.service';
import { hashPassword } from './passwords';
import { openSession } from './sessions.service';
import { throttle } from './throttle';

/** Never the request's Host, by which a stranger could have a link point at a site of their own. */
const siteOf = ({ PUBLIC_URL, PORT }: Settings): string => PUBLIC_URL ?? `http://localhost:${PORT}`;

export async function createResetLink(context: Context, userId: string): Promise<string> {
  const token = await issueChallenge(context, 'reset', RESET_LINK_MINUTES, { userId });
  return `${siteOf(context.settings)}/reset-password?token=${token}`;
}

async function mailResetLink(context: Context, smtpUrl: string, email: string): Promise<void> {
  const { settings } = context;
  const account = await findCredentials(context.db, { email });
  if (!account) return;
  await createTransport(smtpUrl).sendMail({
    from: settings.MAIL_FROM ?? `Social Gym <no-reply@${new URL(siteOf(settings)).hostname}>`,
    to: { name: '', address: email },
    subject: 'Reset your Social Gym password',
    text: [
      'Open this link to choose a new password:',
      await createResetLink(context, account.id),
      `It works once, for ${RESET_LINK_MINUTES} minutes, and signs out all your devices.`,
      'If you did not ask for it, ignore this mail. Your password stays as it is.',
    ].join('\n\n'),
  });
}

export async function requestReset(
  context: Context,
  email: string,
  address: string,
): Promise<void> {
  const { SMTP_URL } = context.settings;
  if (!SMTP_URL) {
    throw new ApiError(
      409,
      'no_mail',
      'This server sends no mail. Ask its operator for a reset link.',
    );
  }
  await throttle(context, ['resetsFromAddress', address], ['resetsOfAccount', email]);
  // Not awaited, so that neither the answer nor its timing tells whether the account exists.
  mailResetLink(context, SMTP_URL, email).catch((err: unknown) =>
    context.log.error({ err }, 'A reset link could not be mailed'),
  );
}

/** Passkeys go too: whoever had the account before, or first took its address, may have added one. */
export async function resetPassword(
  context: Context,
  token: string,
  password: string,
): Promise<Tokens> {
  const userId = (await redeemChallenge(context, 'reset', token))?.userId;
  if (!userId) {
    throw new ApiError(
      400,
      'link_expired',
      'This link has expired or was used. Ask for a new one.',
    );
  }
  const passwordHash = await hashPassword(password);
  return context.db.transaction(async (trx) => {
    await updatePassword(trx, userId, passwordHash);
    await revokeAccess(trx, userId);
    return openSession(context, userId, trx);
  });
}
