import type { AxiosRequestConfig } from 'axios';
import {
  getParentIds,
  isTombstone,
  type GarageRecord,
  type GarageVersion,
} from '../../src/store/garage/garageWrite';

export function getWriteTime(version: GarageVersion): string {
  return isTombstone(version) ? version.deletedAt : version.updatedAt;
}

/** The server's last-write-wins rule, in memory. server/test/garage proves it for the real server. */
export class FakeGarageServer {
  private readonly entries = new Map<string, { collectionPath: string; version: GarageVersion }>();

  handleRequest({ method = 'GET', url = '', data, params }: AxiosRequestConfig): unknown {
    const [, collectionPath = '', id = ''] = url.split('/');
    switch (method) {
      case 'PUT':
        return this.applyWrite(collectionPath, data);
      case 'DELETE':
        return this.applyWrite(collectionPath, { id, deletedAt: params.deletedAt });
      case 'PATCH':
        return {
          versions: data.mods.map((mod: GarageRecord) => this.applyWrite('mods', mod)),
          refusals: [],
        };
      default:
        return this.getGarage();
    }
  }

  getGarage(): Record<'cars' | 'mods' | 'wishItems' | 'photos', GarageRecord[]> {
    const getRecords = (path: string) =>
      [...this.entries.values()].flatMap(({ collectionPath, version }) =>
        collectionPath === path && !isTombstone(version) ? version : [],
      );
    return {
      cars: getRecords('cars'),
      mods: getRecords('mods'),
      wishItems: getRecords('wish-items'),
      photos: getRecords('garage-photos'),
    };
  }

  private applyWrite(collectionPath: string, version: GarageVersion): GarageVersion {
    const parentTombstone = getParentIds(version)
      .flatMap(id => this.entries.get(id)?.version ?? [])
      .find(isTombstone);
    if (parentTombstone) {
      return { ...parentTombstone, id: version.id };
    }
    const stored = this.entries.get(version.id)?.version;
    if (stored && getWriteTime(stored) >= getWriteTime(version)) {
      return stored;
    }
    this.entries.set(version.id, { collectionPath, version });
    for (const [id, entry] of this.entries) {
      if (isTombstone(version) && getParentIds(entry.version).includes(version.id)) {
        this.entries.delete(id);
      }
    }
    return version;
  }
}
