import { render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";

import { PhoneViewfinder } from "../PhoneViewfinder";

test("takes a full-size, upright photo and passes the camera's events on", async () => {
  const take = jest
    .spyOn(CameraView.prototype, "takePictureAsync")
    .mockResolvedValue({ uri: "file:///cache/Camera/a.jpg" });
  const [camera, onReady, onError] = [createRef(), jest.fn(), jest.fn()];
  render(<PhoneViewfinder ref={camera} flash="auto" onReady={onReady} onError={onError} />);

  expect(screen.UNSAFE_getByType(CameraView).props).toEqual({
    ref: expect.anything(),
    style: expect.anything(),
    flash: "auto",
    animateShutter: false,
    responsiveOrientationWhenOrientationLocked: true,
    onCameraReady: onReady,
    onMountError: onError,
  });
  expect(await camera.current.takePhoto()).toBe("file:///cache/Camera/a.jpg");
  expect(take.mock.calls).toEqual([[]]);

  take.mockResolvedValue(undefined);
  await expect(camera.current.takePhoto()).rejects.toThrow("no picture");
});
