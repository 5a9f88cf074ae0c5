import { SignInMethodsScreen } from '@/components/settings/SignInMethodsScreen';
import { gated } from '@/components/shell/gated';

export default gated('account', SignInMethodsScreen);
