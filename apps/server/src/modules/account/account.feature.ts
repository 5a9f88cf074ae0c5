import { accountApi } from '@social-gym/domain/account';

import type { Feature } from '../../feature';
import { deleteAccount, PURGE_JOB, purgeDeletedAccounts, setRole } from './account.service';

export const account: Feature = {
  routes(router, context) {
    router.on(accountApi.delete, ({ viewer, body }) => deleteAccount(context, viewer, body));
  },
  jobs: [{ name: PURGE_JOB, cron: '23 * * * *', run: purgeDeletedAccounts }],
  commands(program, withContext) {
    program
      .command('moderator <email>')
      .description('make an account a moderator')
      .option('--revoke', 'make it an ordinary lifter again')
      .action((email: string, { revoke }: { revoke?: boolean }) =>
        withContext(async (context) => {
          await setRole(context, email, revoke ? 'lifter' : 'moderator');
          console.log(`${email} is ${revoke ? 'no longer' : 'now'} a moderator.`);
        }),
      );
  },
};
