import { EditTemplateScreen } from '@/components/templates/EditTemplateScreen';
import { gated } from '@/components/shell/gated';

export default gated('subscriber', EditTemplateScreen);
