import { useState } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size } from '../../theme';

const HERO_ASPECT_RATIO = 1.6;
/** The car's name takes this much of the hero, and must not slide under the floating buttons. */
const HERO_CAPTION_HEIGHT = 70;

interface CollapsingHeader {
  heroHeight: number;
  tabsHeight: number;
  isSolid: boolean;
  hasPinnedTabs: boolean;
  /** The scroll offset at which the tabs meet the header. */
  pinOffset: number;
  /** Lets a short list scroll to `pinOffset` too, so that filtering does not move the search field. */
  minContentHeight: number;
  handleListLayout(event: LayoutChangeEvent): void;
  /** For the view that holds everything above the tabs. */
  handleOverviewLayout(event: LayoutChangeEvent): void;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  handleTabsLayout(event: LayoutChangeEvent): void;
}

/** Tracks how far a list with a hero and tabs has scrolled. It renders only when a threshold is crossed. */
export function useCollapsingHeader(): CollapsingHeader {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [listHeight, setListHeight] = useState(0);
  const [overviewHeight, setOverviewHeight] = useState(0);
  const [tabsHeight, setTabsHeight] = useState(0);
  const [isSolid, setIsSolid] = useState(false);
  const [hasPinnedTabs, setHasPinnedTabs] = useState(false);
  const heroHeight = insets.top + Math.round(width / HERO_ASPECT_RATIO);
  const headerBottom = insets.top + size.header;
  const pinOffset = Math.max(overviewHeight, heroHeight) - headerBottom;

  return {
    heroHeight,
    tabsHeight,
    isSolid,
    hasPinnedTabs,
    pinOffset,
    minContentHeight: pinOffset + listHeight,
    handleScroll({ nativeEvent: { contentOffset } }) {
      setIsSolid(contentOffset.y > heroHeight - HERO_CAPTION_HEIGHT - headerBottom);
      setHasPinnedTabs(contentOffset.y > pinOffset + 1);
    },
    handleListLayout: event => setListHeight(event.nativeEvent.layout.height),
    handleOverviewLayout: event => setOverviewHeight(event.nativeEvent.layout.height),
    handleTabsLayout: event => setTabsHeight(event.nativeEvent.layout.height),
  };
}
