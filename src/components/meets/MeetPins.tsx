import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import type { MeetSummary, MeetType } from '../../services/api/generated/endpoints';
import {
  clusterMeets,
  getClusterRegion,
  type MeetCluster,
} from '../../services/meets/meetClusters';
import { MEET_TYPES } from '../../theme/meetTypes';
import type { MapRegion } from '../../utils/geo';
import { getMeetStatus } from '../../utils/meetTime';
import { useDialogs } from '../ui';
import { ClusterMarker } from './ClusterMarker';
import { describeMeetState } from './meetLabels';
import { MeetMarker } from './MeetMarker';

/** Only primitive values, so that a marker re-renders only when it looks different. */
interface PinContent {
  /** The id of the cluster's first meet. */
  id: string;
  lat: number;
  lng: number;
  label: string;
  type: MeetType;
  meetCount: number;
  presentCount: number | undefined;
}

function getPinContent({ lat, lng, meets }: MeetCluster, nowMs: number): PinContent {
  const [meet] = meets;
  const liveMeets = meets.filter(member => getMeetStatus(member, nowMs) === 'live');
  return {
    id: meet.id,
    lat,
    lng,
    label:
      meets.length === 1
        ? `Pin: ${meet.title}, ${describeMeetState(meet, nowMs)}`
        : `${meets.length} meets, ${liveMeets.length} live`,
    type: meet.type,
    meetCount: meets.length,
    presentCount:
      liveMeets.length > 0
        ? liveMeets.reduce((sum, member) => sum + member.presentCount, 0)
        : undefined,
  };
}

const Pin = memo(
  ({
    id,
    lat,
    lng,
    type,
    meetCount,
    onPress,
    ...content
  }: PinContent & { onPress(id: string): void }) => {
    const markerProps = { ...content, coordinates: { lat, lng }, onPress: () => onPress(id) };
    return meetCount === 1 ? (
      <MeetMarker {...markerProps} type={type} />
    ) : (
      <ClusterMarker {...markerProps} meetCount={meetCount} />
    );
  },
);

interface MeetPinsProps {
  meets: MeetSummary[];
  zoom: number;
  nowMs: number;
  /** Must keep its identity between renders. */
  onZoomIn(region: MapRegion): void;
}

/** A pin opens its meet. A cluster zooms in, or lists its meets if they share a place. */
export function MeetPins({ meets, zoom, nowMs, onZoomIn }: MeetPinsProps) {
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const clusters = useMemo(() => clusterMeets(meets, zoom), [meets, zoom]);
  const clustersRef = useRef(clusters);

  useEffect(() => {
    clustersRef.current = clusters;
  }, [clusters]);

  const handlePress = useCallback(
    (pinId: string) => {
      const openMeet = (meetId: string) => navigation.navigate('MeetDetail', { meetId });
      const cluster = clustersRef.current.find(candidate => candidate.meets[0].id === pinId);
      if (!cluster || cluster.meets.length === 1) {
        openMeet(pinId);
      } else if (cluster.canSplit) {
        onZoomIn(getClusterRegion(cluster));
      } else {
        showMenu(
          `${cluster.meets.length} meets at this spot`,
          cluster.meets.map(meet => ({
            label: meet.title,
            description: describeMeetState(meet, Date.now()),
            icon: MEET_TYPES[meet.type].icon,
            onPress: () => openMeet(meet.id),
          })),
        );
      }
    },
    [navigation, showMenu, onZoomIn],
  );

  return clusters.map(cluster => (
    <Pin key={cluster.meets[0].id} {...getPinContent(cluster, nowMs)} onPress={handlePress} />
  ));
}
