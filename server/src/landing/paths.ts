export const DELETION_PATH = '/delete-account';
export const DELETION_CONFIRMATION_PATH = `${DELETION_PATH}/confirm`;
