import { toast } from '@/components/ui';
import { messageOf } from '@/data/api-failure';

/** Does what the lifter asked for and shows the cause if it fails. Resolves to whether it worked. */
export async function attempt(work: () => Promise<unknown>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    toast(messageOf(error), { tone: 'danger' });
    return false;
  }
}
