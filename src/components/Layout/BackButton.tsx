import type { ReactNode } from 'react';

import { useGoBack } from '../../hooks/useGoBack';
import { strings } from '../../locales/en';
import { IconButton } from '../ui';

export function BackButton(): ReactNode {
  const goBack = useGoBack();
  return <IconButton icon="chevron-left" label={strings.common.back} onPress={goBack} />;
}
