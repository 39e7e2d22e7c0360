import { StyleSheet, View } from 'react-native';
import type { Build } from '../../hooks/garage/useBuild';
import { useUnits } from '../../hooks/usePreferences';
import type { LoggedMod } from '../../services/garage/buildRows';
import { spacing } from '../../theme';
import { MOD_CATEGORIES } from '../../theme/garage';
import { formatOdometer } from '../../utils/odometer';
import { getInvestedCents } from '../../utils/spending';
import { formatCalendarDate } from '../../utils/time';
import { Card, Column, IconCircle, ProgressBar, Row, Text } from '../ui';
import { MoneyFigure } from './MoneyFigure';
import { PhotoPager } from './PhotoPager';
import { StatisticRow } from './StatisticRow';
import { SyncBadge } from './SyncBadge';

const GALLERY_HEIGHT = 240;

export function ModOverview({ mod, build }: { mod: LoggedMod; build: Build }) {
  const units = useUnits();
  const { priceCents: cents, currency, odometerMeters } = mod;
  const category = MOD_CATEGORIES[mod.category];
  const photoUrls = build.photoUrlsById[mod.id] ?? [];
  const share = cents ? cents / getInvestedCents(build.mods, currency) : 0;

  return (
    <>
      {photoUrls.length > 0 && (
        <View style={styles.gallery}>
          <PhotoPager photoUrls={photoUrls} height={GALLERY_HEIGHT} />
        </View>
      )}
      <Row gap="md">
        <IconCircle name={category.icon} tint={category.color} size={52} />
        <Column flex>
          <Text role="heading" variant="heading">
            {mod.name}
          </Text>
          <Row gap="sm">
            <Text color="textMuted">{category.label}</Text>
            <SyncBadge recordId={mod.id} />
          </Row>
        </Column>
      </Row>
      <Card>
        <Column gap="lg" padding="lg">
          {cents !== null && (
            <Column gap="xs">
              <MoneyFigure money={{ cents, currency }} isLarge />
              <ProgressBar label="Share of the build" progress={share} />
              <Text variant="caption" color="textMuted">
                {Math.round(share * 100)}% of this build's {currency} total
              </Text>
            </Column>
          )}
          <StatisticRow
            statistics={[
              {
                label: 'Installed',
                value: formatCalendarDate(mod.date, {
                  month: 'short',
                  day: 'numeric',
                  year: 'numeric',
                }),
              },
              {
                label: 'Odometer',
                value: odometerMeters === null ? null : formatOdometer(odometerMeters, units),
              },
            ]}
          />
        </Column>
      </Card>
      {mod.notes ? (
        <Card>
          <Column gap="xs" padding="lg">
            <Text variant="overline" color="textMuted">
              Notes
            </Text>
            <Text selectable>{mod.notes}</Text>
          </Column>
        </Card>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  gallery: { height: GALLERY_HEIGHT, marginHorizontal: -spacing.lg },
});
