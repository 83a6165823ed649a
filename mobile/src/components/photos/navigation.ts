import { router } from 'expo-router';

import type { PhotoScope } from '@/sync/photoOverlay';
import type { PhotoDraft } from '@/sync/upload';

export interface CameraRequest {
  maxCount: number;
  onDone: (drafts: PhotoDraft[]) => unknown;
}

// Route parameters cannot carry a callback.
let cameraRequest: CameraRequest | null = null;

export function openCamera(request: CameraRequest): void {
  cameraRequest = request;
  router.navigate('/photos/camera');
}

/** Null if a link, and not openCamera, opened the camera's route. */
export function getCameraRequest(): CameraRequest | null {
  return cameraRequest;
}

export function clearCameraRequest(): void {
  cameraRequest = null;
}

export function openViewer(scope: PhotoScope, photoId: string): void {
  router.navigate({ pathname: '/photos/[id]', params: { ...scope, id: photoId } });
}

export function openGallery(patientId: string): void {
  router.navigate({ pathname: '/photos/gallery', params: { patientId } });
}

export function openComparison(patientId: string, [firstId, secondId]: string[]): void {
  router.navigate({ pathname: '/photos/compare', params: { patientId, firstId, secondId } });
}
