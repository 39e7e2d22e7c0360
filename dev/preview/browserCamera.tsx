import type { CSSProperties } from 'react';
import sceneUrl from '../../server/dev/seed/images/supercar-red-track.jpg';
import type { ViewfinderProps } from '../../src/platform/camera';
import { FakeCamera, useFakeViewfinder } from '../fakes/FakeCamera';
import { describeImage } from './browserMediaPicker';
import { readSetting } from './settings';

// The scene is a landscape image, so its left edge, stretched and blurred, fills the portrait screen.
const backdropStyle: CSSProperties = {
  position: 'absolute',
  top: '-10%',
  left: '-20%',
  width: '1200%',
  height: '120%',
  filter: 'blur(24px)',
};
const sceneStyle: CSSProperties = {
  position: 'absolute',
  top: '50%',
  left: '50%',
  width: '120%',
  translate: '-50% -60%',
  maskImage: 'linear-gradient(transparent, black 15%, black 85%, transparent)',
};

async function captureScene(): Promise<string> {
  const response = await fetch(sceneUrl);
  return (await describeImage(await response.blob())).uri;
}

function BrowserViewfinder(props: ViewfinderProps) {
  useFakeViewfinder(props, captureScene);
  return (
    <>
      <img alt="" src={sceneUrl} style={backdropStyle} />
      <img alt="" src={sceneUrl} style={sceneStyle} />
    </>
  );
}

export const browserCamera = new FakeCamera();
browserCamera.Viewfinder = BrowserViewfinder;
browserCamera.permission = readSetting('isCameraDenied') ? 'denied' : 'granted';
