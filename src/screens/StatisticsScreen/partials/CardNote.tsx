import {Text} from '@components/atoms/Text';
import type {ReactElement} from 'react';

export function CardNote({children}: {children: string}): ReactElement {
  return (
    <Text variant="caption" color="secondaryText">
      {children}
    </Text>
  );
}
