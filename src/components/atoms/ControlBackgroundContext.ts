import type {ColorName} from '@theme/colors';
import {createContext} from 'react';

/** The fill that sets a chip or field apart from its container. Cards and sheets provide `background`. */
export const ControlBackgroundContext = createContext<ColorName>('surface');
