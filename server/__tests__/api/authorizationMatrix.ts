/**
 * The status that each role receives. Requests name the host, the host's group and plan, its link and
 * a photo message in its chat, and carry an unknown code or refresh token. The plan is public unless
 * the heading names its audience. A socket event has the status of its error code, or of its rejected
 * handshake. `blocker` blocked the host and `blocked` was blocked by the host; they and `suspended`
 * were attendees before. `invited` went to the previous plan, `linkHolder` accepted the link while
 * the plan was full, and `requester` asked before any change to `invite`.
 */
const MATRIX = `
# Account                                          guest noProfile nonMember attendee left removed blocker blocked suspended moderator host
POST /auth/start                                   202   202       202       202      202  202     202     202     202       202       202
POST /auth/verify                                  400   400       400       400      400  400     400     400     400       400       400
POST /auth/refresh                                 401   401       401       401      401  401     401     401     401       401       401
POST /auth/sign-out                                401   204       204       204      204  204     204     204     401       204       204
GET /me                                            401   200       200       200      200  200     200     200     401       200       200
PATCH /me                                          401   200       200       200      200  200     200     200     401       200       200
DELETE /me                                         401   202       202       202      202  202     202     202     401       202       202
GET /me/export                                     401   403       200       200      200  200     200     200     401       200       200
PUT /me/push-token                                 401   403       204       204      204  204     204     204     401       204       204
GET /me/notifications                              401   403       200       200      200  200     200     200     401       200       200
POST /me/notifications/read                        401   403       204       204      204  204     204     204     401       204       204
PUT /me/availability                               401   403       200       200      200  200     200     200     401       200       200
DELETE /me/availability                            401   403       204       204      204  204     204     204     401       204       204
GET /availability                                  401   403       200       200      200  200     200     200     401       200       200
GET /me/groups                                     401   403       200       200      200  200     200     200     401       200       200
POST /groups                                       401   403       201       201      201  201     201     201     401       201       201

# Plans                                            guest noProfile nonMember attendee left removed blocker blocked suspended moderator host
GET /plans                                         401   403       200       200      200  200     200     200     401       200       200
GET /plans/pins                                    401   403       200       200      200  200     200     200     401       200       200
GET /plans/batch                                   401   403       200       200      200  200     200     200     401       200       200
GET /me/plans                                      401   403       200       200      200  200     200     200     401       200       200
POST /plans                                        401   403       201       201      201  201     201     201     401       201       201
GET /plans/:planId                                 401   403       200       200      200  404     404     404     401       200       200
PATCH /plans/:planId                               401   403       403       403      403  404     404     404     401       403       200
POST /plans/:planId/cancel                         401   403       403       403      403  404     404     404     401       403       200
GET /plans/:planId/calendar.ics                    401   403       200       200      200  404     404     404     401       200       200
POST /plans/:planId/join                           401   403       200       200      200  403     404     403     401       200       200
POST /plans/:planId/leave                          401   403       200       200      200  404     404     404     401       200       403
GET /plans/:planId/attendees                       401   403       200       200      200  404     404     404     401       200       200
DELETE /plans/:planId/attendees/:userId            401   403       403       403      403  404     404     404     401       403       200
PUT /plans/:planId/arrival-status                  401   403       403       200      403  404     404     404     401       403       200
PUT /plans/:planId/capacity-alert                  401   403       204       204      204  404     404     404     401       204       204
DELETE /plans/:planId/capacity-alert               401   403       204       204      204  404     404     404     401       204       204
GET /plans/:planId/calendar-link                   401   403       200       200      200  404     404     404     401       200       200
GET /plans/:planId/signed-calendar.ics             404   404       200       200      200  404     404     404     404       200       200
PUT /plans/:planId/join-request                    401   403       400       400      400  403     404     403     401       400       400
PUT /plans/:planId/invitation                      401   403       403       200      403  404     404     404     401       403       200
DELETE /plans/:planId/invitation                   401   403       403       403      403  404     404     404     401       403       204
GET /invitations/:token                            200   200       200       200      200  404     404     404     401       200       200
POST /invitations/:token/accept                    401   403       200       200      200  404     404     404     401       200       200
PUT /invitations/:token/capacity-alert             401   403       204       204      204  404     404     404     401       204       204

# Chat and photos                                  guest noProfile nonMember attendee left removed blocker blocked suspended moderator host
GET /plans/:planId/messages                        401   403       403       200      403  404     404     404     401       403       200
GET /me/chats                                      401   403       200       200      200  200     200     200     401       200       200
PATCH /me/chats/:planId                            401   403       403       204      403  404     404     404     401       403       204
POST /media                                        401   201       201       201      201  201     201     201     401       201       201
GET /media/:mediaId.jpg                            404   404       404       200      404  404     404     404     404       404       200
DELETE /plans/:planId/messages/:messageId          401   403       403       403      403  404     404     404     401       403       204
PUT /plans/:planId/messages/:messageId/reaction    401   403       403       204      403  404     404     404     401       403       204
DELETE /plans/:planId/messages/:messageId/reaction 401   403       403       204      403  404     404     404     401       403       204
PUT /plans/:planId/pinned-message                  401   403       403       403      403  404     404     404     401       403       200

# Socket events                                    guest noProfile nonMember attendee left removed blocker blocked suspended moderator host
EMIT join_room                                     401   403       403       200      403  404     404     404     401       403       200
EMIT message                                       401   403       403       200      403  404     404     404     401       403       200
EMIT leave_room                                    401   403       200       200      200  200     200     200     401       200       200
EMIT notification_ack                              401   403       200       200      200  200     200     200     401       200       200
EMIT subscribe_area                                401   403       200       200      200  200     200     200     401       200       200
EMIT subscribe_plans                               401   403       200       200      200  200     200     200     401       200       200
EMIT resume                                        401   403       200       200      200  200     200     200     401       200       200
EMIT subscribe_availability                        401   403       200       200      200  200     200     200     401       200       200

# People and safety                                guest noProfile nonMember attendee left removed blocker blocked suspended moderator host
GET /people                                        401   403       200       200      200  200     200     200     401       200       200
GET /people/nearby                                 401   403       200       200      200  200     200     200     401       200       200
GET /people/:userId                                401   403       200       200      200  200     404     404     401       200       200
GET /people/:userId/shared-plans                   401   403       200       200      200  200     200     200     401       200       200
GET /me/recent-people                              401   403       200       200      200  200     200     200     401       200       200
GET /me/blocks                                     401   403       200       200      200  200     200     200     401       200       200
PUT /me/blocks/:userId                             401   403       204       204      204  204     204     204     401       204       400
DELETE /me/blocks/:userId                          401   403       204       204      204  204     204     204     401       204       400
POST /reports                                      401   403       201       201      201  201     201     201     401       201       400
GET /moderation/reports                            401   403       403       403      403  403     403     403     401       200       403
POST /moderation/reports/:reportId/resolve         401   403       403       403      403  403     403     403     401       204       403
GET /moderation/log                                401   403       403       403      403  403     403     403     401       200       403
GET /people/:userId/shared-groups                  401   403       200       200      200  200     200     200     401       200       200
GET /moderation/reports/:reportId                  401   403       403       403      403  403     403     403     401       200       403
GET /moderation/reports/:reportId/evidence         401   403       403       403      403  403     403     403     401       200       403

# Places                                           guest noProfile nonMember attendee left removed blocker blocked suspended moderator host
GET /countries                                     401   403       200       200      200  200     200     200     401       200       200
GET /cities                                        401   403       200       200      200  200     200     200     401       200       200
GET /places                                        401   403       200       200      200  200     200     200     401       200       200
GET /reverse-geocode                               401   403       200       200      200  200     200     200     401       200       200

# Public pages                                     guest noProfile nonMember attendee left removed blocker blocked suspended moderator host
GET /                                              200   200       200       200      200  200     200     200     200       200       200
GET /terms                                         200   200       200       200      200  200     200     200     200       200       200
GET /privacy                                       200   200       200       200      200  200     200     200     200       200       200
GET /safety                                        200   200       200       200      200  200     200     200     200       200       200
GET /legal/:documentId                             200   200       200       200      200  200     200     200     200       200       200
GET /operator                                      200   200       200       200      200  200     200     200     200       200       200
GET /.well-known/assetlinks.json                   200   200       200       200      200  200     200     200     200       200       200
GET /.well-known/apple-app-site-association        200   200       200       200      200  200     200     200     200       200       200
GET /delete-account                                200   200       200       200      200  200     200     200     200       200       200
POST /delete-account                               200   200       200       200      200  200     200     200     200       200       200
POST /delete-account/confirm                       400   400       400       400      400  400     400     400     400       400       400
GET /unsubscribe/:userId/:signature                200   200       200       200      200  200     200     200     200       200       200
POST /unsubscribe/:userId/:signature               200   200       200       200      200  200     200     200     200       200       200
GET /covers/coffee.png                             200   200       200       200      200  200     200     200     200       200       200
GET /covers/nightlife.png                          200   200       200       200      200  200     200     200     200       200       200
GET /covers/sports.png                             200   200       200       200      200  200     200     200     200       200       200
GET /covers/other.png                              200   200       200       200      200  200     200     200     200       200       200
GET /delete-account/confirm                        302   302       302       302      302  302     302     302     302       302       302

# Operations                                       guest noProfile nonMember attendee left removed blocker blocked suspended moderator host
GET /health/live                                   200   200       200       200      200  200     200     200     200       200       200
GET /health/ready                                  200   200       200       200      200  200     200     200     200       200       200
GET /openapi.json                                  200   200       200       200      200  200     200     200     200       200       200
GET /metrics                                       401   401       401       401      401  401     401     401     401       401       401

# Session pages                                    guest noProfile nonMember attendee left removed blocker blocked suspended moderator host
GET /p/:id                                         200   200       200       200      200  404     404     404     200       200       200
GET /p/:id/*                                       200   200       200       200      200  404     404     404     200       200       200
GET /p/:id/chat*                                   302   302       302       302      302  302     302     302     302       302       302
GET /p/:id/version                                 401   401       200       200      200  404     404     404     401       200       200
GET /p/:id/calendar.ics                            302   302       200       200      200  404     404     404     302       200       200
POST /p/:id                                        401   401       303       303      303  404     404     404     401       303       303
GET /i/:id                                         200   200       200       303      200  404     404     404     200       200       303
GET /i/:id/*                                       200   200       200       303      200  404     404     404     200       200       303
POST /i/:id                                        401   401       303       303      303  404     404     404     401       303       303

# Ask to join [approval]                           guest nonMember requester declined invited linkHolder groupMember left blocked attendee host
GET /plans                                         401   200       200       200      200     200        200         200  200     200      200
GET /plans/pins                                    401   200       200       200      200     200        200         200  200     200      200
GET /plans/batch                                   401   200       200       200      200     200        200         200  200     200      200
GET /people/nearby                                 401   200       200       200      200     200        200         200  200     200      200
GET /me/plans                                      401   200       200       200      200     200        200         200  200     200      200
GET /me/chats                                      401   200       200       200      200     200        200         200  200     200      200
GET /me/notifications                              401   200       200       200      200     200        200         200  200     200      200
GET /me/export                                     401   200       200       200      200     200        200         200  200     200      200
GET /me/recent-people                              401   200       200       200      200     200        200         200  200     200      200
GET /plans/:planId                                 401   200       200       404      200     200        200         200  404     200      200
GET /plans/:planId/attendees                       401   200       200       404      200     200        200         200  404     200      200
GET /plans/:planId/calendar.ics                    401   404       404       404      200     404        200         404  404     200      200
GET /plans/:planId/calendar-link                   401   404       404       404      200     404        200         404  404     200      200
GET /plans/:planId/signed-calendar.ics             404   404       404       404      200     404        200         404  404     200      200
GET /plans/:planId/messages                        401   403       403       404      403     403        403         403  404     200      200
GET /plans/:planId/join-requests                   401   403       403       404      403     403        403         403  404     403      200
GET /plans/:planId/invitees                        401   403       403       404      403     403        403         403  404     403      200
GET /invitations/:token                            200   200       200       404      200     200        200         200  404     200      200
GET /p/:id                                         200   200       200       404      200     200        200         200  404     200      200
GET /p/:id/calendar.ics                            302   404       404       404      200     404        200         404  404     200      200
POST /plans/:planId/join                           401   403       403       403      200     403        200         200  403     200      200
PUT /plans/:planId/join-request                    401   200       200       403      400     200        400         400  403     400      400
DELETE /plans/:planId/join-request                 401   200       200       404      200     200        200         200  404     200      200
POST /plans/:planId/join-requests/:userId/approve  401   403       403       404      403     403        403         403  404     403      200
POST /plans/:planId/join-requests/:userId/decline  401   403       403       404      403     403        403         403  404     403      200
DELETE /plans/:planId/invitees/:userId             401   403       403       404      403     403        403         403  404     403      204
DELETE /me/plan-invitations/:planId                401   204       204       404      204     204        204         204  404     204      204
POST /invitations/:token/accept                    401   200       200       404      200     200        200         200  404     200      200
PUT /invitations/:token/capacity-alert             401   204       204       404      204     204        204         204  404     204      204

# Invite only [invite]                             guest nonMember requester declined invited linkHolder groupMember left blocked attendee host
GET /plans                                         401   200       200       200      200     200        200         200  200     200      200
GET /plans/pins                                    401   200       200       200      200     200        200         200  200     200      200
GET /plans/batch                                   401   200       200       200      200     200        200         200  200     200      200
GET /people/nearby                                 401   200       200       200      200     200        200         200  200     200      200
GET /me/plans                                      401   200       200       200      200     200        200         200  200     200      200
GET /me/chats                                      401   200       200       200      200     200        200         200  200     200      200
GET /me/notifications                              401   200       200       200      200     200        200         200  200     200      200
GET /me/export                                     401   200       200       200      200     200        200         200  200     200      200
GET /me/recent-people                              401   200       200       200      200     200        200         200  200     200      200
GET /plans/:planId                                 401   404       404       404      200     200        200         200  404     200      200
GET /plans/:planId/attendees                       401   404       404       404      200     200        200         200  404     200      200
GET /plans/:planId/calendar.ics                    401   404       404       404      200     404        200         404  404     200      200
GET /plans/:planId/messages                        401   404       404       404      403     403        403         403  404     200      200
GET /people/:userId                                401   200       200       200      200     200        200         200  404     200      200
GET /invitations/:token                            200   200       200       404      200     200        200         200  404     200      200
GET /p/:id                                         200   404       404       404      200     200        200         200  404     200      200
GET /p/:id/version                                 401   404       404       404      200     200        200         200  404     200      200
GET /i/:id                                         200   200       200       404      200     200        200         200  404     303      303
EMIT join_room                                     401   404       404       404      403     403        403         403  404     200      200
POST /plans/:planId/join                           401   404       404       403      200     200        200         200  403     200      200
PUT /plans/:planId/capacity-alert                  401   404       404       404      204     204        204         204  404     204      204
PUT /plans/:planId/invitation                      401   404       404       404      403     403        403         403  404     200      200
POST /invitations/:token/accept                    401   200       200       404      200     200        200         200  404     200      200
PUT /invitations/:token/capacity-alert             401   204       204       404      204     204        204         204  404     204      204
POST /p/:id                                        401   404       404       404      303     303        303         303  404     303      303

# Groups [invite]                                  guest nonMember requester declined invited linkHolder groupMember left blocked attendee host
GET /groups/:groupId                               401   404       404       404      404     404        200         404  404     404      200
GET /groups/:groupId/members                       401   404       404       404      404     404        200         404  404     404      200
GET /groups/:groupId/plans                         401   404       404       404      404     404        200         404  404     404      200
GET /g/:id                                         200   404       404       404      404     404        200         404  404     404      200
GET /g/:id/*                                       200   404       404       404      404     404        200         404  404     404      200
POST /g/:id                                        401   404       404       404      404     404        303         404  404     404      303
POST /groups/:groupId/join                         401   404       404       404      404     404        200         404  404     404      200
POST /groups/:groupId/leave                        401   404       404       404      404     404        204         404  404     404      204
PATCH /groups/:groupId                             401   404       404       404      404     404        403         404  404     404      200
PATCH /me/groups/:groupId                          401   404       404       404      404     404        200         404  404     404      200
DELETE /groups/:groupId/members/:userId            401   404       404       404      404     404        403         404  404     404      204
PUT /groups/:groupId/invitation                    401   404       404       404      404     404        200         404  404     404      200
DELETE /groups/:groupId/invitation                 401   404       404       404      404     404        403         404  404     404      204
`;

export const MATRIX_ROWS = MATRIX.trim()
  .split('\n\n')
  .flatMap(section => {
    const [heading, ...lines] = section.split('\n');
    const roles = heading.slice(heading.indexOf('guest')).split(' ');
    return lines.map(line => {
      const [method, target, ...statuses] = line.split(/ +/);
      return {
        operation: `${method} ${target}`,
        audience: /\[(\w+)]/.exec(heading)?.[1] ?? 'public',
        expectedStatuses: Object.fromEntries(
          roles.map((role, index) => [role, Number(statuses[index])]),
        ),
      };
    });
  });

export const OPERATIONS = [...new Set(MATRIX_ROWS.map(row => row.operation))];
