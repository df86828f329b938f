import { getErrorCode } from './ApiError';

export type ApiResult<Data, ErrorCode extends string> =
  { data: Data; error?: undefined } | { error: ErrorCode | 'offline' | 'failed' };

/** Converts a rejection of `request` to a value. An error code outside `expectedCodes` becomes `failed`. */
export async function settleRequest<Data, ErrorCode extends string>(
  request: Promise<Data>,
  expectedCodes: readonly ErrorCode[],
): Promise<ApiResult<Data, ErrorCode>> {
  try {
    return { data: await request };
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'network') return { error: 'offline' };
    return { error: expectedCodes.find((expectedCode) => expectedCode === code) ?? 'failed' };
  }
}
