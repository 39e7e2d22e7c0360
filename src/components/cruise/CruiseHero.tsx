import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme';
import { PAINTS } from '../../theme/garage';
import { CarArtwork } from '../artwork/CarArtwork';
import { Glow } from '../artwork/Gradients';
import { Button, Card, Column, Row, Text } from '../ui';

/** The Cruise tab's main card while the user is in no cruise. */
export function CruiseHero() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { colors, isDark } = useTheme();
  return (
    <Card>
      <View style={styles.artwork}>
        <Glow color={colors.primary} opacity={isDark ? 0.6 : 0.25} />
        <View style={styles.rearCar}>
          <CarArtwork bodyStyle="hatchback" paint={PAINTS.White} />
        </View>
        <View style={styles.frontCar}>
          <CarArtwork bodyStyle="roadster" paint={PAINTS.Orange} />
        </View>
        <View style={styles.nearCar}>
          <CarArtwork bodyStyle="coupe" paint={colors.accent} />
        </View>
      </View>
      <Column gap="lg" padding="lg">
        <Column gap="xs">
          <Text role="heading" variant="heading">
            Drive together
          </Text>
          <Text color="textMuted">
            One route, every car on the map, and an alert when the convoy splits.
          </Text>
        </Column>
        <Row gap="sm">
          <Button
            flex
            icon="navigate"
            label="Start a cruise"
            onPress={() => navigation.navigate('CruiseForm')}
          />
          <Button
            variant="secondary"
            label="Join"
            aria-label="Join a cruise"
            onPress={() => navigation.navigate('JoinCruise', {})}
          />
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  artwork: { aspectRatio: 2.6, overflow: 'hidden', backgroundColor: colors.artworkBackdrop },
  rearCar: { position: 'absolute', top: '15%', left: '1%', width: '46%' },
  frontCar: { position: 'absolute', top: '15%', right: '1%', width: '46%' },
  nearCar: { position: 'absolute', bottom: '4%', left: '17%', width: '66%' },
}));
