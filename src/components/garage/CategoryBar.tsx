import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme';
import { MOD_CATEGORIES } from '../../theme/garage';
import type { CategorySpend } from '../../utils/spending';

/** One bar, divided by each category's share of the spend. */
export function CategoryBar({ spend }: { spend: CategorySpend[] }) {
  if (spend.length === 0) {
    return null;
  }
  return (
    <View style={styles.bar} aria-hidden>
      {spend.map(({ category, share }) => (
        <View
          key={category}
          style={[
            styles.segment,
            { flexGrow: share * 100, backgroundColor: MOD_CATEGORIES[category].color },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 8, minWidth: 8, borderRadius: radius.round },
});
