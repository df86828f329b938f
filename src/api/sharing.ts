import type { Invite } from '@/domain/invites';

import { getErrorCode } from './ApiError';
import type { ApiClient } from './client';
import { type ApiResult, settleRequest } from './result';
import type { Schemas } from './types';

const ERROR_CODES = ['shared_list_limit', 'invite_not_valid', 'member_limit', 'throttled'] as const;

export type SharingResult<Data = unknown> = ApiResult<Data, (typeof ERROR_CODES)[number]>;
export type SharingError = NonNullable<SharingResult['error']>;

export interface SharingApi {
  /** The data is null if the list has no valid code. */
  getCurrentInvite(listId: string): Promise<SharingResult<Invite | null>>;
  createInvite(listId: string): Promise<SharingResult<Invite>>;
  joinList(code: string): Promise<SharingResult<Schemas['JoinResponse']>>;
  /** Also succeeds if `userId` is no longer a member. */
  deleteMember(listId: string, userId: string): Promise<SharingResult>;
  stopSharing(listId: string): Promise<SharingResult>;
}

function ignoreNotFound(error: unknown): null {
  if (getErrorCode(error) !== 'not_found') throw error;
  return null;
}

export function createSharingApi(api: ApiClient): SharingApi {
  return {
    getCurrentInvite: (listId) =>
      settleRequest(
        api.get<Schemas['Invite']>(`/lists/${listId}/invites/current`).catch(ignoreNotFound),
        ERROR_CODES,
      ),
    createInvite: (listId) =>
      settleRequest(api.post<Schemas['Invite']>(`/lists/${listId}/invites`), ERROR_CODES),
    joinList: (code) =>
      settleRequest(api.post<Schemas['JoinResponse']>('/invites/join', { code }), ERROR_CODES),
    deleteMember: (listId, userId) =>
      settleRequest(api.delete(`/lists/${listId}/members/${userId}`).catch(ignoreNotFound), ERROR_CODES),
    stopSharing: (listId) => settleRequest(api.delete(`/lists/${listId}/sharing`), ERROR_CODES),
  };
}
