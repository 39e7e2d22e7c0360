export const getUserRoom = (userId: string): string => `user:${userId}`;
export const getSessionRoom = (sessionId: string): string => `session:${sessionId}`;
export const getMeetRoom = (meetId: string): string => `meet:${meetId}`;
