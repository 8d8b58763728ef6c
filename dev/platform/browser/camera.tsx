import {ReactElement, useEffect, useImperativeHandle, useRef} from 'react';
import type {Camera, CameraViewProps} from '../../../src/platform/receiptCapabilities';
import {requireValue} from '../../../src/utils/collections';

const CONSTRAINTS = {video: {facingMode: 'environment', width: {ideal: 1920}}};
const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

/** A webcam has no torch. */
function CameraView({ref, isActive, onReady, onError}: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const video = requireValue(videoRef.current, 'The video element');
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext('2d')?.drawImage(video, 0, 0);
      return URL.createObjectURL(await canvas.convertToBlob());
    },
  }));

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) {
      return;
    }
    const request = navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    request.then(stream => (video.srcObject = stream), onError);
    return () => {
      request.then(stopStream, () => {});
    };
  }, [isActive, onError]);

  return (
    <video
      ref={videoRef}
      style={VIDEO_STYLE}
      autoPlay
      muted
      onPlaying={() => onReady({hasTorch: false})}
    />
  );
}

export const browserCamera: Camera = {
  hasPermission: async () =>
    (await navigator.permissions.query({name: 'camera'})).state === 'granted',
  requestPermission: () =>
    navigator.mediaDevices.getUserMedia(CONSTRAINTS).then(
      stream => {
        stopStream(stream);
        return true;
      },
      // Any other error means that there is no camera, which the viewfinder then reports.
      (error: Error) => error.name !== 'NotAllowedError',
    ),
  // A page cannot open the browser's site settings.
  openSettings: async () => console.info('Allow the camera in the site settings of the browser'),
  View: CameraView,
};
