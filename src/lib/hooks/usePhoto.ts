import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { useServices } from '../../context/ServicesContext';
import { unwrapData } from '../api/client';
import type { PhotoPickResult, PhotoSource } from '../services/photoPicker';
import { useSetMe } from './useAccount';

/** Opens the camera or the library, and uploads the photo if the user picks one. */
export function useReplacePhoto(): UseMutationResult<
  PhotoPickResult['status'],
  Error,
  PhotoSource
> {
  const api = useApi();
  const { photoPicker } = useServices();
  const setMe = useSetMe();

  async function uploadPhoto(jpegBase64: string): Promise<void> {
    const upload = api.PUT('/me/photo', {
      body: jpegBase64,
      bodySerializer: decodeBase64,
      headers: { 'Content-Type': 'image/jpeg' },
    });
    setMe(await unwrapData(upload));
  }

  return useMutation({
    async mutationFn(source: PhotoSource) {
      const result = await photoPicker.pickPhoto(source);
      if (result.status === 'picked') await uploadPhoto(result.jpegBase64);
      return result.status;
    },
  });
}

export function useDeletePhoto(): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const setMe = useSetMe();

  return useMutation({
    mutationFn: async () => setMe(await unwrapData(api.DELETE('/me/photo'))),
  });
}

function decodeBase64(base64: string): ArrayBuffer {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer;
}
