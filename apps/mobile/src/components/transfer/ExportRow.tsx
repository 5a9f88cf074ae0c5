import type { ReactElement } from 'react';

import { LinkRow } from '@/components/common/LinkRow';

export function ExportRow(): ReactElement {
  return <LinkRow to="/export" icon="download-outline" title="Export your data" />;
}
