import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { useServices } from '../../context/ServicesContext';
import { unwrapData } from '../api/client';
import type { Me } from '../api/models';
import type { PhotoPickResult, PhotoSource } from '../services/photoPicker';
import { useSetMe } from './useAccount';

export function usePickPhoto(): UseMutationResult<PhotoPickResult, Error, PhotoSource> {
  const { photoPicker } = useServices();
  return useMutation({ mutationFn: photoPicker.pickPhoto });
}

/** Uploads a base64 JPEG as the profile photo. Null removes the photo. */
export function useSavePhoto(): UseMutationResult<Me, Error, string | null> {
  const api = useApi();
  const setMe = useSetMe();

  return useMutation({
    mutationFn(jpegBase64: string | null) {
      if (jpegBase64 === null) return unwrapData(api.DELETE('/me/photo'));
      return unwrapData(
        api.PUT('/me/photo', {
          body: jpegBase64,
          bodySerializer: decodeBase64,
          headers: { 'Content-Type': 'image/jpeg' },
        }),
      );
    },
    onSuccess: setMe,
  });
}

function decodeBase64(base64: string): ArrayBuffer {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer;
}
