import {AppleAuthenticationScope, formatFullName, signInAsync} from 'expo-apple-authentication';
import type {ProviderAnswer} from '../types/ProviderAnswer';

export async function askAppleSheet({nonce}: {nonce: string}): Promise<ProviderAnswer> {
  try {
    const requestedScopes = [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL];
    const {identityToken, fullName} = await signInAsync({nonce, requestedScopes});
    return {idToken: identityToken!, name: fullName ? formatFullName(fullName) : undefined};
  } catch (error) {
    if ((error as {code?: string}).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}
