import type {PhotoVariant} from '../schemas/media';

export const APPLICATION_ID = 'app.nowish';
export const DEEP_LINK_PREFIX = 'nowish://';

export function getPlanDeepLink(planId: string): string {
  return `${DEEP_LINK_PREFIX}plans/${planId}`;
}

export function getChatDeepLink(planId: string): string {
  return `${getPlanDeepLink(planId)}/chat`;
}

/** Opens Plan detail with the Leave confirmation. */
export function getLeaveDeepLink(planId: string): string {
  return `${getPlanDeepLink(planId)}?action=leave`;
}

export function getGroupDeepLink(groupId: string): string {
  return `${DEEP_LINK_PREFIX}groups/${groupId}`;
}

export function getInvitationDeepLink(token: string): string {
  return `${DEEP_LINK_PREFIX}invitations/${token}`;
}

/** `publicUrl` has no trailing slash. */
export function getPlanShareUrl(publicUrl: string, planId: string): string {
  return `${publicUrl}/p/${planId}`;
}

export function getChatShareUrl(publicUrl: string, planId: string): string {
  return `${getPlanShareUrl(publicUrl, planId)}/chat`;
}

export function getInvitationUrl(publicUrl: string, token: string): string {
  return `${publicUrl}/i/${token}`;
}

export function getGroupShareUrl(publicUrl: string, groupId: string): string {
  return `${publicUrl}/g/${groupId}`;
}

/** Returns the URL of a downscaled rendition of any photo URL that the API returned. */
export function getPhotoVariantUrl(photoUrl: string, variant: PhotoVariant): string {
  return `${photoUrl}${photoUrl.includes('?') ? '&' : '?'}variant=${variant}`;
}
