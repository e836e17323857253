import type { RegionTerms } from '@tapak/core/api/auth';
import type { RegionType } from '@tapak/core/rules/scope';
import type { StoredRegion } from '../plan';
import { RowError } from '../report';
import { listSubdistrictWords, listVillageWords } from '../values/region-words';
import { toMatchKey } from '../values/text';

/** Finds a regency's sub-districts and villages by id, code or name. */
export class RegionIndex {
  private readonly byId = new Map<string, StoredRegion>();
  private readonly byCode = new Map<string, StoredRegion>();
  private readonly idsByName = new Map<string, Set<string>>();
  private readonly typeWord: RegExp;

  constructor(regions: StoredRegion[], terms: RegionTerms) {
    const words = [...listVillageWords(terms), ...listSubdistrictWords(terms)];
    this.typeWord = new RegExp(`^(kantor |balai )?(${words.join('|')})[. ]+`, 'i');
    for (const region of regions) this.setRegion(region);
  }

  setRegion(region: StoredRegion): void {
    this.byId.set(region.id, region);
    if (region.code) this.byCode.set(region.code, region);
    const key = this.toNameKey(region.name);
    this.idsByName.set(key, (this.idsByName.get(key) ?? new Set<string>()).add(region.id));
  }

  /** Removes the type word twice, so that "Desa Kampung Baru" and "Kampung Baru" share a key. */
  toNameKey(name: string): string {
    return toMatchKey(name.replace(this.typeWord, '').replace(this.typeWord, ''));
  }

  findById(id: string | null | undefined): StoredRegion | undefined {
    return this.byId.get(id ?? '');
  }

  findByCode(code: string | null | undefined): StoredRegion | undefined {
    return this.byCode.get(code ?? '');
  }

  /** `name` may carry its type, as in "Kec. Sukorame". The closest spelling wins. */
  findByName(type: RegionType, name: string, parentId?: string): StoredRegion[] {
    const regions = [...(this.idsByName.get(this.toNameKey(name)) ?? [])]
      .flatMap((id) => this.findById(id) ?? [])
      .filter((region) => region.type === type && (!parentId || region.parentId === parentId));
    const spellings = [name, name.replace(this.typeWord, ''), `Desa ${name}`, `Kecamatan ${name}`];
    const matches = spellings
      .map(toMatchKey)
      .map((key) => regions.filter((region) => toMatchKey(region.name) === key));
    return matches.find((match) => match.length > 0) ?? [];
  }

  isVillageName(name: string): boolean {
    return this.findByName('village', name).length > 0;
  }

  /** Throws if several regions match. */
  findOneByName(type: RegionType, name: string, parentId?: string): StoredRegion | undefined {
    const regions = this.findByName(type, name, parentId);
    if (regions.length <= 1) return regions[0];
    const parentNames = regions.map(
      (region) => this.findById(region.parentId)?.name ?? region.code,
    );
    throw new RowError('ambiguous_region', {
      value: name,
      count: regions.length,
      parentNames: parentNames.join(', '),
    });
  }

  /** A village's name is not unique, so it is always shown with its sub-district. */
  describeRegion(region: StoredRegion): string {
    const parent = this.findById(region.parentId);
    return parent ? `${region.name}, ${parent.name}` : region.name;
  }
}
