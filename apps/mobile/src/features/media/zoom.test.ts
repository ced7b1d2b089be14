import { clampZoom, scaleAroundPoint } from './zoom';

const FRAME = { width: 400, height: 800 };
const IMAGE = { width: 1600, height: 1200 };
const UNZOOMED = { scale: 1, x: 0, y: 0 };

it('keeps the focused point in place', () => {
  const zoom = scaleAroundPoint(UNZOOMED, 3, { x: 300, y: 350 }, FRAME);

  expect(zoom).toEqual({ scale: 3, x: -200, y: 100 });
});

it.each([
  { targetScale: 0.2, expectedScale: 1 },
  { targetScale: 40, expectedScale: 5 },
])('limits scale $targetScale to $expectedScale', ({ targetScale, expectedScale }) => {
  const zoom = scaleAroundPoint(UNZOOMED, targetScale, { x: 0, y: 0 }, FRAME);

  expect(zoom.scale).toBe(expectedScale);
});

it("stops an image's edge at the frame's edge", () => {
  expect(clampZoom({ scale: 2, x: -900, y: 0 }, IMAGE, FRAME).x).toBe(-200);
});

it('centers an image on the axis where it is smaller than the frame', () => {
  expect(clampZoom({ scale: 2, x: 0, y: 90 }, IMAGE, FRAME).y).toBe(0);
});
