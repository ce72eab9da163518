import type { AxiosInstance } from 'axios';

import type { Entitlement, Offer } from '../../domain/models';

export async function fetchOffer(client: AxiosInstance): Promise<Offer> {
  return (await client.get<Offer>('/billing/offer')).data;
}

export async function fetchEntitlement(client: AxiosInstance): Promise<Entitlement> {
  return (await client.get<Entitlement>('/billing/entitlement')).data;
}

export async function requestTrial(client: AxiosInstance): Promise<Entitlement> {
  return (await client.post<Entitlement>('/billing/trial')).data;
}
