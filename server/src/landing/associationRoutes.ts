import {
  APPLICATION_ID,
  getGroupShareUrl,
  getInvitationUrl,
  getPlanShareUrl,
} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';

/** Serves the files with which Android and iOS verify that the app may open this site's links. */
export function registerAssociationRoutes(app: FastifyInstance): void {
  const {androidCertFingerprints, appleTeamId} = app.serverContext.config;

  app.get('/.well-known/assetlinks.json', () => {
    if (androidCertFingerprints.length === 0) return [];
    const target = {
      namespace: 'android_app',
      package_name: APPLICATION_ID,
      sha256_cert_fingerprints: androidCertFingerprints,
    };
    return [{relation: ['delegate_permission/common.handle_all_urls'], target}];
  });

  app.get('/.well-known/apple-app-site-association', () => {
    const components = [getPlanShareUrl, getInvitationUrl, getGroupShareUrl].map(getUrl => ({
      '/': getUrl('', '*'),
    }));
    const details = appleTeamId ? [{appIDs: [`${appleTeamId}.${APPLICATION_ID}`], components}] : [];
    return {applinks: {details}};
  });
}
