import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AccessibilityInfo } from 'react-native';
import { type PanGesture, type PinchGesture, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Media } from '../../api/generated';
import { PHONE_SIZE, setWindowSize } from '../../testing/device';
import { buildContribution } from '../../testing/factories/contribution';
import { buildMedia } from '../../testing/factories/media';
import { pressButton } from '../../testing/interactions';
import { API_URL, mockSuccess } from '../../testing/mockApi';
import { mockVideoPlayer, useVideoPlayer } from '../../testing/modules/expoVideo';
import { renderScreen, waitForScreenClose } from '../../testing/renderScreen';

const BEARER_HEADER = { Authorization: 'Bearer test-token' };
const firstPhoto = buildMedia();
const photos = [firstPhoto, buildMedia({ altText: 'A lagged pipe' }), buildMedia()];
const video = buildMedia({ kind: 'video', durationSec: 65 });

function renderViewer(media: Media[], index = 0) {
  return renderScreen(['MediaViewer', { media, index }]);
}

function renderContribution(media: Media[]) {
  const contribution = buildContribution({ type: 'media', audience: 'followers', media });
  mockSuccess('get', `/contributions/${contribution.id}`, contribution);
  return renderScreen(['Contribution', { id: contribution.id }]);
}

const findButton = (name: string) => screen.findByRole('button', { name });

function dragGallery(translationX: number, translationY: number) {
  const velocity = { velocityX: translationX, velocityY: translationY };
  fireGestureHandler<PanGesture>(getByGestureTestId('gallery-pan'), [
    { state: State.ACTIVE, translationX: 0, translationY: 0, ...velocity },
    { state: State.END, translationX, translationY, ...velocity },
  ]);
}

function pinchGallery(scale: number) {
  fireGestureHandler<PinchGesture>(getByGestureTestId('gallery-pinch'), [
    { state: State.ACTIVE, scale: 1 },
    { state: State.ACTIVE, scale },
  ]);
}

describe('carousel', () => {
  it('opens the viewer at the pressed photo', async () => {
    await renderContribution(photos);
    await pressButton('Photo 2 of 3: A lagged pipe');

    expect(await screen.findByRole('heading', { name: '2 of 3' })).toBeVisible();
  });

  it('requests a photo with the bearer header', async () => {
    await renderContribution([firstPhoto]);
    const image = within(await findButton('Photo')).UNSAFE_getByType(Image);

    expect(image.props).toMatchObject({
      source: { uri: `${API_URL}/media/${firstPhoto.id}/medium`, headers: BEARER_HEADER },
    });
  });

  it("shows a video's duration without starting a player", async () => {
    await renderContribution([video]);

    expect(await findButton('Video')).toHaveTextContent(/1:05/);
    expect(useVideoPlayer).not.toHaveBeenCalled();
  });
});

describe('photo viewer', () => {
  it('shows the alt text of the next photo after Next', async () => {
    await renderViewer(photos);
    await pressButton('Next photo');

    expect(await screen.findByText('A lagged pipe')).toBeVisible();
  });

  it('changes the photo on a horizontal swipe', async () => {
    await renderViewer(photos, 1);
    dragGallery(-200, 0);

    expect(await screen.findByRole('heading', { name: '3 of 3' })).toBeVisible();
  });

  it('closes on a vertical swipe', async () => {
    await renderViewer(photos);
    dragGallery(0, 300);

    expect(await waitForScreenClose()).toBeVisible();
  });

  it('zooms on a pinch', async () => {
    await renderViewer(photos);
    pinchGallery(2);

    expect(await findButton('Zoom out')).toBeVisible();
  });

  it('zooms on a double tap', async () => {
    await renderViewer(photos);
    fireGestureHandler(getByGestureTestId('gallery-double-tap'));

    expect(await findButton('Zoom out')).toBeVisible();
  });

  it('stays on a zoomed photo that is dragged', async () => {
    await renderViewer(photos);
    pinchGallery(2);
    dragGallery(-200, 0);
    await findButton('Zoom out');

    expect(screen.getByRole('heading', { name: '1 of 3' })).toBeVisible();
  });

  it('resets the zoom when the window rotates', async () => {
    await renderViewer(photos);
    pinchGallery(2);
    await findButton('Zoom out');

    setWindowSize({ width: PHONE_SIZE.height, height: PHONE_SIZE.width });

    expect(await findButton('Zoom in')).toBeVisible();
  });

  it('announces the next photo', async () => {
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await renderViewer(photos);

    await pressButton('Next photo');

    await waitFor(() => expect(announceSpy).toHaveBeenCalledWith('Photo 2 of 3: A lagged pipe'));
  });

  it("closes on VoiceOver's escape gesture", async () => {
    await renderViewer(photos);

    fireEvent(screen.getByRole('heading', { name: '1 of 3' }), 'accessibilityEscape');

    expect(await waitForScreenClose()).toBeVisible();
  });

  it('requests a failed photo again on Retry', async () => {
    await renderViewer([firstPhoto]);
    fireEvent(screen.UNSAFE_getByType(Image), 'error');
    await screen.findByText("This photo didn't load");
    await pressButton('Retry');

    expect(await screen.findByRole('img', { name: 'Photo' })).toBeVisible();
  });
});

describe('video player', () => {
  it('plays the video with the bearer header', async () => {
    await renderViewer([video]);

    expect(useVideoPlayer).toHaveBeenCalledWith({
      uri: API_URL + video.url,
      headers: BEARER_HEADER,
    });
    expect(mockVideoPlayer.play).toHaveBeenCalled();
  });

  it('shows the poster until the video is ready', async () => {
    await renderViewer([video]);
    expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
      source: { uri: `${API_URL}/media/${video.id}/medium` },
    });

    act(() => mockVideoPlayer.emitStatus('readyToPlay'));

    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });

  it('loads a failed video again on Retry', async () => {
    await renderViewer([video]);
    act(() => mockVideoPlayer.emitStatus('error'));
    await screen.findByText("This video didn't play");
    await pressButton('Retry');

    expect(await screen.findByLabelText('Loading')).toBeVisible();
  });
});
