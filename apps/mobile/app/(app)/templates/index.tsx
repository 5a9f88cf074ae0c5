import { TemplatesScreen } from '@/components/templates/TemplatesScreen';
import { gated } from '@/components/shell/gated';

export default gated('subscriber', TemplatesScreen);
