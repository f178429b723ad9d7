import {IconTile} from '@components/atoms/IconTile';
import {Text} from '@components/atoms/Text';
import {ENTRY_APPEARANCE} from '@components/entryAppearance';
import type {Entry} from '@domain/records';
import {SPACING} from '@theme/metrics';
import {TINTS} from '@theme/tones';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SyncStateIcon} from '../../shared/SyncStateIcon';
import type {EntryRowText} from '../mappers';

interface EntrySummaryProps {
  entry: Entry;
  text: EntryRowText;
}

/** With less room than this, at normal text size, the figures move below the texts. */
const MIN_TEXT_WIDTH = 96;

export function EntrySummary({entry, text}: EntrySummaryProps): ReactElement {
  const {icon, tone} = ENTRY_APPEARANCE[entry.kind];
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.summary}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.content}>
        <View style={styles.columns}>
          <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
            <View style={styles.titleRow}>
              <Text variant="row" style={styles.shrinkable}>
                {text.title}
              </Text>
              {text.bagTypeName && (
                <Text
                  variant="caption"
                  color="secondaryText"
                  style={styles.shrinkable}>
                  {text.bagTypeName}
                </Text>
              )}
            </View>
            <View style={styles.subtitleRow}>
              <Text
                variant="caption"
                color="secondaryText"
                style={styles.shrinkable}>
                {text.subtitle}
              </Text>
              {entry.syncState === 'pending' && (
                <SyncStateIcon record={entry} />
              )}
            </View>
          </View>
          <View style={styles.figures}>
            <Text
              variant="row"
              color={TINTS[tone].foreground}
              align="right"
              isTabular>
              {text.quantity}
            </Text>
            <Text
              variant="caption"
              color="secondaryText"
              align="right"
              isTabular>
              {text.detail}
            </Text>
          </View>
        </View>
        {entry.note ? (
          <Text variant="caption" weight="regular">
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
  content: {flex: 1, gap: SPACING.tiny, paddingTop: 2},
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.small,
  },
  texts: {flexGrow: 1, flexShrink: 1},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.small,
  },
  subtitleRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny},
  shrinkable: {flexShrink: 1},
  figures: {maxWidth: '100%'},
});
