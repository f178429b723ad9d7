import {IconTile} from '@components/atoms/IconTile';
import {Text} from '@components/atoms/Text';
import {ENTRY_APPEARANCE} from '@components/entryAppearance';
import type {Entry} from '@domain/records';
import {SPACING} from '@theme/metrics';
import {TINTS} from '@theme/tones';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SyncStateIcon} from '../../shared/SyncStateIcon';
import type {EntryRowText} from '../mappers';

interface EntrySummaryProps {
  entry: Entry;
  text: EntryRowText;
}

export function EntrySummary({entry, text}: EntrySummaryProps): ReactElement {
  const {icon, tone} = ENTRY_APPEARANCE[entry.kind];
  return (
    <View style={styles.summary}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="row" style={styles.title}>
            {text.title}
          </Text>
          <Text variant="row" color={TINTS[tone].foreground} isTabular>
            {text.quantity}
          </Text>
        </View>
        <View style={styles.line}>
          <View style={styles.subtitle}>
            <Text
              variant="caption"
              color="secondaryText"
              style={styles.subtitleText}>
              {text.subtitle}
            </Text>
            {entry.syncState === 'pending' && <SyncStateIcon record={entry} />}
          </View>
          <Text variant="caption" color="secondaryText" isTabular>
            {text.detail}
          </Text>
        </View>
        {entry.note ? (
          <Text variant="caption" weight="regular" style={styles.note}>
            {entry.note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
  },
  lines: {flex: 1, paddingTop: 2},
  // The figure moves below a text that leaves it no room.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.small,
  },
  subtitle: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    maxWidth: '100%',
  },
  title: {flexGrow: 1, maxWidth: '100%'},
  subtitleText: {flexShrink: 1},
  note: {marginTop: SPACING.tiny},
});
