import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type React from 'react';
import {useCallback, useState} from 'react';
import type {Size} from '../../fakes/fitSize';
import Icon from '../Icon';
import PhoneScreen from './PhoneScreen';
import type {PhoneHandle} from './usePhones';

const BEZEL_PX = 11;
const GAP_PX = 16;
const CAPTION_HEIGHT_PX = 44;
const MIN_SCALE = 0.5;

interface StageProps {
  phones: PhoneHandle[];
  selectedId: number;
  onSelect: (id: number) => void;
}

function getFrameSize({screenSize}: PhoneHandle): Size {
  return {width: screenSize.width + 2 * BEZEL_PX, height: screenSize.height + 2 * BEZEL_PX};
}

function getFittingScale(frameSizes: Size[], stageSize: Size): number {
  const totalWidth = frameSizes.reduce((sum, {width}) => sum + width, 0);
  const maxHeight = Math.max(...frameSizes.map(({height}) => height));
  const widthScale = (stageSize.width - (frameSizes.length + 1) * GAP_PX) / totalWidth;
  const heightScale = (stageSize.height - CAPTION_HEIGHT_PX - GAP_PX) / maxHeight;
  return Math.max(MIN_SCALE, Math.min(1, widthScale, heightScale));
}

export default function Stage({phones, selectedId, onSelect}: StageProps): React.JSX.Element {
  const [stageSize, setStageSize] = useState<Size>({width: Infinity, height: innerHeight});
  const observeSize = useCallback((stage: HTMLElement) => {
    const observer = new ResizeObserver(() =>
      setStageSize({width: stage.offsetWidth, height: stage.offsetHeight}),
    );
    observer.observe(stage);
    return () => observer.disconnect();
  }, []);
  const scale = getFittingScale(phones.map(getFrameSize), stageSize);

  return (
    <main ref={observeSize} className="stage" style={{gap: GAP_PX, paddingInline: GAP_PX}}>
      {phones.map(phone => {
        const {width, height} = getFrameSize(phone);
        return (
          <section
            key={phone.id}
            aria-label={`Phone ${phone.id}`}
            onPointerDown={() => onSelect(phone.id)}>
            <div className="caption" style={{height: CAPTION_HEIGHT_PX}}>
              <button
                className="pill"
                aria-pressed={phone.id === selectedId}
                onClick={() => onSelect(phone.id)}>
                Phone {phone.id}
              </button>
              {phones.length > 1 && (
                <button
                  className="pill"
                  aria-label={`Remove phone ${phone.id}`}
                  onClick={phone.remove}>
                  <Icon icon={faXmark} />
                </button>
              )}
            </div>
            <div
              className="frame-slot"
              style={{width: width * scale, height: height * scale + GAP_PX}}>
              <div className="frame" style={{padding: BEZEL_PX, transform: `scale(${scale})`}}>
                <PhoneScreen
                  key={phone.launchCount}
                  phone={phone}
                  onSelect={() => onSelect(phone.id)}
                />
              </div>
            </div>
          </section>
        );
      })}
    </main>
  );
}
