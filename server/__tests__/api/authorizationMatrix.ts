/**
 * The status that each role receives. Requests name the host, the host's plan and a photo in its
 * chat, and carry an unknown code or refresh token. A socket event has the status of its error code,
 * or of its rejected handshake. `blocker` blocked the host and `blocked` was blocked by the host;
 * they and `suspended` were attendees before.
 */
const MATRIX = `
# Account                                   guest noProfile nonMember attendee left removed blocker blocked suspended moderator host
POST /auth/start                            202   202       202       202      202  202     202     202     202       202       202
POST /auth/verify                           400   400       400       400      400  400     400     400     400       400       400
POST /auth/refresh                          401   401       401       401      401  401     401     401     401       401       401
POST /auth/sign-out                         401   204       204       204      204  204     204     204     401       204       204
GET /me                                     401   200       200       200      200  200     200     200     401       200       200
PATCH /me                                   401   200       200       200      200  200     200     200     401       200       200
DELETE /me                                  401   202       202       202      202  202     202     202     401       202       202
GET /me/export                              401   403       200       200      200  200     200     200     401       200       200
PUT /me/push-token                          401   403       204       204      204  204     204     204     401       204       204
GET /me/notifications                       401   403       200       200      200  200     200     200     401       200       200
POST /me/notifications/read                 401   403       204       204      204  204     204     204     401       204       204

# Plans                                     guest noProfile nonMember attendee left removed blocker blocked suspended moderator host
GET /plans                                  401   403       200       200      200  200     200     200     401       200       200
GET /plans/pins                             401   403       200       200      200  200     200     200     401       200       200
GET /plans/batch                            401   403       200       200      200  200     200     200     401       200       200
GET /me/plans                               401   403       200       200      200  200     200     200     401       200       200
POST /plans                                 401   403       201       201      201  201     201     201     401       201       201
GET /plans/:planId                          401   403       200       200      200  200     404     404     401       200       200
PATCH /plans/:planId                        401   403       403       403      403  403     404     404     401       403       200
POST /plans/:planId/cancel                  401   403       403       403      403  403     404     404     401       403       200
GET /plans/:planId/calendar.ics             401   403       200       200      200  200     404     404     401       200       200
POST /plans/:planId/join                    401   403       200       200      200  403     404     404     401       200       200
POST /plans/:planId/leave                   401   403       200       200      200  200     404     404     401       200       403
GET /plans/:planId/attendees                401   403       200       200      200  200     404     404     401       200       200
DELETE /plans/:planId/attendees/:userId     401   403       403       403      403  403     404     404     401       403       200
PUT /plans/:planId/arrival-status           401   403       403       200      403  403     404     404     401       403       200
PUT /plans/:planId/capacity-alert           401   403       204       204      204  403     404     404     401       204       204
DELETE /plans/:planId/capacity-alert        401   403       204       204      204  204     404     404     401       204       204

# Chat and photos                           guest noProfile nonMember attendee left removed blocker blocked suspended moderator host
GET /plans/:planId/messages                 401   403       403       200      403  403     404     404     401       403       200
GET /me/chats                               401   403       200       200      200  200     200     200     401       200       200
PATCH /me/chats/:planId                     401   403       403       204      403  403     404     404     401       403       204
POST /media                                 401   201       201       201      201  201     201     201     401       201       201
GET /media/:mediaId.jpg                     404   404       404       200      404  404     404     404     404       404       200

# Socket events                             guest noProfile nonMember attendee left removed blocker blocked suspended moderator host
EMIT join_room                              401   403       403       200      403  403     404     404     401       403       200
EMIT message                                401   403       403       200      403  403     404     404     401       403       200
EMIT leave_room                             401   403       200       200      200  200     200     200     401       200       200
EMIT notification_ack                       401   403       200       200      200  200     200     200     401       200       200
EMIT subscribe_area                         401   403       200       200      200  200     200     200     401       200       200
EMIT subscribe_plans                        401   403       200       200      200  200     200     200     401       200       200

# People and safety                         guest noProfile nonMember attendee left removed blocker blocked suspended moderator host
GET /people                                 401   403       200       200      200  200     200     200     401       200       200
GET /people/nearby                          401   403       200       200      200  200     200     200     401       200       200
GET /people/:userId                         401   403       200       200      200  200     404     404     401       200       200
GET /people/:userId/shared-plans            401   403       200       200      200  200     200     200     401       200       200
GET /me/recent-people                       401   403       200       200      200  200     200     200     401       200       200
GET /me/blocks                              401   403       200       200      200  200     200     200     401       200       200
PUT /me/blocks/:userId                      401   403       204       204      204  204     204     204     401       204       400
DELETE /me/blocks/:userId                   401   403       204       204      204  204     204     204     401       204       400
POST /reports                               401   403       201       201      201  201     201     201     401       201       400
GET /moderation/reports                     401   403       403       403      403  403     403     403     401       200       403
POST /moderation/reports/:reportId/resolve  401   403       403       403      403  403     403     403     401       204       403
GET /moderation/log                         401   403       403       403      403  403     403     403     401       200       403

# Places                                    guest noProfile nonMember attendee left removed blocker blocked suspended moderator host
GET /countries                              401   403       200       200      200  200     200     200     401       200       200
GET /cities                                 401   403       200       200      200  200     200     200     401       200       200
GET /places                                 401   403       200       200      200  200     200     200     401       200       200
GET /reverse-geocode                        401   403       200       200      200  200     200     200     401       200       200

# Public pages                              guest noProfile nonMember attendee left removed blocker blocked suspended moderator host
GET /                                       200   200       200       200      200  200     200     200     200       200       200
GET /terms                                  200   200       200       200      200  200     200     200     200       200       200
GET /privacy                                200   200       200       200      200  200     200     200     200       200       200
GET /safety                                 200   200       200       200      200  200     200     200     200       200       200
GET /legal/:documentId                      200   200       200       200      200  200     200     200     200       200       200
GET /operator                               200   200       200       200      200  200     200     200     200       200       200
GET /p/:planId                              200   200       200       200      200  200     200     200     200       200       200
GET /.well-known/assetlinks.json            200   200       200       200      200  200     200     200     200       200       200
GET /.well-known/apple-app-site-association 200   200       200       200      200  200     200     200     200       200       200
GET /delete-account                         200   200       200       200      200  200     200     200     200       200       200
POST /delete-account                        200   200       200       200      200  200     200     200     200       200       200
POST /delete-account/confirm                400   400       400       400      400  400     400     400     400       400       400
GET /unsubscribe/:userId/:signature         200   200       200       200      200  200     200     200     200       200       200
POST /unsubscribe/:userId/:signature        200   200       200       200      200  200     200     200     200       200       200

# Operations                                guest noProfile nonMember attendee left removed blocker blocked suspended moderator host
GET /health/live                            200   200       200       200      200  200     200     200     200       200       200
GET /health/ready                           200   200       200       200      200  200     200     200     200       200       200
GET /openapi.json                           200   200       200       200      200  200     200     200     200       200       200
GET /metrics                                401   401       401       401      401  401     401     401     401       401       401
`;

const lines = MATRIX.split('\n').filter(Boolean);

export const ROLES = lines[0].slice(lines[0].indexOf('guest')).split(' ');

export const MATRIX_ROWS = lines
  .filter(line => !line.startsWith('#'))
  .map(line => {
    const [method, target, ...statuses] = line.split(/ +/);
    return {
      operation: `${method} ${target}`,
      expectedStatuses: Object.fromEntries(
        ROLES.map((role, index) => [role, Number(statuses[index])]),
      ),
    };
  });
