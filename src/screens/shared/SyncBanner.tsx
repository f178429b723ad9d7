import type {ReactElement} from 'react';
import {StorageNotices} from './StorageNotices';
import {SyncNotices} from './SyncNotices';

/** For a `TabScreen`'s `banner`. */
export function SyncBanner(): ReactElement {
  return (
    <>
      <StorageNotices />
      <SyncNotices />
    </>
  );
}
