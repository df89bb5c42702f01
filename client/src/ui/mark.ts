// The app's mark, on a 100 by 100 grid: a paw print whose pad is a heart.

function toe(x: number, y: number, halfWidth: number, halfHeight: number, tiltDegrees: number): string {
  const tilt = (tiltDegrees * Math.PI) / 180;
  const [dx, dy] = [halfHeight * Math.sin(tilt), -halfHeight * Math.cos(tilt)];
  const arc = `A${halfWidth} ${halfHeight} ${tiltDegrees} 0 1`;
  return `M${x + dx} ${y + dy}${arc} ${x - dx} ${y - dy}${arc} ${x + dx} ${y + dy}Z`;
}

export const MARK_TOES = [
  toe(12.5, 42, 9.5, 13, -24),
  toe(36, 20.5, 10.5, 15, -8),
  toe(64, 20.5, 10.5, 15, 8),
  toe(87.5, 42, 9.5, 13, 24),
].join("");

export const MARK_HEART =
  "M50 54C47.5 49 43 46 37.5 46C29 46 23 52.5 23 61C23 74 36 85 47.5 93.2Q50 95 52.5 93.2C64 85 77 74 77 61C77 52.5 71 46 62.5 46C57 46 52.5 49 50 54Z";
