import type { ReactNode } from 'react';
import { View, type GestureResponderEvent, type NativeTouchEvent } from 'react-native';
import { secondTap } from './limits';

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

let started: Touch | undefined;
let lastTap: Touch | undefined;
/** When the guard last claimed a touch, in epoch ms. */
let claimedAt = 0;

const isNear = (a: Touch, b: Touch): boolean =>
  Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) <= secondTap.withinPoints;

/** By the touches' own times, which hold however late a busy app gets to them. */
function claimsTouch({ nativeEvent: touch }: GestureResponderEvent): boolean {
  started = touch;
  const isSecond =
    !!lastTap && touch.timestamp - lastTap.timestamp < secondTap.withinMs && isNear(touch, lastTap);
  claimedAt = isSecond ? Date.now() : 0;
  return isSecond;
}

function noteTouchEnd({ nativeEvent: touch }: GestureResponderEvent): void {
  lastTap = started && isNear(touch, started) ? touch : undefined;
}

/** For a native control, such as a switch, which answers a touch that the guard has claimed. */
export function isSecondTap(): boolean {
  return Date.now() - claimedAt < 2 * secondTap.withinMs;
}

/** Swallows the second half of a double tap, which would land on whatever the first put there. */
export function SecondTapGuard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View
      testID="second-tap-guard"
      style={{ flex: 1 }}
      onStartShouldSetResponderCapture={claimsTouch}
      onTouchEnd={noteTouchEnd}
    >
      {children}
    </View>
  );
}
