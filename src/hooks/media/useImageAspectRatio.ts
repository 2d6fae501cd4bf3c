import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Image } from 'react-native';
import { UserFacingError } from '../../domain/errors';

function readAspectRatio(uri: string): Promise<number> {
  return new Promise((resolve, reject) => {
    Image.getSize(
      uri,
      (width, height) => resolve(width / height),
      () => reject(new UserFacingError('This device can’t show this image.')),
    );
  });
}

/** Fails when the device cannot decode the image. */
export function useImageAspectRatio(uri: string): UseQueryResult<number> {
  return useQuery({ queryKey: ['imageAspectRatio', uri], queryFn: () => readAspectRatio(uri), staleTime: Infinity });
}
