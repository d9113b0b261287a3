import type {Account} from '@journal/core/members/memberSchemas';
import {eq} from 'drizzle-orm';
import {atom} from 'jotai/vanilla';
import type {LocalDatabase} from '@/db/createLocalDatabase';
import {oneAtATime} from '@/db/oneAtATime';
import {members} from '@/db/schema/membership';
import type {AtomStore, SecretStore} from '@/types/Device';

/** A token is stored with its member's id, so a kill during a sign-in cannot pair it with someone else's data. */
export type Pass = {memberId: string; token: string};

export type SignInState = 'signedOut' | 'expired' | 'signedIn';

/** The token is null once the server has rejected it, and undefined while the keychain cannot be read. */
type Current = {account: Account; token: string | null | undefined};

/** Knows whose device this is now, and holds their token. */
export class Gatekeeper {
  private readonly currentAtom = atom<Current | null>(null);
  private readonly inTurn = oneAtATime();

  readonly accountAtom = atom((get) => get(this.currentAtom)?.account ?? null);
  readonly memberIdAtom = atom((get) => get(this.accountAtom)?.id ?? null);
  readonly tokenAtom = atom((get) => get(this.currentAtom)?.token ?? null);
  readonly stateAtom = atom((get): SignInState => {
    const current = get(this.currentAtom);
    if (!current) return 'signedOut';
    return current.token === null ? 'expired' : 'signedIn';
  });

  constructor(private readonly db: LocalDatabase, private readonly store: AtomStore, private readonly secrets: SecretStore) {}

  get memberId(): string | null {
    return this.store.get(this.memberIdAtom);
  }

  requireMemberId(): string {
    if (!this.memberId) throw new Error('Sign in first.');
    return this.memberId;
  }

  load(): Promise<void> {
    return this.inTurn(async () => {
      const member = await this.db.select().from(members).where(eq(members.isCurrent, true)).get();
      if (member) await this.readToken(member.account);
    });
  }

  /** What a call needs to act for the current member, or null if none can be made now. */
  pass(): Promise<Pass | null> {
    return this.inTurn(async () => {
      if (this.current && this.current.token === undefined) await this.readToken(this.current.account);
      return this.current?.token ? {memberId: this.current.account.id, token: this.current.token} : null;
    });
  }

  admit(account: Account, token: string): Promise<void> {
    return this.inTurn(async () => {
      await this.secrets.write(JSON.stringify({memberId: account.id, token} satisfies Pass));
      await this.db.transaction(async (tx) => {
        await tx.update(members).set({isCurrent: false});
        const row = {account, isCurrent: true};
        await tx.insert(members).values({id: account.id, ...row}).onConflictDoUpdate({target: members.id, set: row});
      });
      this.store.set(this.currentAtom, {account, token});
    });
  }

  async updateAccount(account: Account): Promise<void> {
    await this.db.update(members).set({account}).where(eq(members.id, account.id));
    if (this.current?.account.id === account.id) this.store.set(this.currentAtom, {...this.current, account});
  }

  /** Only the token goes. A late 401 for an older token changes nothing. */
  expire(token: string): Promise<void> {
    return this.inTurn(async () => {
      if (this.current?.token !== token) return;
      this.store.set(this.currentAtom, {...this.current, token: null});
      await this.secrets.clear();
    });
  }

  /** The member's queue and cache stay for their return, unless `wipe` is set. */
  dismiss(memberId: string, {wipe}: {wipe: boolean}): Promise<void> {
    return this.inTurn(async () => {
      const row = eq(members.id, memberId);
      await (wipe ? this.db.delete(members).where(row) : this.db.update(members).set({isCurrent: false}).where(row));
      if (this.memberId !== memberId) return;
      this.store.set(this.currentAtom, null);
      await this.secrets.clear();
    });
  }

  private get current(): Current | null {
    return this.store.get(this.currentAtom);
  }

  private async readToken(account: Account): Promise<void> {
    const token = await this.secrets.read().then((secret) => {
      const pass = JSON.parse(secret ?? 'null') as Pass | null;
      return pass?.memberId === account.id ? pass.token : null;
    }).catch(() => undefined);
    this.store.set(this.currentAtom, {account, token});
  }
}
