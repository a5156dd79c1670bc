import { act, render, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PhoneZoomView } from '../../src/native/zoom-view.tsx';

async function renderZoomView(isZoomed) {
  const onZoomChange = jest.fn();
  await render(
    <PhoneZoomView maxScale={4} isZoomed={isZoomed} onZoomChange={onZoomChange}>
      <View />
    </PhoneZoomView>,
  );
  return onZoomChange;
}

test('a double tap reports the zoom', async () => {
  const onZoomChange = await renderZoomView(false);

  await act(() => fireGestureHandler(getByGestureTestId('doubleTap')));

  await waitFor(() => expect(onZoomChange).toHaveBeenCalledWith(true));
});

test('without zoom, a drag is left to the pager', async () => {
  await renderZoomView(false);

  expect(getByGestureTestId('pan').config.enabled).toBe(false);
});
