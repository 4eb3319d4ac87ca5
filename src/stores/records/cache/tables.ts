import { countShop, type MarketTotals, type Sensor, type SensorIdentity, type Shop } from '@domain';

/** The server's shops and sensors in memory. Each lookup and each change costs the same at any size. */
export class Tables {
  readonly totals: MarketTotals = {};
  private readonly shops = new Map<string, Shop>();
  private readonly sensors = new Map<string, Sensor>();
  private readonly byShop = new Map<string, Sensor[]>();
  private readonly byIdentity = { serial: new Map<string, Sensor>(), mac: new Map<string, Sensor>() };

  shop(id: string): Shop | undefined {
    return this.shops.get(id);
  }

  sensor(id: string): Sensor | undefined {
    return this.sensors.get(id);
  }

  sensorsOf(shopId: string): readonly Sensor[] {
    return this.byShop.get(shopId) ?? [];
  }

  sensorWith(field: keyof SensorIdentity, value: string): Sensor | undefined {
    return this.byIdentity[field].get(value);
  }

  allShops(): Iterable<Shop> {
    return this.shops.values();
  }

  allSensors(): Iterable<Sensor> {
    return this.sensors.values();
  }

  putShop(shop: Shop): void {
    this.recounting(shop.id, () => (shop.deleted ? this.shops.delete(shop.id) : this.shops.set(shop.id, shop)));
  }

  putSensor(sensor: Sensor): void {
    const before = this.sensors.get(sensor.id);
    if (before) {
      this.sensors.delete(before.id);
      const others = this.sensorsOf(before.shopId).filter((other) => other !== before);
      this.recounting(before.shopId, () => this.byShop.set(before.shopId, others));
      for (const field of ['serial', 'mac'] as const)
        if (this.sensorWith(field, before[field]) === before) this.byIdentity[field].delete(before[field]);
    }
    if (sensor.deleted) return;
    this.sensors.set(sensor.id, sensor);
    this.recounting(sensor.shopId, () => this.byShop.set(sensor.shopId, [...this.sensorsOf(sensor.shopId), sensor]));
    this.byIdentity.serial.set(sensor.serial, sensor);
    this.byIdentity.mac.set(sensor.mac, sensor);
  }

  /** Adds a shop to `totals` as the server has it, or with -1 takes it out. */
  count(totals: MarketTotals, shopId: string, sign: 1 | -1): void {
    const shop = this.shops.get(shopId);
    if (!shop) return;
    const hasSensor = this.sensorsOf(shopId).length > 0;
    countShop(totals, { marketId: shop.marketId, hasSensor, hasConsent: shop.consent?.complete ?? false }, sign);
  }

  private recounting(shopId: string, change: () => void): void {
    this.count(this.totals, shopId, -1);
    change();
    this.count(this.totals, shopId, 1);
  }
}
