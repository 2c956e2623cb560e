/**
 * MapLibre GL JS
 * @license 3-Clause BSD. Full text of license: https://github.com/maplibre/maplibre-gl-js/blob/v6.24.0/LICENSE.txt
 */
var o = Object.create,
  ve = Object.defineProperty,
  dn = Object.getOwnPropertyDescriptor,
  xr = Object.getOwnPropertyNames,
  i = Object.getPrototypeOf,
  a = Object.prototype.hasOwnProperty,
  e = (e, t) => () => (
    t || (e((t = { exports: {} }).exports, t, t.exports), (e = null)),
    t.exports
  ),
  s = (e, t, n, r) => {
    if ((t && typeof t == `object`) || typeof t == `function`)
      for (let i of xr(t))
        !a.call(e, i) &&
          i !== n &&
          ((r = dn(t, i)),
          ve(e, i, {
            get: r && r.get && !r.configurable ? r.get : () => t[i],
            enumerable: !r || r.enumerable,
          }));
    return e;
  };
function c(e, t) {
  ((this.x = e), (this.y = t));
}
((c.prototype = {
  clone() {
    return new c(this.x, this.y);
  },
  add(e) {
    return this.clone()._add(e);
  },
  sub(e) {
    return this.clone()._sub(e);
  },
  multByPoint(e) {
    return this.clone()._multByPoint(e);
  },
  divByPoint(e) {
    return this.clone()._divByPoint(e);
  },
  mult(e) {
    return this.clone()._mult(e);
  },
  div(e) {
    return this.clone()._div(e);
  },
  rotate(e) {
    return this.clone()._rotate(e);
  },
  rotateAround(e, t) {
    return this.clone()._rotateAround(e, t);
  },
  matMult(e) {
    return this.clone()._matMult(e);
  },
  unit() {
    return this.clone()._unit();
  },
  perp() {
    return this.clone()._perp();
  },
  round() {
    return this.clone()._round();
  },
  mag() {
    return Math.sqrt(this.x * this.x + this.y * this.y);
  },
  equals(e) {
    return this.x === e.x && this.y === e.y;
  },
  dist(e) {
    return Math.sqrt(this.distSqr(e));
  },
  distSqr(e) {
    let t = e.x - this.x,
      n = e.y - this.y;
    return t * t + n * n;
  },
  angle() {
    return Math.atan2(this.y, this.x);
  },
  angleTo(e) {
    return Math.atan2(this.y - e.y, this.x - e.x);
  },
  angleWith(e) {
    return this.angleWithSep(e.x, e.y);
  },
  angleWithSep(e, t) {
    return Math.atan2(this.x * t - this.y * e, this.x * e + this.y * t);
  },
  _matMult(e) {
    let t = e[0] * this.x + e[1] * this.y,
      n = e[2] * this.x + e[3] * this.y;
    return ((this.x = t), (this.y = n), this);
  },
  _add(e) {
    return ((this.x += e.x), (this.y += e.y), this);
  },
  _sub(e) {
    return ((this.x -= e.x), (this.y -= e.y), this);
  },
  _mult(e) {
    return ((this.x *= e), (this.y *= e), this);
  },
  _div(e) {
    return ((this.x /= e), (this.y /= e), this);
  },
  _multByPoint(e) {
    return ((this.x *= e.x), (this.y *= e.y), this);
  },
  _divByPoint(e) {
    return ((this.x /= e.x), (this.y /= e.y), this);
  },
  _unit() {
    return (this._div(this.mag()), this);
  },
  _perp() {
    let e = this.y;
    return ((this.y = this.x), (this.x = -e), this);
  },
  _rotate(e) {
    let t = Math.cos(e),
      n = Math.sin(e),
      r = t * this.x - n * this.y,
      i = n * this.x + t * this.y;
    return ((this.x = r), (this.y = i), this);
  },
  _rotateAround(e, t) {
    let n = Math.cos(e),
      r = Math.sin(e),
      i = t.x + n * (this.x - t.x) - r * (this.y - t.y),
      a = t.y + r * (this.x - t.x) + n * (this.y - t.y);
    return ((this.x = i), (this.y = a), this);
  },
  _round() {
    return ((this.x = Math.round(this.x)), (this.y = Math.round(this.y)), this);
  },
  constructor: c,
}),
  (c.convert = function (e) {
    if (e instanceof c) return e;
    if (Array.isArray(e)) return new c(+e[0], +e[1]);
    if (e.x !== void 0 && e.y !== void 0) return new c(+e.x, +e.y);
    throw Error(`Expected [x, y] or {x, y} point format`);
  }));
let l, u;
var d = typeof Float32Array < `u` ? Float32Array : Array;
function f(e) {
  return (
    (e[0] = 1),
    (e[1] = 0),
    (e[2] = 0),
    (e[3] = 0),
    (e[4] = 0),
    (e[5] = 1),
    (e[6] = 0),
    (e[7] = 0),
    (e[8] = 0),
    (e[9] = 0),
    (e[10] = 1),
    (e[11] = 0),
    (e[12] = 0),
    (e[13] = 0),
    (e[14] = 0),
    (e[15] = 1),
    e
  );
}
function p(e, t, n) {
  var r = t[0],
    i = t[1],
    a = t[2],
    o = t[3];
  return (
    (e[0] = n[0] * r + n[4] * i + n[8] * a + n[12] * o),
    (e[1] = n[1] * r + n[5] * i + n[9] * a + n[13] * o),
    (e[2] = n[2] * r + n[6] * i + n[10] * a + n[14] * o),
    (e[3] = n[3] * r + n[7] * i + n[11] * a + n[15] * o),
    e
  );
}
(function () {
  var e = (function () {
    var e = new d(4);
    return (d != Float32Array && ((e[0] = 0), (e[1] = 0), (e[2] = 0), (e[3] = 0)), e);
  })();
  return function (t, n, r, i, a, o) {
    var s, c;
    for (n ||= 4, r ||= 0, c = i ? Math.min(i * n + r, t.length) : t.length, s = r; s < c; s += n)
      ((e[0] = t[s]),
        (e[1] = t[s + 1]),
        (e[2] = t[s + 2]),
        (e[3] = t[s + 3]),
        a(e, e, o),
        (t[s] = e[0]),
        (t[s + 1] = e[1]),
        (t[s + 2] = e[2]),
        (t[s + 3] = e[3]));
    return t;
  };
})();
const m = 8192,
  h = `__$json__:`;
function g(e) {
  return e instanceof Error ? e : Error(typeof e == `string` ? e : String(e));
}
function _(e, t, n) {
  return e * (1 - n) + t * n;
}
function v(e, t, n) {
  return Math.min(n, Math.max(t, e));
}
function y(e, t) {
  if (Array.isArray(e)) {
    if (!Array.isArray(t) || e.length !== t.length) return !1;
    for (let n = 0; n < e.length; n++) if (!y(e[n], t[n])) return !1;
    return !0;
  }
  if (typeof e == `object` && e && t !== null) {
    if (typeof t != `object` || Object.keys(e).length !== Object.keys(t).length) return !1;
    for (let n in e) if (!y(e[n], t[n])) return !1;
    return !0;
  }
  return e === t;
}
function b(e) {
  return Array.isArray(e)
    ? e.map(b)
    : typeof e == `object` && e
      ? Object.fromEntries(Object.entries(e).map(([e, t]) => [e, b(t)]))
      : e;
}
const x = {};
function S(e) {
  x[e] || (typeof console < `u` && console.warn(e), (x[e] = !0));
}
function C(e, t, n) {
  return (n.y - e.y) * (t.x - e.x) > (t.y - e.y) * (n.x - e.x);
}
function w(e) {
  return !e[0].equals(e[e.length - 1]);
}
function T(e) {
  return e.length && w(e) ? [...e, e[0]] : e;
}
function E(e) {
  return typeof WorkerGlobalScope < `u` && e !== void 0 && e instanceof WorkerGlobalScope;
}
function D(e) {
  return typeof ImageBitmap < `u` && e instanceof ImageBitmap;
}
function ee(e, t, n, r, i) {
  let a = Math.max(-t, 0) * 4,
    o = (Math.max(0, n) - n) * r * 4 + a,
    s = r * 4,
    c = Math.max(0, t),
    l = Math.max(0, n),
    u = Math.min(e.width, t + r),
    d = Math.min(e.height, n + i);
  return { rect: { x: c, y: l, width: u - c, height: d - l }, layout: [{ offset: o, stride: s }] };
}
async function O(e, t, n, r, i) {
  if (typeof VideoFrame > `u`) throw Error(`VideoFrame not supported`);
  let a = new VideoFrame(e, { timestamp: 0 });
  try {
    let o = a?.format;
    if (!o || !(o.startsWith(`BGR`) || o.startsWith(`RGB`)))
      throw Error(`Unrecognized format ${o}`);
    let s = o.startsWith(`BGR`),
      c = new Uint8ClampedArray(r * i * 4);
    if ((await a.copyTo(c, ee(e, t, n, r, i)), s))
      for (let e = 0; e < c.length; e += 4) {
        let t = c[e];
        ((c[e] = c[e + 2]), (c[e + 2] = t));
      }
    return c;
  } finally {
    a.close();
  }
}
let k, A;
async function te(e, t, n, r, i) {
  if (
    (function () {
      if (
        u == null &&
        ((u = !1),
        (l ??=
          typeof OffscreenCanvas < `u` &&
          !!new OffscreenCanvas(1, 1).getContext(`2d`) &&
          typeof createImageBitmap == `function`))
      ) {
        let e = new OffscreenCanvas(5, 5).getContext(`2d`, { willReadFrequently: !0 });
        if (e) {
          for (let t = 0; t < 25; t++) {
            let n = t * 4;
            ((e.fillStyle = `rgb(${n},${n + 1},${n + 2})`),
              e.fillRect(t % 5, Math.floor(t / 5), 1, 1));
          }
          let t = e.getImageData(0, 0, 5, 5).data;
          for (let e = 0; e < 100; e++)
            if (e % 4 != 3 && t[e] !== e) {
              u = !0;
              break;
            }
        }
      }
      return u || !1;
    })()
  )
    try {
      return await O(e, t, n, r, i);
    } catch {}
  return (function (e, t, n, r, i) {
    let a = e.width,
      o = e.height;
    ((k && A) ||
      ((k = new OffscreenCanvas(a, o)), (A = k.getContext(`2d`, { willReadFrequently: !0 }))),
      (k.width = a),
      (k.height = o),
      A.drawImage(e, 0, 0, a, o));
    let s = A.getImageData(t, n, r, i);
    return (A.clearRect(0, 0, a, o), s.data);
  })(e, t, n, r, i);
}
function ne(e, t, n, r) {
  return (
    e.addEventListener(t, n, r),
    {
      unsubscribe: () => {
        e.removeEventListener(t, n, r);
      },
    }
  );
}
function re(e, t, n) {
  n[e]?.includes(t) || ((n[e] ||= []), n[e].push(t));
}
function ie(e, t, n) {
  if (n?.[e]) {
    let r = n[e].indexOf(t);
    r !== -1 && n[e].splice(r, 1);
  }
}
function ae(e, t) {
  if (t)
    for (let [n, r] of Object.entries(t))
      Object.defineProperty(e, n, { value: r, writable: !0, enumerable: !0, configurable: !0 });
}
var oe = class {
    constructor(e, t = {}) {
      (ae(this, t), (this.type = e));
    }
  },
  se = class extends oe {
    constructor(e, t = {}) {
      super(`error`, { error: e, ...t });
    }
  },
  ce = class {
    on(e, t) {
      return (
        (this._listeners ||= {}),
        re(e, t, this._listeners),
        {
          unsubscribe: () => {
            this.off(e, t);
          },
        }
      );
    }
    off(e, t) {
      return (ie(e, t, this._listeners), ie(e, t, this._oneTimeListeners), this);
    }
    once(e, t) {
      return t
        ? ((this._oneTimeListeners ||= {}), re(e, t, this._oneTimeListeners), this)
        : new Promise((t) => this.once(e, t));
    }
    fire(e, t) {
      let n = typeof e == `string` ? new oe(e, t || {}) : e,
        r = n.type;
      if (this.listens(r)) {
        n.target = this;
        let e = this._listeners?.[r]?.slice() ?? [];
        for (let t of e) t.call(this, n);
        let t = this._oneTimeListeners?.[r]?.slice() ?? [];
        for (let e of t) (ie(r, e, this._oneTimeListeners), e.call(this, n));
        let i = this._eventedParent;
        i &&
          (ae(
            n,
            typeof this._eventedParentData == `function`
              ? this._eventedParentData()
              : this._eventedParentData,
          ),
          i.fire(n));
      } else n instanceof se && console.error(n.error);
      return this;
    }
    listens(e) {
      return !!(
        this._listeners?.[e]?.length ||
        this._oneTimeListeners?.[e]?.length ||
        this._eventedParent?.listens(e)
      );
    }
    setEventedParent(e, t) {
      return ((this._eventedParent = e), (this._eventedParentData = t), this);
    }
  };
const le = `AbortError`;
var ue = class extends Error {
  constructor(e = le) {
    (super(e instanceof Error ? e.message : e),
      (this.name = le),
      e instanceof Error && e.stack && (this.stack = e.stack));
  }
};
function de(e) {
  return e instanceof Error && e.name === `AbortError`;
}
var fe = class e {
  constructor(e, t, n) {
    let r = (this.cells = []);
    if (e instanceof ArrayBuffer) {
      this.arrayBuffer = e;
      let i = new Int32Array(this.arrayBuffer);
      ((e = i[0]), (t = i[1]), (n = i[2]), (this.d = t + 2 * n));
      for (let e = 0; e < this.d * this.d; e++) {
        let t = i[3 + e],
          n = i[3 + e + 1];
        r.push(t === n ? null : i.subarray(t, n));
      }
      let a = i[3 + r.length],
        o = i[3 + r.length + 1];
      ((this.keys = i.subarray(a, o)),
        (this.bboxes = i.subarray(o)),
        (this.insert = this._insertReadonly));
    } else {
      this.d = t + 2 * n;
      for (let e = 0; e < this.d * this.d; e++) r.push([]);
      ((this.keys = []), (this.bboxes = []));
    }
    ((this.n = t), (this.extent = e), (this.padding = n), (this.scale = t / e), (this.uid = 0));
    let i = (n / t) * e;
    ((this.min = -i), (this.max = e + i));
  }
  insert(e, t, n, r, i) {
    (this._forEachCell(t, n, r, i, this._insertCell, this.uid++, void 0, void 0),
      this.keys.push(e),
      this.bboxes.push(t),
      this.bboxes.push(n),
      this.bboxes.push(r),
      this.bboxes.push(i));
  }
  _insertReadonly() {
    throw Error(`Cannot insert into a GridIndex created from an ArrayBuffer.`);
  }
  _insertCell(e, t, n, r, i, a) {
    this.cells[i].push(a);
  }
  query(e, t, n, r, i) {
    let a = this.min,
      o = this.max;
    if (e <= a && t <= a && o <= n && o <= r && !i) return [...this.keys];
    {
      let a = [];
      return (this._forEachCell(e, t, n, r, this._queryCell, a, {}, i), a);
    }
  }
  _queryCell(e, t, n, r, i, a, o, s) {
    let c = this.cells[i];
    if (c !== null) {
      let i = this.keys,
        l = this.bboxes;
      for (let u of c)
        if (o[u] === void 0) {
          let c = u * 4;
          (
            s
              ? s(l[c + 0], l[c + 1], l[c + 2], l[c + 3])
              : e <= l[c + 2] && t <= l[c + 3] && n >= l[c + 0] && r >= l[c + 1]
          )
            ? ((o[u] = !0), a.push(i[u]))
            : (o[u] = !1);
        }
    }
  }
  _forEachCell(e, t, n, r, i, a, o, s) {
    let c = this._convertToCellCoord(e),
      l = this._convertToCellCoord(t),
      u = this._convertToCellCoord(n),
      d = this._convertToCellCoord(r);
    for (let f = c; f <= u; f++)
      for (let c = l; c <= d; c++) {
        let l = this.d * c + f;
        if (
          (!s ||
            s(
              this._convertFromCellCoord(f),
              this._convertFromCellCoord(c),
              this._convertFromCellCoord(f + 1),
              this._convertFromCellCoord(c + 1),
            )) &&
          i.call(this, e, t, n, r, l, a, o, s)
        )
          return;
      }
  }
  _convertFromCellCoord(e) {
    return (e - this.padding) / this.scale;
  }
  _convertToCellCoord(e) {
    return Math.max(0, Math.min(this.d - 1, Math.floor(e * this.scale) + this.padding));
  }
  toArrayBuffer() {
    if (this.arrayBuffer) return this.arrayBuffer;
    let e = this.cells,
      t = 3 + this.cells.length + 1 + 1,
      n = 0;
    for (let e of this.cells) n += e.length;
    let r = new Int32Array(t + n + this.keys.length + this.bboxes.length);
    ((r[0] = this.extent), (r[1] = this.n), (r[2] = this.padding));
    let i = t;
    for (let t = 0; t < e.length; t++) {
      let n = e[t];
      ((r[3 + t] = i), r.set(n, i), (i += n.length));
    }
    return (
      (r[3 + e.length] = i),
      r.set(this.keys, i),
      (i += this.keys.length),
      (r[3 + e.length + 1] = i),
      r.set(this.bboxes, i),
      (i += this.bboxes.length),
      r.buffer
    );
  }
  static serialize(e, t) {
    let n = e.toArrayBuffer();
    return (t && t.push(n), { buffer: n });
  }
  static deserialize(t) {
    return new e(t.buffer);
  }
};
const j = {
    $version: 8,
    $root: {
      version: { required: !0, type: `enum`, values: [8] },
      name: { type: `string` },
      metadata: { type: `*` },
      center: { type: `array`, value: `number`, length: 2 },
      centerAltitude: { type: `number` },
      zoom: { type: `number` },
      bearing: { type: `number`, default: 0, period: 360, units: `degrees` },
      pitch: { type: `number`, default: 0, units: `degrees` },
      roll: { type: `number`, default: 0, units: `degrees` },
      state: { type: `state`, default: {} },
      light: { type: `light` },
      sky: { type: `sky` },
      projection: { type: `projection` },
      terrain: { type: `terrain` },
      sources: { required: !0, type: `sources` },
      sprite: { type: `sprite` },
      glyphs: { type: `string` },
      'font-faces': { type: `fontFaces` },
      transition: { type: `transition` },
      layers: { required: !0, type: `array`, value: `layer` },
    },
    sources: { '*': { type: `source` } },
    source: [
      `source_vector`,
      `source_raster`,
      `source_raster_dem`,
      `source_geojson`,
      `source_video`,
      `source_image`,
    ],
    source_vector: {
      type: { required: !0, type: `enum`, values: { vector: {} } },
      url: { type: `string` },
      tiles: { type: `array`, value: `string` },
      bounds: {
        type: `array`,
        value: `number`,
        length: 4,
        default: [-180, -85.051129, 180, 85.051129],
      },
      scheme: { type: `enum`, values: { xyz: {}, tms: {} }, default: `xyz` },
      sparse: { type: `boolean`, default: !1 },
      minzoom: { type: `number`, default: 0 },
      maxzoom: { type: `number`, default: 22 },
      attribution: { type: `string` },
      promoteId: { type: `promoteId` },
      volatile: { type: `boolean`, default: !1 },
      encoding: { type: `enum`, values: { mvt: {}, mlt: {} }, default: `mvt` },
      '*': { type: `*` },
    },
    source_raster: {
      type: { required: !0, type: `enum`, values: { raster: {} } },
      url: { type: `string` },
      tiles: { type: `array`, value: `string` },
      bounds: {
        type: `array`,
        value: `number`,
        length: 4,
        default: [-180, -85.051129, 180, 85.051129],
      },
      minzoom: { type: `number`, default: 0 },
      maxzoom: { type: `number`, default: 22 },
      tileSize: { type: `number`, default: 512, units: `pixels` },
      scheme: { type: `enum`, values: { xyz: {}, tms: {} }, default: `xyz` },
      attribution: { type: `string` },
      volatile: { type: `boolean`, default: !1 },
      '*': { type: `*` },
    },
    source_raster_dem: {
      type: { required: !0, type: `enum`, values: { 'raster-dem': {} } },
      url: { type: `string` },
      tiles: { type: `array`, value: `string` },
      bounds: {
        type: `array`,
        value: `number`,
        length: 4,
        default: [-180, -85.051129, 180, 85.051129],
      },
      minzoom: { type: `number`, default: 0 },
      maxzoom: { type: `number`, default: 22 },
      tileSize: { type: `number`, default: 512, units: `pixels` },
      attribution: { type: `string` },
      encoding: {
        type: `enum`,
        values: { terrarium: {}, mapbox: {}, custom: {} },
        default: `mapbox`,
      },
      redFactor: { type: `number`, default: 1 },
      blueFactor: { type: `number`, default: 1 },
      greenFactor: { type: `number`, default: 1 },
      baseShift: { type: `number`, default: 0 },
      volatile: { type: `boolean`, default: !1 },
      '*': { type: `*` },
    },
    source_geojson: {
      type: { required: !0, type: `enum`, values: { geojson: {} } },
      data: { required: !0, type: `*` },
      maxzoom: { type: `number`, default: 18 },
      attribution: { type: `string` },
      buffer: { type: `number`, default: 128, maximum: 512, minimum: 0 },
      filter: { type: `filter` },
      tolerance: { type: `number`, default: 0.375 },
      cluster: { type: `boolean`, default: !1 },
      clusterRadius: { type: `number`, default: 50, minimum: 0 },
      clusterMaxZoom: { type: `number` },
      clusterMinPoints: { type: `number` },
      clusterProperties: { type: `*` },
      lineMetrics: { type: `boolean`, default: !1 },
      heightMode: { type: `enum`, values: { none: {}, ground: {}, absolute: {} }, default: `none` },
      generateId: { type: `boolean`, default: !1 },
      promoteId: { type: `promoteId` },
    },
    source_video: {
      type: { required: !0, type: `enum`, values: { video: {} } },
      urls: { required: !0, type: `array`, value: `string` },
      coordinates: {
        required: !0,
        type: `array`,
        length: 4,
        value: { type: `array`, length: 2, value: `number` },
      },
    },
    source_image: {
      type: { required: !0, type: `enum`, values: { image: {} } },
      url: { type: `string` },
      coordinates: {
        required: !0,
        type: `array`,
        length: 4,
        value: { type: `array`, length: 2, value: `number` },
      },
    },
    layer: {
      id: { type: `string`, required: !0 },
      type: {
        type: `enum`,
        values: {
          fill: {},
          line: {},
          symbol: {},
          circle: {},
          heatmap: {},
          'fill-extrusion': {},
          raster: {},
          hillshade: {},
          'color-relief': {},
          background: {},
        },
        required: !0,
      },
      metadata: { type: `*` },
      source: { type: `string` },
      'source-layer': { type: `string` },
      minzoom: { type: `number`, minimum: 0, maximum: 24 },
      maxzoom: { type: `number`, minimum: 0, maximum: 24 },
      filter: { type: `filter` },
      layout: { type: `layout` },
      paint: { type: `paint` },
    },
    layout: [
      `layout_fill`,
      `layout_line`,
      `layout_circle`,
      `layout_heatmap`,
      `layout_fill-extrusion`,
      `layout_symbol`,
      `layout_raster`,
      `layout_hillshade`,
      `layout_color-relief`,
      `layout_background`,
    ],
    layout_background: {
      visibility: {
        type: `enum`,
        values: { visible: {}, none: {} },
        default: `visible`,
        expression: { interpolated: !1, parameters: [`global-state`] },
        'property-type': `data-constant`,
      },
    },
    layout_fill: {
      'fill-sort-key': {
        type: `number`,
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      visibility: {
        type: `enum`,
        values: { visible: {}, none: {} },
        default: `visible`,
        expression: { interpolated: !1, parameters: [`global-state`] },
        'property-type': `data-constant`,
      },
    },
    layout_circle: {
      'circle-sort-key': {
        type: `number`,
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      visibility: {
        type: `enum`,
        values: { visible: {}, none: {} },
        default: `visible`,
        expression: { interpolated: !1, parameters: [`global-state`] },
        'property-type': `data-constant`,
      },
    },
    layout_heatmap: {
      'heatmap-geometry-mode': {
        type: `enum`,
        values: { point: {}, line: {}, polygon: {} },
        default: `point`,
        'property-type': `constant`,
      },
      visibility: {
        type: `enum`,
        values: { visible: {}, none: {} },
        default: `visible`,
        expression: { interpolated: !1, parameters: [`global-state`] },
        'property-type': `data-constant`,
      },
    },
    'layout_fill-extrusion': {
      visibility: {
        type: `enum`,
        values: { visible: {}, none: {} },
        default: `visible`,
        expression: { interpolated: !1, parameters: [`global-state`] },
        'property-type': `data-constant`,
      },
      'fill-extrusion-rounded-corner-distance': {
        type: `number`,
        default: 0,
        minimum: 0,
        units: `meters`,
        'property-type': `constant`,
      },
      'fill-extrusion-roof-shape': {
        type: `enum`,
        values: {
          flat: {},
          skillion: {},
          gabled: {},
          hipped: {},
          half_hipped: {},
          pyramidal: {},
          mansard: {},
          gambrel: {},
          saltbox: {},
          round: {},
          dome: {},
        },
        default: `flat`,
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'fill-extrusion-roof-direction': {
        type: `number`,
        minimum: 0,
        maximum: 360,
        units: `degrees`,
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
    },
    layout_line: {
      'line-cap': {
        type: `enum`,
        values: { butt: {}, round: {}, square: {} },
        default: `butt`,
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'line-join': {
        type: `enum`,
        values: { bevel: {}, round: {}, miter: {} },
        default: `miter`,
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'line-miter-limit': {
        type: `number`,
        default: 2,
        requires: [{ 'line-join': `miter` }],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'line-round-limit': {
        type: `number`,
        default: 1.05,
        requires: [{ 'line-join': `round` }],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'line-sort-key': {
        type: `number`,
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      visibility: {
        type: `enum`,
        values: { visible: {}, none: {} },
        default: `visible`,
        expression: { interpolated: !1, parameters: [`global-state`] },
        'property-type': `data-constant`,
      },
    },
    layout_symbol: {
      'symbol-placement': {
        type: `enum`,
        values: { point: {}, line: {}, 'line-center': {} },
        default: `point`,
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'symbol-spacing': {
        type: `number`,
        default: 250,
        minimum: 1,
        units: `pixels`,
        requires: [{ 'symbol-placement': `line` }],
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'symbol-avoid-edges': {
        type: `boolean`,
        default: !1,
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'symbol-sort-key': {
        type: `number`,
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'symbol-z-order': {
        type: `enum`,
        values: { auto: {}, 'viewport-y': {}, source: {} },
        default: `auto`,
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'icon-allow-overlap': {
        type: `boolean`,
        default: !1,
        requires: [`icon-image`, { '!': `icon-overlap` }],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'icon-overlap': {
        type: `enum`,
        values: { never: {}, always: {}, cooperative: {} },
        requires: [`icon-image`],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'icon-ignore-placement': {
        type: `boolean`,
        default: !1,
        requires: [`icon-image`],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'icon-optional': {
        type: `boolean`,
        default: !1,
        requires: [`icon-image`, `text-field`],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'icon-rotation-alignment': {
        type: `enum`,
        values: { map: {}, viewport: {}, auto: {} },
        default: `auto`,
        requires: [`icon-image`],
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'icon-size': {
        type: `number`,
        default: 1,
        minimum: 0,
        units: `factor of the original icon size`,
        requires: [`icon-image`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'icon-text-fit': {
        type: `enum`,
        values: { none: {}, width: {}, height: {}, both: {} },
        default: `none`,
        requires: [`icon-image`, `text-field`],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'icon-text-fit-padding': {
        type: `array`,
        value: `number`,
        length: 4,
        default: [0, 0, 0, 0],
        units: `pixels`,
        requires: [`icon-image`, `text-field`, { 'icon-text-fit': [`both`, `width`, `height`] }],
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'icon-image': {
        type: `resolvedImage`,
        tokens: !0,
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'icon-rotate': {
        type: `number`,
        default: 0,
        period: 360,
        units: `degrees`,
        requires: [`icon-image`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'icon-padding': {
        type: `padding`,
        default: [2],
        units: `pixels`,
        requires: [`icon-image`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'icon-keep-upright': {
        type: `boolean`,
        default: !1,
        requires: [
          `icon-image`,
          { 'icon-rotation-alignment': `map` },
          { 'symbol-placement': [`line`, `line-center`] },
        ],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'icon-offset': {
        type: `array`,
        value: `number`,
        length: 2,
        default: [0, 0],
        requires: [`icon-image`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'icon-anchor': {
        type: `enum`,
        values: {
          center: {},
          left: {},
          right: {},
          top: {},
          bottom: {},
          'top-left': {},
          'top-right': {},
          'bottom-left': {},
          'bottom-right': {},
        },
        default: `center`,
        requires: [`icon-image`],
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'icon-pitch-alignment': {
        type: `enum`,
        values: { map: {}, viewport: {}, auto: {} },
        default: `auto`,
        requires: [`icon-image`],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'text-pitch-alignment': {
        type: `enum`,
        values: { map: {}, viewport: {}, auto: {} },
        default: `auto`,
        requires: [`text-field`],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'text-rotation-alignment': {
        type: `enum`,
        values: { map: {}, viewport: {}, 'viewport-glyph': {}, auto: {} },
        default: `auto`,
        requires: [`text-field`],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'text-field': {
        type: `formatted`,
        default: ``,
        tokens: !0,
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'text-font': {
        type: `array`,
        value: `string`,
        default: [`Open Sans Regular`, `Arial Unicode MS Regular`],
        requires: [`text-field`],
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'text-size': {
        type: `number`,
        default: 16,
        minimum: 0,
        units: `pixels`,
        requires: [`text-field`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'text-max-width': {
        type: `number`,
        default: 10,
        minimum: 0,
        units: `ems`,
        requires: [`text-field`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'text-line-height': {
        type: `number`,
        default: 1.2,
        units: `ems`,
        requires: [`text-field`],
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'text-letter-spacing': {
        type: `number`,
        default: 0,
        units: `ems`,
        requires: [`text-field`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'text-justify': {
        type: `enum`,
        values: { auto: {}, left: {}, center: {}, right: {} },
        default: `center`,
        requires: [`text-field`],
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'text-radial-offset': {
        type: `number`,
        units: `ems`,
        default: 0,
        requires: [`text-field`],
        'property-type': `data-driven`,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`] },
      },
      'text-variable-anchor': {
        type: `array`,
        value: `enum`,
        values: {
          center: {},
          left: {},
          right: {},
          top: {},
          bottom: {},
          'top-left': {},
          'top-right': {},
          'bottom-left': {},
          'bottom-right': {},
        },
        requires: [`text-field`, { 'symbol-placement': [`point`] }],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'text-variable-anchor-offset': {
        type: `variableAnchorOffsetCollection`,
        requires: [`text-field`, { 'symbol-placement': [`point`] }],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'text-anchor': {
        type: `enum`,
        values: {
          center: {},
          left: {},
          right: {},
          top: {},
          bottom: {},
          'top-left': {},
          'top-right': {},
          'bottom-left': {},
          'bottom-right': {},
        },
        default: `center`,
        requires: [`text-field`, { '!': `text-variable-anchor` }],
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'text-max-angle': {
        type: `number`,
        default: 45,
        units: `degrees`,
        requires: [`text-field`, { 'symbol-placement': [`line`, `line-center`] }],
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'text-writing-mode': {
        type: `array`,
        value: `enum`,
        values: { horizontal: {}, vertical: {} },
        requires: [`text-field`, { 'symbol-placement': [`point`] }],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'text-rotate': {
        type: `number`,
        default: 0,
        period: 360,
        units: `degrees`,
        requires: [`text-field`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'text-padding': {
        type: `number`,
        default: 2,
        minimum: 0,
        units: `pixels`,
        requires: [`text-field`],
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'text-keep-upright': {
        type: `boolean`,
        default: !0,
        requires: [
          `text-field`,
          { 'text-rotation-alignment': `map` },
          { 'symbol-placement': [`line`, `line-center`] },
        ],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'text-transform': {
        type: `enum`,
        values: { none: {}, uppercase: {}, lowercase: {} },
        default: `none`,
        requires: [`text-field`],
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'text-offset': {
        type: `array`,
        value: `number`,
        units: `ems`,
        length: 2,
        default: [0, 0],
        requires: [`text-field`, { '!': `text-radial-offset` }],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'text-allow-overlap': {
        type: `boolean`,
        default: !1,
        requires: [`text-field`, { '!': `text-overlap` }],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'text-overlap': {
        type: `enum`,
        values: { never: {}, always: {}, cooperative: {} },
        requires: [`text-field`],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'text-ignore-placement': {
        type: `boolean`,
        default: !1,
        requires: [`text-field`],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'text-optional': {
        type: `boolean`,
        default: !1,
        requires: [`text-field`, `icon-image`],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'symbol-height-offset': {
        type: `number`,
        default: 0,
        units: `meters`,
        requires: [{ 'symbol-placement': [`point`] }],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`] },
        'property-type': `data-driven`,
      },
      'symbol-height-anchor': {
        type: `enum`,
        values: { ground: {}, absolute: {} },
        default: `ground`,
        requires: [`symbol-height-offset`],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      visibility: {
        type: `enum`,
        values: { visible: {}, none: {} },
        default: `visible`,
        expression: { interpolated: !1, parameters: [`global-state`] },
        'property-type': `data-constant`,
      },
    },
    layout_raster: {
      visibility: {
        type: `enum`,
        values: { visible: {}, none: {} },
        default: `visible`,
        expression: { interpolated: !1, parameters: [`global-state`] },
        'property-type': `data-constant`,
      },
    },
    layout_hillshade: {
      visibility: {
        type: `enum`,
        values: { visible: {}, none: {} },
        default: `visible`,
        expression: { interpolated: !1, parameters: [`global-state`] },
        'property-type': `data-constant`,
      },
    },
    'layout_color-relief': {
      visibility: {
        type: `enum`,
        values: { visible: {}, none: {} },
        default: `visible`,
        expression: { interpolated: !1, parameters: [`global-state`] },
        'property-type': `data-constant`,
      },
    },
    filter: {
      type: `boolean`,
      expression: {
        interpolated: !1,
        parameters: [`zoom`, `feature`, `pitch`, `bearing`, `distance-from-camera`],
      },
      'property-type': `data-driven`,
    },
    filter_operator: {
      type: `enum`,
      values: {
        '==': {},
        '!=': {},
        '>': {},
        '>=': {},
        '<': {},
        '<=': {},
        in: {},
        '!in': {},
        all: {},
        any: {},
        none: {},
        has: {},
        '!has': {},
      },
    },
    geometry_type: { type: `enum`, values: { Point: {}, LineString: {}, Polygon: {} } },
    function: {
      expression: { type: `expression` },
      stops: { type: `array`, value: `function_stop` },
      base: { type: `number`, default: 1, minimum: 0 },
      property: { type: `string`, default: `$zoom` },
      type: {
        type: `enum`,
        values: { identity: {}, exponential: {}, interval: {}, categorical: {} },
        default: `exponential`,
      },
      colorSpace: {
        type: `enum`,
        values: { rgb: {}, lab: {}, hcl: {}, oklch: {}, oklab: {} },
        default: `rgb`,
      },
      default: { type: `*`, required: !1 },
    },
    function_stop: {
      type: `array`,
      minimum: 0,
      maximum: 24,
      value: [`number`, `color`],
      length: 2,
    },
    expression: { type: `array`, value: `expression_name`, minimum: 1 },
    light: {
      anchor: {
        type: `enum`,
        default: `viewport`,
        values: { map: {}, viewport: {} },
        'property-type': `data-constant`,
        transition: !1,
        expression: { interpolated: !1, parameters: [`zoom`] },
      },
      position: {
        type: `array`,
        default: [1.15, 210, 30],
        length: 3,
        value: `number`,
        'property-type': `data-constant`,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`] },
      },
      color: {
        type: `color`,
        'property-type': `data-constant`,
        default: `#ffffff`,
        expression: { interpolated: !0, parameters: [`zoom`] },
        transition: !0,
      },
      intensity: {
        type: `number`,
        'property-type': `data-constant`,
        default: 0.5,
        minimum: 0,
        maximum: 1,
        expression: { interpolated: !0, parameters: [`zoom`] },
        transition: !0,
      },
      'shadow-intensity': {
        type: `number`,
        'property-type': `data-constant`,
        default: 0,
        minimum: 0,
        maximum: 1,
        expression: { interpolated: !0, parameters: [`zoom`] },
        transition: !0,
      },
      'ambient-color': {
        type: `color`,
        'property-type': `data-constant`,
        expression: { interpolated: !0, parameters: [`zoom`] },
        transition: !0,
      },
      'ambient-intensity': {
        type: `number`,
        'property-type': `data-constant`,
        minimum: 0,
        maximum: 1,
        expression: { interpolated: !0, parameters: [`zoom`] },
        transition: !0,
      },
    },
    sky: {
      'sky-color': {
        type: `color`,
        'property-type': `data-constant`,
        default: `#88C6FC`,
        expression: { interpolated: !0, parameters: [`zoom`] },
        transition: !0,
      },
      'horizon-color': {
        type: `color`,
        'property-type': `data-constant`,
        default: `#ffffff`,
        expression: { interpolated: !0, parameters: [`zoom`] },
        transition: !0,
      },
      'fog-color': {
        type: `color`,
        'property-type': `data-constant`,
        default: `#ffffff`,
        expression: { interpolated: !0, parameters: [`zoom`] },
        transition: !0,
      },
      'fog-ground-blend': {
        type: `number`,
        'property-type': `data-constant`,
        default: 0.5,
        minimum: 0,
        maximum: 1,
        expression: { interpolated: !0, parameters: [`zoom`] },
        transition: !0,
      },
      'horizon-fog-blend': {
        type: `number`,
        'property-type': `data-constant`,
        default: 0.8,
        minimum: 0,
        maximum: 1,
        expression: { interpolated: !0, parameters: [`zoom`] },
        transition: !0,
      },
      'sky-horizon-blend': {
        type: `number`,
        'property-type': `data-constant`,
        default: 0.8,
        minimum: 0,
        maximum: 1,
        expression: { interpolated: !0, parameters: [`zoom`] },
        transition: !0,
      },
      'atmosphere-blend': {
        type: `number`,
        'property-type': `data-constant`,
        default: 0.8,
        minimum: 0,
        maximum: 1,
        expression: { interpolated: !0, parameters: [`zoom`] },
        transition: !0,
      },
    },
    terrain: {
      source: { type: `string`, required: !0 },
      exaggeration: { type: `number`, minimum: 0, default: 1 },
    },
    projection: {
      type: {
        type: `projectionDefinition`,
        default: `mercator`,
        'property-type': `data-constant`,
        transition: !1,
        expression: { interpolated: !0, parameters: [`zoom`] },
      },
    },
    paint: [
      `paint_fill`,
      `paint_line`,
      `paint_circle`,
      `paint_heatmap`,
      `paint_fill-extrusion`,
      `paint_symbol`,
      `paint_raster`,
      `paint_hillshade`,
      `paint_color-relief`,
      `paint_background`,
    ],
    paint_fill: {
      'fill-antialias': {
        type: `boolean`,
        default: !0,
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'fill-opacity': {
        type: `number`,
        default: 1,
        minimum: 0,
        maximum: 1,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'fill-layer-opacity': {
        type: `number`,
        default: 1,
        minimum: 0,
        maximum: 1,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`, `global-state`] },
        'property-type': `data-constant`,
      },
      'fill-layer-blend': {
        type: `enum`,
        values: {
          normal: {},
          multiply: {},
          color: {},
          luminosity: {},
          'plus-lighter': {},
          screen: {},
          overlay: {},
          difference: {},
          exclusion: {},
          'soft-light': {},
          'hard-light': {},
          darken: {},
          lighten: {},
          'color-dodge': {},
          'color-burn': {},
          hue: {},
          saturation: {},
        },
        default: `normal`,
        'property-type': `constant`,
        transition: !1,
      },
      'fill-color': {
        type: `color`,
        default: `#000000`,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'fill-outline-color': {
        type: `color`,
        transition: !0,
        requires: [{ '!': `fill-pattern` }, { 'fill-antialias': !0 }],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'fill-translate': {
        type: `array`,
        value: `number`,
        length: 2,
        default: [0, 0],
        transition: !0,
        units: `pixels`,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'fill-translate-anchor': {
        type: `enum`,
        values: { map: {}, viewport: {} },
        default: `map`,
        requires: [`fill-translate`],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'fill-pattern': {
        type: `resolvedImage`,
        transition: !0,
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `cross-faded-data-driven`,
      },
      'fill-rounded-corner-distance': {
        type: `number`,
        default: 0,
        minimum: 0,
        units: `meters`,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
    },
    'paint_fill-extrusion': {
      'fill-extrusion-opacity': {
        type: `number`,
        default: 1,
        minimum: 0,
        maximum: 1,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'fill-extrusion-color': {
        type: `color`,
        default: `#000000`,
        transition: !0,
        requires: [{ '!': `fill-extrusion-pattern` }],
        expression: {
          interpolated: !0,
          parameters: [`zoom`, `feature`, `feature-state`, `elevation`],
        },
        'property-type': `data-driven`,
      },
      'fill-extrusion-roof-color': {
        type: `color`,
        transition: !0,
        requires: [{ '!': `fill-extrusion-pattern` }],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'fill-extrusion-roof-height': {
        type: `number`,
        minimum: 0,
        units: `meters`,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'fill-extrusion-translate': {
        type: `array`,
        value: `number`,
        length: 2,
        default: [0, 0],
        transition: !0,
        units: `pixels`,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'fill-extrusion-translate-anchor': {
        type: `enum`,
        values: { map: {}, viewport: {} },
        default: `map`,
        requires: [`fill-extrusion-translate`],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'fill-extrusion-pattern': {
        type: `resolvedImage`,
        transition: !0,
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `cross-faded-data-driven`,
      },
      'fill-extrusion-height': {
        type: `number`,
        default: 0,
        units: `meters`,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'fill-extrusion-base': {
        type: `number`,
        default: 0,
        units: `meters`,
        transition: !0,
        requires: [`fill-extrusion-height`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'fill-extrusion-vertical-gradient': {
        type: `boolean`,
        default: !0,
        transition: !1,
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'fill-extrusion-ambient-occlusion-wall-intensity': {
        type: `number`,
        default: 0,
        minimum: 0,
        maximum: 1,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'fill-extrusion-ambient-occlusion-wall-radius': {
        type: `number`,
        default: 3,
        minimum: 0,
        units: `meters`,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'fill-extrusion-ambient-occlusion-ground-intensity': {
        type: `number`,
        default: 0,
        minimum: 0,
        maximum: 1,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'fill-extrusion-ambient-occlusion-ground-radius': {
        type: `number`,
        default: 3,
        minimum: 0,
        units: `meters`,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
    },
    paint_line: {
      'line-opacity': {
        type: `number`,
        default: 1,
        minimum: 0,
        maximum: 1,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'line-layer-opacity': {
        type: `number`,
        default: 1,
        minimum: 0,
        maximum: 1,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`, `global-state`] },
        'property-type': `data-constant`,
      },
      'line-layer-blend': {
        type: `enum`,
        values: {
          normal: {},
          multiply: {},
          color: {},
          luminosity: {},
          'plus-lighter': {},
          screen: {},
          overlay: {},
          difference: {},
          exclusion: {},
          'soft-light': {},
          'hard-light': {},
          darken: {},
          lighten: {},
          'color-dodge': {},
          'color-burn': {},
          hue: {},
          saturation: {},
        },
        default: `normal`,
        'property-type': `constant`,
        transition: !1,
      },
      'line-color': {
        type: `color`,
        default: `#000000`,
        transition: !0,
        requires: [{ '!': `line-pattern` }],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'line-translate': {
        type: `array`,
        value: `number`,
        length: 2,
        default: [0, 0],
        transition: !0,
        units: `pixels`,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'line-translate-anchor': {
        type: `enum`,
        values: { map: {}, viewport: {} },
        default: `map`,
        requires: [`line-translate`],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'line-width': {
        type: `number`,
        default: 1,
        minimum: 0,
        transition: !0,
        units: `pixels`,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'line-gap-width': {
        type: `number`,
        default: 0,
        minimum: 0,
        transition: !0,
        units: `pixels`,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'line-offset': {
        type: `number`,
        default: 0,
        transition: !0,
        units: `pixels`,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'line-blur': {
        type: `number`,
        default: 0,
        minimum: 0,
        transition: !0,
        units: `pixels`,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'line-dasharray': {
        type: `array`,
        value: `number`,
        minimum: 0,
        transition: !0,
        units: `line widths`,
        requires: [{ '!': `line-pattern` }],
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `cross-faded-data-driven`,
      },
      'line-pattern': {
        type: `resolvedImage`,
        transition: !0,
        expression: { interpolated: !1, parameters: [`zoom`, `feature`] },
        'property-type': `cross-faded-data-driven`,
      },
      'line-gradient': {
        type: `color`,
        transition: !1,
        requires: [
          { '!': `line-dasharray` },
          { '!': `line-pattern` },
          { source: `geojson`, has: { lineMetrics: !0 } },
        ],
        expression: { interpolated: !0, parameters: [`line-progress`] },
        'property-type': `color-ramp`,
      },
    },
    paint_circle: {
      'circle-radius': {
        type: `number`,
        default: 5,
        minimum: 0,
        transition: !0,
        units: `pixels`,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'circle-color': {
        type: `color`,
        default: `#000000`,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'circle-blur': {
        type: `number`,
        default: 0,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'circle-opacity': {
        type: `number`,
        default: 1,
        minimum: 0,
        maximum: 1,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'circle-translate': {
        type: `array`,
        value: `number`,
        length: 2,
        default: [0, 0],
        transition: !0,
        units: `pixels`,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'circle-translate-anchor': {
        type: `enum`,
        values: { map: {}, viewport: {} },
        default: `map`,
        requires: [`circle-translate`],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'circle-pitch-scale': {
        type: `enum`,
        values: { map: {}, viewport: {} },
        default: `map`,
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'circle-pitch-alignment': {
        type: `enum`,
        values: { map: {}, viewport: {} },
        default: `viewport`,
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'circle-stroke-width': {
        type: `number`,
        default: 0,
        minimum: 0,
        transition: !0,
        units: `pixels`,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'circle-stroke-color': {
        type: `color`,
        default: `#000000`,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'circle-stroke-opacity': {
        type: `number`,
        default: 1,
        minimum: 0,
        maximum: 1,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
    },
    paint_heatmap: {
      'heatmap-radius': {
        type: `number`,
        default: 30,
        minimum: 1,
        transition: !0,
        units: `pixels`,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'heatmap-weight': {
        type: `number`,
        default: 1,
        minimum: 0,
        transition: !1,
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'heatmap-intensity': {
        type: `number`,
        default: 1,
        minimum: 0,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'heatmap-color': {
        type: `color`,
        default: [
          `interpolate`,
          [`linear`],
          [`heatmap-density`],
          0,
          `rgba(0, 0, 255, 0)`,
          0.1,
          `royalblue`,
          0.3,
          `cyan`,
          0.5,
          `lime`,
          0.7,
          `yellow`,
          1,
          `red`,
        ],
        transition: !1,
        expression: { interpolated: !0, parameters: [`heatmap-density`] },
        'property-type': `color-ramp`,
      },
      'heatmap-opacity': {
        type: `number`,
        default: 1,
        minimum: 0,
        maximum: 1,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
    },
    paint_symbol: {
      'icon-opacity': {
        type: `number`,
        default: 1,
        minimum: 0,
        maximum: 1,
        transition: !0,
        requires: [`icon-image`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'icon-color': {
        type: `color`,
        default: `#000000`,
        transition: !0,
        requires: [`icon-image`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'icon-halo-color': {
        type: `color`,
        default: `rgba(0, 0, 0, 0)`,
        transition: !0,
        requires: [`icon-image`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'icon-halo-width': {
        type: `number`,
        default: 0,
        minimum: 0,
        transition: !0,
        units: `pixels`,
        requires: [`icon-image`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'icon-halo-blur': {
        type: `number`,
        default: 0,
        minimum: 0,
        transition: !0,
        units: `pixels`,
        requires: [`icon-image`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'icon-translate': {
        type: `array`,
        value: `number`,
        length: 2,
        default: [0, 0],
        transition: !0,
        units: `pixels`,
        requires: [`icon-image`],
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'icon-translate-anchor': {
        type: `enum`,
        values: { map: {}, viewport: {} },
        default: `map`,
        requires: [`icon-image`, `icon-translate`],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'text-opacity': {
        type: `number`,
        default: 1,
        minimum: 0,
        maximum: 1,
        transition: !0,
        requires: [`text-field`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'text-color': {
        type: `color`,
        default: `#000000`,
        transition: !0,
        overridable: !0,
        requires: [`text-field`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'text-halo-color': {
        type: `color`,
        default: `rgba(0, 0, 0, 0)`,
        transition: !0,
        requires: [`text-field`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'text-halo-width': {
        type: `number`,
        default: 0,
        minimum: 0,
        transition: !0,
        units: `pixels`,
        requires: [`text-field`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'text-halo-blur': {
        type: `number`,
        default: 0,
        minimum: 0,
        transition: !0,
        units: `pixels`,
        requires: [`text-field`],
        expression: { interpolated: !0, parameters: [`zoom`, `feature`, `feature-state`] },
        'property-type': `data-driven`,
      },
      'text-translate': {
        type: `array`,
        value: `number`,
        length: 2,
        default: [0, 0],
        transition: !0,
        units: `pixels`,
        requires: [`text-field`],
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'text-translate-anchor': {
        type: `enum`,
        values: { map: {}, viewport: {} },
        default: `map`,
        requires: [`text-field`, `text-translate`],
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
    },
    paint_raster: {
      'raster-opacity': {
        type: `number`,
        default: 1,
        minimum: 0,
        maximum: 1,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'raster-layer-blend': {
        type: `enum`,
        values: {
          normal: {},
          multiply: {},
          color: {},
          luminosity: {},
          'plus-lighter': {},
          screen: {},
          overlay: {},
          difference: {},
          exclusion: {},
          'soft-light': {},
          'hard-light': {},
          darken: {},
          lighten: {},
          'color-dodge': {},
          'color-burn': {},
          hue: {},
          saturation: {},
        },
        default: `normal`,
        'property-type': `constant`,
        transition: !1,
      },
      'raster-hue-rotate': {
        type: `number`,
        default: 0,
        period: 360,
        transition: !0,
        units: `degrees`,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'raster-brightness-min': {
        type: `number`,
        default: 0,
        minimum: 0,
        maximum: 1,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'raster-brightness-max': {
        type: `number`,
        default: 1,
        minimum: 0,
        maximum: 1,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'raster-saturation': {
        type: `number`,
        default: 0,
        minimum: -1,
        maximum: 1,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'raster-contrast': {
        type: `number`,
        default: 0,
        minimum: -1,
        maximum: 1,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      resampling: {
        type: `enum`,
        values: { linear: {}, nearest: {} },
        default: `linear`,
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'raster-resampling': {
        type: `enum`,
        values: { linear: {}, nearest: {} },
        default: `linear`,
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'raster-fade-duration': {
        type: `number`,
        default: 300,
        minimum: 0,
        transition: !1,
        units: `milliseconds`,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
    },
    paint_hillshade: {
      'hillshade-illumination-direction': {
        type: `numberArray`,
        default: 335,
        minimum: 0,
        maximum: 360,
        transition: !1,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'hillshade-illumination-altitude': {
        type: `numberArray`,
        default: 45,
        minimum: 0,
        maximum: 90,
        transition: !1,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'hillshade-illumination-anchor': {
        type: `enum`,
        values: { map: {}, viewport: {} },
        default: `viewport`,
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'hillshade-exaggeration': {
        type: `number`,
        default: 0.5,
        minimum: 0,
        maximum: 1,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'hillshade-shadow-color': {
        type: `colorArray`,
        default: `#000000`,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'hillshade-highlight-color': {
        type: `colorArray`,
        default: `#FFFFFF`,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'hillshade-accent-color': {
        type: `color`,
        default: `#000000`,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'hillshade-method': {
        type: `enum`,
        values: { standard: {}, basic: {}, combined: {}, igor: {}, multidirectional: {} },
        default: `standard`,
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      resampling: {
        type: `enum`,
        values: { linear: {}, nearest: {} },
        default: `linear`,
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
    },
    'paint_color-relief': {
      'color-relief-opacity': {
        type: `number`,
        default: 1,
        minimum: 0,
        maximum: 1,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'color-relief-color': {
        type: `color`,
        transition: !1,
        expression: { interpolated: !0, parameters: [`elevation`] },
        'property-type': `color-ramp`,
      },
      resampling: {
        type: `enum`,
        values: { linear: {}, nearest: {} },
        default: `linear`,
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
    },
    paint_background: {
      'background-color': {
        type: `color`,
        default: `#000000`,
        transition: !0,
        requires: [{ '!': `background-pattern` }],
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
      'background-pattern': {
        type: `resolvedImage`,
        transition: !0,
        expression: { interpolated: !1, parameters: [`zoom`] },
        'property-type': `cross-faded`,
      },
      'background-opacity': {
        type: `number`,
        default: 1,
        minimum: 0,
        maximum: 1,
        transition: !0,
        expression: { interpolated: !0, parameters: [`zoom`] },
        'property-type': `data-constant`,
      },
    },
    transition: {
      duration: { type: `number`, default: 300, minimum: 0, units: `milliseconds` },
      delay: { type: `number`, default: 0, minimum: 0, units: `milliseconds` },
    },
    'property-type': {
      'data-driven': { type: `property-type` },
      'cross-faded': { type: `property-type` },
      'cross-faded-data-driven': { type: `property-type` },
      'color-ramp': { type: `property-type` },
      'data-constant': { type: `property-type` },
      constant: { type: `property-type` },
    },
    promoteId: { '*': { type: `string` } },
    interpolation: { type: `array`, value: `interpolation_name`, minimum: 1 },
    interpolation_name: {
      type: `enum`,
      values: {
        linear: {
          syntax: {
            overloads: [{ parameters: [], 'output-type': `interpolation` }],
            parameters: [],
          },
        },
        exponential: {
          syntax: {
            overloads: [{ parameters: [`base`], 'output-type': `interpolation` }],
            parameters: [{ name: `base`, type: `number literal` }],
          },
        },
        'cubic-bezier': {
          syntax: {
            overloads: [{ parameters: [`x1`, `y1`, `x2`, `y2`], 'output-type': `interpolation` }],
            parameters: [
              { name: `x1`, type: `number literal` },
              { name: `y1`, type: `number literal` },
              { name: `x2`, type: `number literal` },
              { name: `y2`, type: `number literal` },
            ],
          },
        },
      },
    },
  },
  pe = [`type`, `source`, `source-layer`, `minzoom`, `maxzoom`, `filter`, `layout`];
var M = class extends Error {
    constructor(e, t) {
      (super(t), (this.message = t), (this.key = e));
    }
  },
  me = class e {
    constructor(e, t = []) {
      ((this.parent = e), (this.bindings = new Map(t)));
    }
    concat(t) {
      return new e(this, t);
    }
    get(e) {
      if (this.bindings.has(e)) return this.bindings.get(e);
      if (this.parent) return this.parent.get(e);
      throw Error(`${e} not found in scope.`);
    }
    has(e) {
      return this.bindings.has(e) ? !0 : this.parent ? this.parent.has(e) : !1;
    }
  };
const he = { kind: `null` },
  N = { kind: `number` },
  P = { kind: `string` },
  F = { kind: `boolean` },
  I = { kind: `color` },
  ge = { kind: `projectionDefinition` },
  _e = { kind: `object` },
  L = { kind: `value` },
  t = { kind: `error` },
  ye = { kind: `collator` },
  be = { kind: `formatted` },
  xe = { kind: `padding` },
  Se = { kind: `colorArray` },
  Ce = { kind: `numberArray` },
  we = { kind: `resolvedImage` },
  Te = { kind: `variableAnchorOffsetCollection` };
function Ee(e, t) {
  return { kind: `array`, itemType: e, N: t };
}
function R(e) {
  if (e.kind === `array`) {
    let t = R(e.itemType);
    return typeof e.N == `number`
      ? `array<${t}, ${e.N}>`
      : e.itemType.kind === `value`
        ? `array`
        : `array<${t}>`;
  }
  return e.kind;
}
const et = [he, N, P, F, I, ge, be, _e, Ee(L), xe, Ce, Se, we, Te];
function tt(e, t) {
  if (t.kind === `error`) return null;
  if (e.kind === `array`) {
    if (
      t.kind === `array` &&
      ((t.N === 0 && t.itemType.kind === `value`) || !tt(e.itemType, t.itemType)) &&
      (typeof e.N != `number` || e.N === t.N)
    )
      return null;
  } else if (e.kind === t.kind) return null;
  else if (e.kind === `value`) {
    for (let e of et) if (!tt(e, t)) return null;
  }
  return `Expected ${R(e)} but found ${R(t)} instead.`;
}
function nt(e, t) {
  return t.some((t) => t.kind === e.kind);
}
function rt(e, t) {
  return t.some((t) =>
    t === `null`
      ? e === null
      : t === `array`
        ? Array.isArray(e)
        : t === `object`
          ? e && !Array.isArray(e) && typeof e == `object`
          : t === typeof e,
  );
}
function it(e, t) {
  return e.kind === `array` && t.kind === `array`
    ? e.itemType.kind === t.itemType.kind && typeof e.N == `number`
    : e.kind === t.kind;
}
const at = 4 / 29,
  ot = 6 / 29,
  st = 3 * ot * ot,
  ct = Math.PI / 180,
  lt = 180 / Math.PI;
function ut(e) {
  return ((e %= 360) < 0 && (e += 360), e);
}
function dt([e, t, n, r]) {
  ((e = ft(e)), (t = ft(t)), (n = ft(n)));
  let i,
    a,
    o = pt(0.2225045 * e + 0.7168786 * t + 0.0606169 * n);
  return (
    e === t && t === n
      ? (i = a = o)
      : ((i = pt((0.4360747 * e + 0.3850649 * t + 0.1430804 * n) / 0.96422)),
        (a = pt((0.0139322 * e + 0.0971045 * t + 0.7141733 * n) / 0.82521))),
    [116 * o - 16, 500 * (i - o), 200 * (o - a), r]
  );
}
function ft(e) {
  let t = Math.abs(e);
  return t <= 0.04045 ? e / 12.92 : Math.sign(e) * ((t + 0.055) / 1.055) ** 2.4;
}
function pt(e) {
  return e > 0.008856451679035631 ? e ** (1 / 3) : e / st + at;
}
function mt([e, t, n, r]) {
  let i = (e + 16) / 116,
    a = isNaN(t) ? i : i + t / 500,
    o = isNaN(n) ? i : i - n / 200;
  return (
    (i = +gt(i)),
    (a = 0.96422 * gt(a)),
    (o = 0.82521 * gt(o)),
    [
      ht(3.1338561 * a - 1.6168667 * i - 0.4906146 * o),
      ht(-0.9787684 * a + 1.9161415 * i + 0.033454 * o),
      ht(0.0719453 * a - 0.2289914 * i + 1.4052427 * o),
      r,
    ]
  );
}
function ht(e) {
  let t = Math.abs(e);
  return t <= 0.00304 ? 12.92 * e : Math.sign(e) * (1.055 * t ** (1 / 2.4) - 0.055);
}
function gt(e) {
  return e > ot ? e * e * e : st * (e - at);
}
function z([e, t, n, r]) {
  return ((e = isNaN(e) ? 0 : e * ct), mt([n, Math.cos(e) * t, Math.sin(e) * t, r]));
}
function _t([e, t, n, r]) {
  ((e = ut(e)), (t /= 100), (n /= 100));
  function i(r) {
    let i = (r + e / 30) % 12,
      a = t * Math.min(n, 1 - n);
    return n - a * Math.max(-1, Math.min(i - 3, 9 - i, 1));
  }
  return [i(0), i(8), i(4), r];
}
const vt = [
    [506752 / 1228815, 87881 / 245763, 12673 / 70218],
    [87098 / 409605, 175762 / 245763, 12673 / 175545],
    [7918 / 409605, 87881 / 737289, 0xf46cf / 1053270],
  ],
  yt = [
    [12831 / 3959, -329 / 214, -1974 / 3959],
    [-851781 / 878810, 1648619 / 878810, 36519 / 878810],
    [705 / 12673, -2585 / 12673, 705 / 667],
  ],
  bt = [
    [0.819022437996703, 0.3619062600528904, -0.1288737815209879],
    [0.0329836539323885, 0.9292868615863434, 0.0361446663506424],
    [0.0481771893596242, 0.2642395317527308, 0.6335478284694309],
  ],
  xt = [
    [0.210454268309314, 0.7936177747023054, -0.0040720430116193],
    [1.9779985324311684, -2.42859224204858, 0.450593709617411],
    [0.0259040424655478, 0.7827717124575296, -0.8086757549230774],
  ],
  St = [
    [1, 0.3963377773761749, 0.2158037573099136],
    [1, -0.1055613458156586, -0.0638541728258133],
    [1, -0.0894841775298119, -1.2914855480194092],
  ],
  Ct = [
    [1.2268798758459243, -0.5578149944602171, 0.2813910456659647],
    [-0.0405757452148008, 1.112286803280317, -0.0717110580655164],
    [-0.0763729366746601, -0.4214933324022432, 1.5869240198367816],
  ];
function wt(e, [t, n, r]) {
  return [
    e[0][0] * t + e[0][1] * n + e[0][2] * r,
    e[1][0] * t + e[1][1] * n + e[1][2] * r,
    e[2][0] * t + e[2][1] * n + e[2][2] * r,
  ];
}
function Tt(e) {
  let t = Math.abs(e);
  return t > 0.0031308 ? Math.sign(e) * (1.055 * t ** (1 / 2.4) - 0.055) : 12.92 * e;
}
function Et([e, t, n]) {
  let [r, i, a] = wt(bt, wt(vt, [ft(e), ft(t), ft(n)]));
  return wt(xt, [Math.cbrt(r), Math.cbrt(i), Math.cbrt(a)]);
}
function en([e, t, n, r]) {
  let [i, a, o] = Et([e, t, n]);
  return [i, a, o, r];
}
function tn([e, t, n, r]) {
  let [i, a, o] = Et([e, t, n]),
    s = Math.sqrt(a * a + o * o);
  return s <= 4e-6 ? [i, 0, NaN, r] : [i, s, ut(Math.atan2(o, a) * lt), r];
}
function nn([e, t, n, r]) {
  let i = isNaN(n) ? 0 : n * ct,
    a = Math.min(t, 1e6),
    [o, s, c] = (function (e) {
      let [t, n, r] = wt(St, e),
        [i, a, o] = wt(yt, wt(Ct, [t * t * t, n * n * n, r * r * r]));
      return [Tt(i), Tt(a), Tt(o)];
    })([e, a * Math.cos(i), a * Math.sin(i)]);
  return [o, s, c, r];
}
function rn([e, t, n, r]) {
  return nn([e, Math.hypot(t, n), Math.atan2(n, t) * lt, r]);
}
const an = [
    [608311 / 1250200, 189793 / 714400, 198249 / 0xf42e0],
    [35783 / 156275, 247089 / 357200, 198249 / 2500400],
    [0, 32229 / 714400, 5220557 / 5000800],
  ],
  on = [
    [446124 / 178915, -333277 / 357830, -72051 / 178915],
    [-14852 / 17905, 63121 / 35810, 423 / 17905],
    [11844 / 330415, -50337 / 660830, 316169 / 330415],
  ];
function sn([e, t, n, r]) {
  let [i, a, o] = [e, t, n].map((e) => ft(Math.min(Math.max(e, -1e6), 1e6))),
    [s, c, l] = wt(yt, wt(an, [i, a, o])).map(Tt);
  return [s, c, l, r];
}
function cn([e, t, n, r]) {
  let [i, a, o] = wt(on, wt(vt, [ft(e), ft(t), ft(n)])).map((e) => Math.min(Math.max(Tt(e), 0), 1));
  return [i, a, o, r];
}
const ln =
  Object.hasOwn ||
  function (e, t) {
    return Object.prototype.hasOwnProperty.call(e, t);
  };
function un(e, t) {
  return ln(e, t) ? e[t] : void 0;
}
const n = `[+-]?(?:\\d+(?:\\.\\d+)?|\\.\\d+)(?:e[+-]?\\d+)?`,
  fn = RegExp(
    `^oklch\\(\\s*(none|${n}%?)\\s+(none|${n}%?)\\s+(none|${n}(?:deg|grad|rad|turn)?)\\s*(?:\\/\\s*(none|${n}%?)\\s*)?\\)$`,
  ),
  pn = RegExp(
    `^oklab\\(\\s*(none|${n}%?)\\s+(none|${n}%?)\\s+(none|${n}%?)\\s*(?:\\/\\s*(none|${n}%?)\\s*)?\\)$`,
  ),
  mn = RegExp(
    `^color\\(\\s*display-p3\\s+(none|${n}%?)\\s+(none|${n}%?)\\s+(none|${n}%?)\\s*(?:\\/\\s*(none|${n}%?)\\s*)?\\)$`,
  ),
  hn = { deg: 1, grad: 0.9, rad: 180 / Math.PI, turn: 360 };
function gn(e, t) {
  if (e === `none`) return 0;
  let [, n, r] = e.match(/^(.+?)(%|[a-z]+)?$/);
  return r === `%` ? (n / 100) * t : r ? (+n % (360 / hn[r])) * hn[r] : +n;
}
function _n(e) {
  return parseInt(e.padEnd(2, e), 16) / 255;
}
function vn(e, t) {
  return yn(t ? e / 100 : e, 0, 1);
}
function yn(e, t, n) {
  return Math.min(Math.max(t, e), n);
}
function bn(e) {
  return !e.some(Number.isNaN);
}
const xn = {
  aliceblue: [240, 248, 255],
  antiquewhite: [250, 235, 215],
  aqua: [0, 255, 255],
  aquamarine: [127, 255, 212],
  azure: [240, 255, 255],
  beige: [245, 245, 220],
  bisque: [255, 228, 196],
  black: [0, 0, 0],
  blanchedalmond: [255, 235, 205],
  blue: [0, 0, 255],
  blueviolet: [138, 43, 226],
  brown: [165, 42, 42],
  burlywood: [222, 184, 135],
  cadetblue: [95, 158, 160],
  chartreuse: [127, 255, 0],
  chocolate: [210, 105, 30],
  coral: [255, 127, 80],
  cornflowerblue: [100, 149, 237],
  cornsilk: [255, 248, 220],
  crimson: [220, 20, 60],
  cyan: [0, 255, 255],
  darkblue: [0, 0, 139],
  darkcyan: [0, 139, 139],
  darkgoldenrod: [184, 134, 11],
  darkgray: [169, 169, 169],
  darkgreen: [0, 100, 0],
  darkgrey: [169, 169, 169],
  darkkhaki: [189, 183, 107],
  darkmagenta: [139, 0, 139],
  darkolivegreen: [85, 107, 47],
  darkorange: [255, 140, 0],
  darkorchid: [153, 50, 204],
  darkred: [139, 0, 0],
  darksalmon: [233, 150, 122],
  darkseagreen: [143, 188, 143],
  darkslateblue: [72, 61, 139],
  darkslategray: [47, 79, 79],
  darkslategrey: [47, 79, 79],
  darkturquoise: [0, 206, 209],
  darkviolet: [148, 0, 211],
  deeppink: [255, 20, 147],
  deepskyblue: [0, 191, 255],
  dimgray: [105, 105, 105],
  dimgrey: [105, 105, 105],
  dodgerblue: [30, 144, 255],
  firebrick: [178, 34, 34],
  floralwhite: [255, 250, 240],
  forestgreen: [34, 139, 34],
  fuchsia: [255, 0, 255],
  gainsboro: [220, 220, 220],
  ghostwhite: [248, 248, 255],
  gold: [255, 215, 0],
  goldenrod: [218, 165, 32],
  gray: [128, 128, 128],
  green: [0, 128, 0],
  greenyellow: [173, 255, 47],
  grey: [128, 128, 128],
  honeydew: [240, 255, 240],
  hotpink: [255, 105, 180],
  indianred: [205, 92, 92],
  indigo: [75, 0, 130],
  ivory: [255, 255, 240],
  khaki: [240, 230, 140],
  lavender: [230, 230, 250],
  lavenderblush: [255, 240, 245],
  lawngreen: [124, 252, 0],
  lemonchiffon: [255, 250, 205],
  lightblue: [173, 216, 230],
  lightcoral: [240, 128, 128],
  lightcyan: [224, 255, 255],
  lightgoldenrodyellow: [250, 250, 210],
  lightgray: [211, 211, 211],
  lightgreen: [144, 238, 144],
  lightgrey: [211, 211, 211],
  lightpink: [255, 182, 193],
  lightsalmon: [255, 160, 122],
  lightseagreen: [32, 178, 170],
  lightskyblue: [135, 206, 250],
  lightslategray: [119, 136, 153],
  lightslategrey: [119, 136, 153],
  lightsteelblue: [176, 196, 222],
  lightyellow: [255, 255, 224],
  lime: [0, 255, 0],
  limegreen: [50, 205, 50],
  linen: [250, 240, 230],
  magenta: [255, 0, 255],
  maroon: [128, 0, 0],
  mediumaquamarine: [102, 205, 170],
  mediumblue: [0, 0, 205],
  mediumorchid: [186, 85, 211],
  mediumpurple: [147, 112, 219],
  mediumseagreen: [60, 179, 113],
  mediumslateblue: [123, 104, 238],
  mediumspringgreen: [0, 250, 154],
  mediumturquoise: [72, 209, 204],
  mediumvioletred: [199, 21, 133],
  midnightblue: [25, 25, 112],
  mintcream: [245, 255, 250],
  mistyrose: [255, 228, 225],
  moccasin: [255, 228, 181],
  navajowhite: [255, 222, 173],
  navy: [0, 0, 128],
  oldlace: [253, 245, 230],
  olive: [128, 128, 0],
  olivedrab: [107, 142, 35],
  orange: [255, 165, 0],
  orangered: [255, 69, 0],
  orchid: [218, 112, 214],
  palegoldenrod: [238, 232, 170],
  palegreen: [152, 251, 152],
  paleturquoise: [175, 238, 238],
  palevioletred: [219, 112, 147],
  papayawhip: [255, 239, 213],
  peachpuff: [255, 218, 185],
  peru: [205, 133, 63],
  pink: [255, 192, 203],
  plum: [221, 160, 221],
  powderblue: [176, 224, 230],
  purple: [128, 0, 128],
  rebeccapurple: [102, 51, 153],
  red: [255, 0, 0],
  rosybrown: [188, 143, 143],
  royalblue: [65, 105, 225],
  saddlebrown: [139, 69, 19],
  salmon: [250, 128, 114],
  sandybrown: [244, 164, 96],
  seagreen: [46, 139, 87],
  seashell: [255, 245, 238],
  sienna: [160, 82, 45],
  silver: [192, 192, 192],
  skyblue: [135, 206, 235],
  slateblue: [106, 90, 205],
  slategray: [112, 128, 144],
  slategrey: [112, 128, 144],
  snow: [255, 250, 250],
  springgreen: [0, 255, 127],
  steelblue: [70, 130, 180],
  tan: [210, 180, 140],
  teal: [0, 128, 128],
  thistle: [216, 191, 216],
  tomato: [255, 99, 71],
  turquoise: [64, 224, 208],
  violet: [238, 130, 238],
  wheat: [245, 222, 179],
  white: [255, 255, 255],
  whitesmoke: [245, 245, 245],
  yellow: [255, 255, 0],
  yellowgreen: [154, 205, 50],
};
function Sn(e, t, n) {
  return e + n * (t - e);
}
function Cn(e, t, n) {
  return e.map((e, r) => Sn(e, t[r], n));
}
var B = class e {
    constructor(e, t, n, r = 1, i = !0) {
      (!i &&
        (Math.min(e, t, n) < 0 || Math.max(e, t, n) > 1) &&
        (this.overwriteGetter(`unclippedRgb`, [e, t, n, r]),
        (e = Math.min(Math.max(e, 0), 1)),
        (t = Math.min(Math.max(t, 0), 1)),
        (n = Math.min(Math.max(n, 0), 1))),
        (this.r = e),
        (this.g = t),
        (this.b = n),
        (this.a = r),
        i ||
          ((this.r *= r),
          (this.g *= r),
          (this.b *= r),
          r || this.overwriteGetter(`rgb`, [e, t, n, r])));
    }
    static {
      this.black = new e(0, 0, 0, 1);
    }
    static {
      this.white = new e(1, 1, 1, 1);
    }
    static {
      this.transparent = new e(0, 0, 0, 0);
    }
    static {
      this.red = new e(1, 0, 0, 1);
    }
    static parse(t) {
      if (t instanceof e) return t;
      if (typeof t != `string`) return;
      let n = (function (e) {
        if ((e = e.toLowerCase().trim()) === `transparent`) return [0, 0, 0, 0];
        let t = un(xn, e);
        if (t) {
          let [e, n, r] = t;
          return [e / 255, n / 255, r / 255, 1];
        }
        if (e.startsWith(`#`) && /^#(?:[0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$/.test(e)) {
          let t = e.length < 6 ? 1 : 2,
            n = 1;
          return [
            _n(e.slice(n, (n += t))),
            _n(e.slice(n, (n += t))),
            _n(e.slice(n, (n += t))),
            _n(e.slice(n, n + t) || `ff`),
          ];
        }
        if (e.startsWith(`rgb`)) {
          let t = e.match(
            /^rgba?\(\s*([\de.+-]+)(%)?(?:\s+|\s*(,)\s*)([\de.+-]+)(%)?(?:\s+|\s*(,)\s*)([\de.+-]+)(%)?(?:\s*([,\/])\s*([\de.+-]+)(%)?)?\s*\)$/,
          );
          if (t) {
            let [e, n, r, i, a, o, s, c, l, u, d, f] = t,
              p = [i || ` `, s || ` `, u].join(``);
            if (p === `  ` || p === `  /` || p === `,,` || p === `,,,`) {
              let e = [r, o, l].join(``),
                t = e === `%%%` ? 100 : e === `` ? 255 : 0;
              if (t) {
                let e = [yn(+n / t, 0, 1), yn(+a / t, 0, 1), yn(+c / t, 0, 1), d ? vn(+d, f) : 1];
                if (bn(e)) return e;
              }
            }
            return;
          }
        }
        let n = e.match(
          /^hsla?\(\s*([\de.+-]+)(?:deg)?(?:\s+|\s*(,)\s*)([\de.+-]+)%(?:\s+|\s*(,)\s*)([\de.+-]+)%(?:\s*([,\/])\s*([\de.+-]+)(%)?)?\s*\)$/,
        );
        if (n) {
          let [e, t, r, i, a, o, s, c, l] = n,
            u = [r || ` `, a || ` `, s].join(``);
          if (u === `  ` || u === `  /` || u === `,,` || u === `,,,`) {
            let e = [+t, yn(+i, 0, 100), yn(+o, 0, 100), c ? vn(+c, l) : 1];
            if (bn(e)) return _t(e);
          }
        }
        let r = e.match(fn);
        if (r) {
          let [, e, t, n, i] = r,
            a = [gn(e, 1), gn(t, 0.4), gn(n, 1), i === void 0 ? 1 : gn(i, 1)];
          if (a.every(Number.isFinite))
            return nn([yn(a[0], 0, 1), Math.max(a[1], 0), a[2] % 360, yn(a[3], 0, 1)]);
        }
        let i = e.match(pn);
        if (i) {
          let [, e, t, n, r] = i,
            a = [gn(e, 1), gn(t, 0.4), gn(n, 0.4), r === void 0 ? 1 : gn(r, 1)];
          if (a.every(Number.isFinite)) return rn([yn(a[0], 0, 1), a[1], a[2], yn(a[3], 0, 1)]);
        }
        let a = e.match(mn);
        if (a) {
          let [, e, t, n, r] = a,
            i = [gn(e, 1), gn(t, 1), gn(n, 1), r === void 0 ? 1 : gn(r, 1)];
          if (i.every(Number.isFinite)) return sn([i[0], i[1], i[2], yn(i[3], 0, 1)]);
        }
      })(t);
      if (n) return new e(...n, !1);
    }
    get rgb() {
      let { r: e, g: t, b: n, a: r } = this,
        i = r || 1 / 0;
      return this.overwriteGetter(`rgb`, [e / i, t / i, n / i, r]);
    }
    get hcl() {
      return this.overwriteGetter(
        `hcl`,
        (function (e) {
          let [t, n, r, i] = dt(e),
            a = Math.sqrt(n * n + r * r);
          return [Math.round(a * 1e4) ? ut(Math.atan2(r, n) * lt) : NaN, a, t, i];
        })(this.unclippedRgb),
      );
    }
    get lab() {
      return this.overwriteGetter(`lab`, dt(this.unclippedRgb));
    }
    get oklch() {
      return this.overwriteGetter(`oklch`, tn(this.unclippedRgb));
    }
    get oklab() {
      return this.overwriteGetter(`oklab`, en(this.unclippedRgb));
    }
    get displayP3() {
      return this.overwriteGetter(`displayP3`, cn(this.unclippedRgb));
    }
    get unclippedRgb() {
      return this.rgb;
    }
    overwriteGetter(e, t) {
      return (Object.defineProperty(this, e, { value: t }), t);
    }
    toString() {
      let [e, t, n, r] = this.rgb;
      return `rgba(${[e, t, n].map((e) => Math.round(e * 255)).join(`,`)},${r})`;
    }
    static interpolate(t, n, r, i = `rgb`) {
      switch (i) {
        case `rgb`: {
          let [i, a, o, s] = Cn(t.unclippedRgb, n.unclippedRgb, r);
          return new e(i, a, o, s, !1);
        }
        case `hcl`: {
          let [i, a, o, s] = t.hcl,
            [c, l, u, d] = n.hcl,
            f,
            p;
          if (!isNaN(i) && !isNaN(c)) {
            let e = c - i;
            (c > i && e > 180 ? (e -= 360) : c < i && i - c > 180 && (e += 360), (f = i + r * e));
          } else
            isNaN(i)
              ? isNaN(c)
                ? (f = NaN)
                : ((f = c), (o === 1 || o === 0) && (p = l))
              : ((f = i), (u === 1 || u === 0) && (p = a));
          let [m, h, g, _] = z([f, p ?? Sn(a, l, r), Sn(o, u, r), Sn(s, d, r)]);
          return new e(m, h, g, _, !1);
        }
        case `lab`: {
          let [i, a, o, s] = mt(Cn(t.lab, n.lab, r));
          return new e(i, a, o, s, !1);
        }
        case `oklch`: {
          let [i, a, o, s] = t.oklch,
            [c, l, u, d] = n.oklch,
            f = isNaN(o) ? u : o,
            p = isNaN(u) ? o : u;
          p - f > 180 ? (f += 360) : p - f < -180 && (p += 360);
          let m = Sn(s, d, r),
            h = m === 0 ? 1 : m,
            [g, _, v] = nn([Sn(i * s, c * d, r) / h, Sn(a * s, l * d, r) / h, Sn(f, p, r), m]);
          return new e(g, _, v, m, !1);
        }
        case `oklab`: {
          let [i, a, o, s] = t.oklab,
            [c, l, u, d] = n.oklab,
            f = Sn(s, d, r),
            p = f === 0 ? 1 : f,
            [m, h, g] = rn([
              Sn(i * s, c * d, r) / p,
              Sn(a * s, l * d, r) / p,
              Sn(o * s, u * d, r) / p,
              f,
            ]);
          return new e(m, h, g, f, !1);
        }
      }
    }
  },
  wn = class {
    constructor(e, t, n) {
      ((this.sensitivity = e ? (t ? `variant` : `case`) : t ? `accent` : `base`),
        (this.locale = n),
        (this.collator = new Intl.Collator(this.locale ? this.locale : [], {
          sensitivity: this.sensitivity,
          usage: `search`,
        })));
    }
    compare(e, t) {
      return this.collator.compare(e, t);
    }
    resolvedLocale() {
      return new Intl.Collator(this.locale ? this.locale : []).resolvedOptions().locale;
    }
  };
const Tn = [`bottom`, `center`, `top`];
var En = class {
    constructor(e, t, n, r, i, a) {
      ((this.text = e),
        (this.image = t),
        (this.scale = n),
        (this.fontStack = r),
        (this.textColor = i),
        (this.verticalAlign = a));
    }
  },
  er = class e {
    constructor(e) {
      this.sections = e;
    }
    static fromString(t) {
      return new e([new En(t, null, null, null, null, null)]);
    }
    isEmpty() {
      return (
        this.sections.length === 0 ||
        !this.sections.some((e) => e.text.length !== 0 || (e.image && e.image.name.length !== 0))
      );
    }
    static factory(t) {
      return t instanceof e ? t : e.fromString(t);
    }
    toString() {
      return this.sections.length === 0 ? `` : this.sections.map((e) => e.text).join(``);
    }
  },
  tr = class e {
    constructor(e) {
      this.values = e.slice();
    }
    static parse(t) {
      if (t instanceof e) return t;
      if (typeof t == `number`) return new e([t, t, t, t]);
      if (Array.isArray(t) && !(t.length < 1 || t.length > 4)) {
        for (let e of t) if (typeof e != `number`) return;
        switch (t.length) {
          case 1:
            t = [t[0], t[0], t[0], t[0]];
            break;
          case 2:
            t = [t[0], t[1], t[0], t[1]];
            break;
          case 3:
            t = [t[0], t[1], t[2], t[1]];
        }
        return new e(t);
      }
    }
    toString() {
      return JSON.stringify(this.values);
    }
    static interpolate(t, n, r) {
      return new e(Cn(t.values, n.values, r));
    }
  },
  nr = class e {
    constructor(e) {
      this.values = e.slice();
    }
    static parse(t) {
      if (t instanceof e) return t;
      if (typeof t == `number`) return new e([t]);
      if (Array.isArray(t)) {
        for (let e of t) if (typeof e != `number`) return;
        return new e(t);
      }
    }
    toString() {
      return JSON.stringify(this.values);
    }
    static interpolate(t, n, r) {
      return new e(Cn(t.values, n.values, r));
    }
  },
  rr = class e {
    constructor(e) {
      this.values = e.slice();
    }
    static parse(t) {
      if (t instanceof e) return t;
      if (typeof t == `string`) {
        let n = B.parse(t);
        return n ? new e([n]) : void 0;
      }
      if (!Array.isArray(t)) return;
      let n = [];
      for (let e of t) {
        if (typeof e != `string`) return;
        let t = B.parse(e);
        if (!t) return;
        n.push(t);
      }
      return new e(n);
    }
    toString() {
      return JSON.stringify(this.values);
    }
    static interpolate(t, n, r, i = `rgb`) {
      let a = [];
      if (t.values.length != n.values.length)
        throw Error(
          `colorArray: Arrays have mismatched length (${t.values.length} vs. ${n.values.length}), cannot interpolate.`,
        );
      for (let e = 0; e < t.values.length; e++)
        a.push(B.interpolate(t.values[e], n.values[e], r, i));
      return new e(a);
    }
  },
  V = class extends Error {
    constructor(e, t) {
      (super(e), (this.name = `RuntimeError`), (this.path = t));
    }
    toJSON() {
      return this.message;
    }
  };
const ir = /* @__PURE__ */ new Set([
  `center`,
  `left`,
  `right`,
  `top`,
  `bottom`,
  `top-left`,
  `top-right`,
  `bottom-left`,
  `bottom-right`,
]);
var ar = class e {
    constructor(e) {
      this.values = e.slice();
    }
    static parse(t) {
      if (t instanceof e) return t;
      if (!(!Array.isArray(t) || t.length < 1 || t.length % 2 != 0)) {
        for (let e = 0; e < t.length; e += 2) {
          let n = t[e],
            r = t[e + 1];
          if (
            typeof n != `string` ||
            !ir.has(n) ||
            !Array.isArray(r) ||
            r.length !== 2 ||
            typeof r[0] != `number` ||
            typeof r[1] != `number`
          )
            return;
        }
        return new e(t);
      }
    }
    toString() {
      return JSON.stringify(this.values);
    }
    static interpolate(t, n, r, i) {
      let a = t.values,
        o = n.values;
      if (a.length !== o.length)
        throw new V(
          `Cannot interpolate values of different length. from: ${t.toString()}, to: ${n.toString()}`,
          i,
        );
      let s = [];
      for (let e = 0; e < a.length; e += 2) {
        if (a[e] !== o[e])
          throw new V(
            `Cannot interpolate values containing mismatched anchors. from[${e}]: ${a[e]}, to[${e}]: ${o[e]}`,
            i,
          );
        s.push(a[e]);
        let [t, n] = a[e + 1],
          [c, l] = o[e + 1];
        s.push([Sn(t, c, r), Sn(n, l, r)]);
      }
      return new e(s);
    }
  },
  or = class e {
    constructor(e) {
      ((this.name = e.name), (this.available = e.available));
    }
    toString() {
      return this.name;
    }
    static fromString(t) {
      return t ? new e({ name: t, available: !1 }) : null;
    }
  },
  sr = class e {
    constructor(e, t, n) {
      ((this.from = e), (this.to = t), (this.transition = n));
    }
    toString() {
      return this.from === this.to && this.transition === 1
        ? this.from
        : JSON.stringify([this.from, this.to, this.transition]);
    }
    static interpolate(t, n, r) {
      return new e(t, n, r);
    }
    static parse(t) {
      if (t instanceof e) return t;
      if (
        Array.isArray(t) &&
        t.length === 3 &&
        typeof t[0] == `string` &&
        typeof t[1] == `string` &&
        typeof t[2] == `number`
      )
        return new e(t[0], t[1], t[2]);
      if (
        typeof t == `object` &&
        typeof t.from == `string` &&
        typeof t.to == `string` &&
        typeof t.transition == `number`
      )
        return new e(t.from, t.to, t.transition);
      if (typeof t == `string`) return new e(t, t, 1);
    }
  };
function cr(e, t, n, r) {
  return typeof e == `number` &&
    e >= 0 &&
    e <= 255 &&
    typeof t == `number` &&
    t >= 0 &&
    t <= 255 &&
    typeof n == `number` &&
    n >= 0 &&
    n <= 255
    ? r === void 0 || (typeof r == `number` && r >= 0 && r <= 1)
      ? null
      : `Invalid rgba value [${[e, t, n, r].join(`, `)}]: 'a' must be between 0 and 1.`
    : `Invalid rgba value [${(typeof r == `number` ? [e, t, n, r] : [e, t, n]).join(`, `)}]: 'r', 'g', and 'b' must be between 0 and 255.`;
}
function lr(e) {
  if (
    e === null ||
    typeof e == `string` ||
    typeof e == `boolean` ||
    typeof e == `number` ||
    e instanceof sr ||
    e instanceof B ||
    e instanceof wn ||
    e instanceof er ||
    e instanceof tr ||
    e instanceof nr ||
    e instanceof rr ||
    e instanceof ar ||
    e instanceof or
  )
    return !0;
  if (Array.isArray(e)) {
    for (let t of e) if (!lr(t)) return !1;
    return !0;
  }
  if (typeof e == `object`) {
    for (let t in e) if (!lr(e[t])) return !1;
    return !0;
  }
  return !1;
}
function H(e) {
  if (e === null) return he;
  if (typeof e == `string`) return P;
  if (typeof e == `boolean`) return F;
  if (typeof e == `number`) return N;
  if (e instanceof B) return I;
  if (e instanceof sr) return ge;
  if (e instanceof wn) return ye;
  if (e instanceof er) return be;
  if (e instanceof tr) return xe;
  if (e instanceof nr) return Ce;
  if (e instanceof rr) return Se;
  if (e instanceof ar) return Te;
  if (e instanceof or) return we;
  if (Array.isArray(e)) {
    let t = e.length,
      n;
    for (let t of e) {
      let e = H(t);
      if (!n) n = e;
      else if (n !== e) {
        n = L;
        break;
      }
    }
    return Ee(n || L, t);
  }
  return _e;
}
function ur(e) {
  let t = typeof e;
  return e === null
    ? ``
    : t === `string` || t === `number` || t === `boolean`
      ? String(e)
      : e instanceof B ||
          e instanceof sr ||
          e instanceof er ||
          e instanceof tr ||
          e instanceof nr ||
          e instanceof rr ||
          e instanceof ar ||
          e instanceof or
        ? e.toString()
        : JSON.stringify(e);
}
var dr = class e {
  constructor(e, t) {
    ((this.type = e), (this.value = t));
  }
  static parse(t, n) {
    if (t.length !== 2)
      return n.error(
        `'literal' expression requires exactly one argument, but found ${t.length - 1} instead.`,
      );
    if (!lr(t[1])) return n.error(`invalid value of type "${typeof t[1]}"`);
    let r = t[1],
      i = H(r),
      a = n.expectedType;
    return (
      i.kind === `array` &&
        i.N === 0 &&
        a &&
        a.kind === `array` &&
        (typeof a.N != `number` || a.N === 0) &&
        (i = a),
      new e(i, r)
    );
  }
  evaluate() {
    return this.value;
  }
  eachChild() {}
  outputDefined() {
    return !0;
  }
};
const fr = { string: P, number: N, boolean: F, object: _e };
var pr = class e {
  constructor(e, t, n) {
    ((this.type = e), (this.args = t), (this.key = n));
  }
  static parse(t, n) {
    if (t.length < 2) return n.error(`Expected at least one argument.`);
    let r = 1,
      i,
      a = t[0];
    if (a === `array`) {
      let e, a;
      if (t.length > 2) {
        let i = t[1];
        if (typeof i != `string` || !(i in fr) || i === `object`)
          return n.error(
            `The item type argument of "array" must be one of string, number, boolean`,
            1,
          );
        ((e = fr[i]), r++);
      } else e = L;
      if (t.length > 3) {
        if (t[2] !== null && (typeof t[2] != `number` || t[2] < 0 || t[2] !== Math.floor(t[2])))
          return n.error(`The length argument to "array" must be a positive integer literal`, 2);
        ((a = t[2]), r++);
      }
      i = Ee(e, a);
    } else {
      if (!fr[a]) throw Error(`Types doesn't contain name = ${a}`);
      i = fr[a];
    }
    let o = [];
    for (; r < t.length; r++) {
      let e = n.parse(t[r], r, L);
      if (!e) return null;
      o.push(e);
    }
    return new e(i, o, n.key);
  }
  evaluate(e) {
    for (let t = 0; t < this.args.length; t++) {
      let n = this.args[t].evaluate(e);
      if (!tt(this.type, H(n))) return n;
      if (t === this.args.length - 1)
        throw new V(
          `Expected value to be of type ${R(this.type)}, but found ${R(H(n))} instead.`,
          this.key,
        );
    }
    throw Error();
  }
  eachChild(e) {
    this.args.forEach(e);
  }
  outputDefined() {
    return this.args.every((e) => e.outputDefined());
  }
};
const mr = { 'to-boolean': F, 'to-color': I, 'to-number': N, 'to-string': P };
var hr = class e {
  constructor(e, t, n) {
    ((this.type = e), (this.args = t), (this.key = n));
  }
  static parse(t, n) {
    if (t.length < 2) return n.error(`Expected at least one argument.`);
    let r = t[0];
    if (!mr[r]) throw Error(`Can't parse ${r} as it is not part of the known types`);
    if ((r === `to-boolean` || r === `to-string`) && t.length !== 2)
      return n.error(`Expected one argument.`);
    let i = mr[r],
      a = [];
    for (let e = 1; e < t.length; e++) {
      let r = n.parse(t[e], e, L);
      if (!r) return null;
      a.push(r);
    }
    return new e(i, a, n.key);
  }
  evaluate(e) {
    switch (this.type.kind) {
      case `boolean`:
        return !!this.args[0].evaluate(e);
      case `color`: {
        let t, n;
        for (let r of this.args) {
          if (((t = r.evaluate(e)), (n = null), t instanceof B)) return t;
          if (typeof t == `string`) {
            let n = e.parseColor(t);
            if (n) return n;
          } else if (
            Array.isArray(t) &&
            !(n =
              t.length < 3 || t.length > 4
                ? `Invalid rgba value ${JSON.stringify(t)}: expected an array containing either three or four numeric values.`
                : cr(t[0], t[1], t[2], t[3]))
          )
            return new B(t[0] / 255, t[1] / 255, t[2] / 255, t[3]);
        }
        throw new V(
          n || `Could not parse color from value '${typeof t == `string` ? t : JSON.stringify(t)}'`,
          this.key,
        );
      }
      case `padding`: {
        let t;
        for (let n of this.args) {
          t = n.evaluate(e);
          let r = tr.parse(t);
          if (r) return r;
        }
        throw new V(
          `Could not parse padding from value '${typeof t == `string` ? t : JSON.stringify(t)}'`,
          this.key,
        );
      }
      case `numberArray`: {
        let t;
        for (let n of this.args) {
          t = n.evaluate(e);
          let r = nr.parse(t);
          if (r) return r;
        }
        throw new V(
          `Could not parse numberArray from value '${typeof t == `string` ? t : JSON.stringify(t)}'`,
          this.key,
        );
      }
      case `colorArray`: {
        let t;
        for (let n of this.args) {
          t = n.evaluate(e);
          let r = rr.parse(t);
          if (r) return r;
        }
        throw new V(
          `Could not parse colorArray from value '${typeof t == `string` ? t : JSON.stringify(t)}'`,
          this.key,
        );
      }
      case `variableAnchorOffsetCollection`: {
        let t;
        for (let n of this.args) {
          t = n.evaluate(e);
          let r = ar.parse(t);
          if (r) return r;
        }
        throw new V(
          `Could not parse variableAnchorOffsetCollection from value '${typeof t == `string` ? t : JSON.stringify(t)}'`,
          this.key,
        );
      }
      case `number`: {
        let t = null;
        for (let n of this.args) {
          if ((t = n.evaluate(e)) === null) return 0;
          let r = Number(t);
          if (!isNaN(r)) return r;
        }
        throw new V(`Could not convert ${JSON.stringify(t)} to number.`, this.key);
      }
      case `formatted`:
        return er.fromString(ur(this.args[0].evaluate(e)));
      case `resolvedImage`:
        return or.fromString(ur(this.args[0].evaluate(e)));
      case `projectionDefinition`: {
        let t = this.args[0].evaluate(e);
        if (sr.parse(t)) return t;
        throw new V(
          `Could not parse projectionDefinition from value '${typeof t == `string` ? t : JSON.stringify(t)}'`,
          this.key,
        );
      }
      default:
        return ur(this.args[0].evaluate(e));
    }
  }
  eachChild(e) {
    this.args.forEach(e);
  }
  outputDefined() {
    return this.args.every((e) => e.outputDefined());
  }
};
const gr = [`Unknown`, `Point`, `LineString`, `Polygon`];
var _r = class {
    constructor() {
      ((this.globals = null),
        (this.feature = null),
        (this.featureState = null),
        (this.formattedSection = null),
        (this._parseColorCache = /* @__PURE__ */ new Map()),
        (this.availableImages = null),
        (this.canonical = null));
    }
    id() {
      return this.feature && `id` in this.feature ? this.feature.id : null;
    }
    geometryType() {
      return this.feature
        ? typeof this.feature.type == `number`
          ? gr[this.feature.type]
          : this.feature.type
        : null;
    }
    geometry() {
      return this.feature && `geometry` in this.feature ? this.feature.geometry : null;
    }
    canonicalID() {
      return this.canonical;
    }
    properties() {
      return (this.feature && this.feature.properties) || {};
    }
    parseColor(e) {
      let t = this._parseColorCache.get(e);
      return (t || ((t = B.parse(e)), this._parseColorCache.set(e, t)), t);
    }
  },
  vr = class e {
    constructor(e, t, n = [], r, i = new me(), a = []) {
      ((this.registry = e),
        (this.path = n),
        (this.key = n.map((e) => `[${e}]`).join(``)),
        (this.scope = i),
        (this.errors = a),
        (this.expectedType = r),
        (this._isConstant = t));
    }
    parse(e, t, n, r, i = {}) {
      return t == null ? this._parse(e, i) : this.concat(t, n, r)._parse(e, i);
    }
    _parse(e, t) {
      (e === null || typeof e == `string` || typeof e == `boolean` || typeof e == `number`) &&
        (e = [`literal`, e]);
      let n = this.key;
      function r(e, t, r) {
        return r === `assert` ? new pr(t, [e], n) : r === `coerce` ? new hr(t, [e], n) : e;
      }
      if (Array.isArray(e)) {
        if (e.length === 0)
          return this.error(
            `Expected an array with at least one element. If you wanted a literal array, use ["literal", []].`,
          );
        let n = e[0];
        if (typeof n != `string`)
          return (
            this.error(
              `Expression name must be a string, but found ${typeof n} instead. If you wanted a literal array, use ["literal", [...]].`,
              0,
            ),
            null
          );
        let i = un(this.registry, n);
        if (i) {
          let n = i.parse(e, this);
          if (!n) return null;
          if (this.expectedType) {
            let e = this.expectedType,
              i = n.type;
            if (
              (e.kind === `string` ||
                e.kind === `number` ||
                e.kind === `boolean` ||
                e.kind === `object` ||
                e.kind === `array`) &&
              i.kind === `value`
            )
              n = r(n, e, t.typeAnnotation || `assert`);
            else if (
              (e.kind === `projectionDefinition` &&
                [`string`, `array`, `value`].includes(i.kind)) ||
              ([`color`, `formatted`, `resolvedImage`].includes(e.kind) &&
                [`value`, `string`].includes(i.kind)) ||
              ([`padding`, `numberArray`].includes(e.kind) &&
                [`value`, `number`, `array`].includes(i.kind)) ||
              (e.kind === `colorArray` && [`value`, `string`, `array`].includes(i.kind)) ||
              (e.kind === `variableAnchorOffsetCollection` && [`value`, `array`].includes(i.kind))
            )
              n = r(n, e, t.typeAnnotation || `coerce`);
            else if (this.checkSubtype(e, i)) return null;
          }
          if (!(n instanceof dr) && n.type.kind !== `resolvedImage` && this._isConstant(n)) {
            let e = new _r();
            try {
              n = new dr(n.type, n.evaluate(e));
            } catch (e) {
              return (this.error(e.message), null);
            }
          }
          return n;
        }
        return this.error(
          `Unknown expression "${n}". If you wanted a literal array, use ["literal", [...]].`,
          0,
        );
      }
      return e === void 0
        ? this.error(`'undefined' value invalid. Use null instead.`)
        : typeof e == `object`
          ? this.error(`Bare objects invalid. Use ["literal", {...}] instead.`)
          : this.error(`Expected an array, but found ${typeof e} instead.`);
    }
    concat(t, n, r) {
      let i = typeof t == `number` ? this.path.concat(t) : this.path,
        a = r ? this.scope.concat(r) : this.scope;
      return new e(this.registry, this._isConstant, i, n || null, a, this.errors);
    }
    error(e, ...t) {
      let n = `${this.key}${t.map((e) => `[${e}]`).join(``)}`;
      this.errors.push(new M(n, e));
    }
    checkSubtype(e, t) {
      let n = tt(e, t);
      return (n && this.error(n), n);
    }
  },
  yr = class e {
    constructor(e, t) {
      ((this.type = t.type), (this.bindings = [].concat(e)), (this.result = t));
    }
    evaluate(e) {
      return this.result.evaluate(e);
    }
    eachChild(e) {
      for (let t of this.bindings) e(t[1]);
      e(this.result);
    }
    static parse(t, n) {
      if (t.length < 4)
        return n.error(`Expected at least 3 arguments, but found ${t.length - 1} instead.`);
      let r = [];
      for (let e = 1; e < t.length - 1; e += 2) {
        let i = t[e];
        if (typeof i != `string`)
          return n.error(`Expected string, but found ${typeof i} instead.`, e);
        if (/[^a-zA-Z0-9_]/.test(i))
          return n.error(`Variable names must contain only alphanumeric characters or '_'.`, e);
        let a = n.parse(t[e + 1], e + 1);
        if (!a) return null;
        r.push([i, a]);
      }
      let i = n.parse(t[t.length - 1], t.length - 1, n.expectedType, r);
      return i ? new e(r, i) : null;
    }
    outputDefined() {
      return this.result.outputDefined();
    }
  },
  br = class e {
    constructor(e, t) {
      ((this.type = t.type), (this.name = e), (this.boundExpression = t));
    }
    static parse(t, n) {
      if (t.length !== 2 || typeof t[1] != `string`)
        return n.error(`'var' expression requires exactly one string literal argument.`);
      let r = t[1];
      return n.scope.has(r)
        ? new e(r, n.scope.get(r))
        : n.error(
            `Unknown variable "${r}". Make sure "${r}" has been bound in an enclosing "let" expression before using it.`,
            1,
          );
    }
    evaluate(e) {
      return this.boundExpression.evaluate(e);
    }
    eachChild() {}
    outputDefined() {
      return !1;
    }
  },
  r = class e {
    constructor(e, t, n, r) {
      ((this.type = e), (this.index = t), (this.input = n), (this.key = r));
    }
    static parse(t, n) {
      if (t.length !== 3)
        return n.error(`Expected 2 arguments, but found ${t.length - 1} instead.`);
      let r = n.parse(t[1], 1, N),
        i = n.parse(t[2], 2, Ee(n.expectedType || L));
      if (!r || !i) return null;
      let a = i.type;
      return new e(a.itemType, r, i, n.key);
    }
    evaluate(e) {
      let t = this.index.evaluate(e),
        n = this.input.evaluate(e);
      if (t < 0) throw new V(`Array index out of bounds: ${t} < 0.`, this.key);
      if (t >= n.length)
        throw new V(`Array index out of bounds: ${t} > ${n.length - 1}.`, this.key);
      if (t !== Math.floor(t))
        throw new V(`Array index must be an integer, but found ${t} instead.`, this.key);
      return n[t];
    }
    eachChild(e) {
      (e(this.index), e(this.input));
    }
    outputDefined() {
      return !1;
    }
  },
  Sr = class e {
    constructor(e, t, n) {
      ((this.needle = e), (this.haystack = t), (this.key = n), (this.type = F));
    }
    static parse(t, n) {
      if (t.length !== 3)
        return n.error(`Expected 2 arguments, but found ${t.length - 1} instead.`);
      let r = n.parse(t[1], 1, L),
        i = n.parse(t[2], 2, L);
      return !r || !i
        ? null
        : nt(r.type, [F, P, N, he, L])
          ? new e(r, i, n.key)
          : n.error(
              `Expected first argument to be of type boolean, string, number or null, but found ${R(r.type)} instead`,
            );
    }
    evaluate(e) {
      let t = this.needle.evaluate(e),
        n = this.haystack.evaluate(e);
      if (!n) return !1;
      if (!rt(t, [`boolean`, `string`, `number`, `null`]))
        throw new V(
          `Expected first argument to be of type boolean, string, number or null, but found ${R(H(t))} instead.`,
          this.key,
        );
      if (!rt(n, [`string`, `array`]))
        throw new V(
          `Expected second argument to be of type array or string, but found ${R(H(n))} instead.`,
          this.key,
        );
      return n.indexOf(t) >= 0;
    }
    eachChild(e) {
      (e(this.needle), e(this.haystack));
    }
    outputDefined() {
      return !0;
    }
  },
  Cr = class e {
    constructor(e, t, n, r) {
      ((this.needle = e),
        (this.haystack = t),
        (this.key = n),
        (this.fromIndex = r),
        (this.type = N));
    }
    static parse(t, n) {
      if (t.length <= 2 || t.length >= 5)
        return n.error(`Expected 2 or 3 arguments, but found ${t.length - 1} instead.`);
      let r = n.parse(t[1], 1, L),
        i = n.parse(t[2], 2, L);
      if (!r || !i) return null;
      if (!nt(r.type, [F, P, N, he, L]))
        return n.error(
          `Expected first argument to be of type boolean, string, number or null, but found ${R(r.type)} instead`,
        );
      if (t.length === 4) {
        let a = n.parse(t[3], 3, N);
        return a ? new e(r, i, n.key, a) : null;
      }
      return new e(r, i, n.key);
    }
    evaluate(e) {
      let t = this.needle.evaluate(e),
        n = this.haystack.evaluate(e),
        r;
      if (!rt(t, [`boolean`, `string`, `number`, `null`]))
        throw new V(
          `Expected first argument to be of type boolean, string, number or null, but found ${R(H(t))} instead.`,
          this.key,
        );
      if ((this.fromIndex && (r = this.fromIndex.evaluate(e)), rt(n, [`string`]))) {
        let e = n.indexOf(t, r);
        return e === -1 ? -1 : [...n.slice(0, e)].length;
      }
      if (rt(n, [`array`])) return n.indexOf(t, r);
      throw new V(
        `Expected second argument to be of type array or string, but found ${R(H(n))} instead.`,
        this.key,
      );
    }
    eachChild(e) {
      (e(this.needle), e(this.haystack), this.fromIndex && e(this.fromIndex));
    }
    outputDefined() {
      return !1;
    }
  },
  wr = class e {
    constructor(e, t, n, r, i, a) {
      ((this.inputType = e),
        (this.type = t),
        (this.input = n),
        (this.cases = r),
        (this.outputs = i),
        (this.otherwise = a));
    }
    static parse(t, n) {
      if (t.length < 5)
        return n.error(`Expected at least 4 arguments, but found only ${t.length - 1}.`);
      if (t.length % 2 != 1) return n.error(`Expected an even number of arguments.`);
      let r, i;
      n.expectedType && n.expectedType.kind !== `value` && (i = n.expectedType);
      let a = {},
        o = [];
      for (let e = 2; e < t.length - 1; e += 2) {
        let s = t[e],
          c = t[e + 1];
        Array.isArray(s) || (s = [s]);
        let l = n.concat(e);
        if (s.length === 0) return l.error(`Expected at least one branch label.`);
        for (let e of s) {
          if (typeof e != `number` && typeof e != `string`)
            return l.error(`Branch labels must be numbers or strings.`);
          if (typeof e == `number` && Math.abs(e) > 2 ** 53 - 1)
            return l.error(`Branch labels must be integers no larger than ${2 ** 53 - 1}.`);
          if (typeof e == `number` && Math.floor(e) !== e)
            return l.error(`Numeric branch labels must be integer values.`);
          if (!r) r = H(e);
          else if (l.checkSubtype(r, H(e))) return null;
          if (a[String(e)] !== void 0) return l.error(`Branch labels must be unique.`);
          a[String(e)] = o.length;
        }
        let u = n.parse(c, e, i);
        if (!u) return null;
        ((i ||= u.type), o.push(u));
      }
      let s = n.parse(t[1], 1, L);
      if (!s) return null;
      let c = n.parse(t[t.length - 1], t.length - 1, i);
      return !c || (s.type.kind !== `value` && n.concat(1).checkSubtype(r, s.type))
        ? null
        : new e(r, i, s, a, o, c);
    }
    evaluate(e) {
      let t = this.input.evaluate(e);
      return ((H(t) === this.inputType && this.outputs[this.cases[t]]) || this.otherwise).evaluate(
        e,
      );
    }
    eachChild(e) {
      (e(this.input), this.outputs.forEach(e), e(this.otherwise));
    }
    outputDefined() {
      return this.outputs.every((e) => e.outputDefined()) && this.otherwise.outputDefined();
    }
  },
  Tr = class e {
    constructor(e, t, n) {
      ((this.type = e), (this.branches = t), (this.otherwise = n));
    }
    static parse(t, n) {
      if (t.length < 4)
        return n.error(`Expected at least 3 arguments, but found only ${t.length - 1}.`);
      if (t.length % 2 != 0) return n.error(`Expected an odd number of arguments.`);
      let r;
      n.expectedType && n.expectedType.kind !== `value` && (r = n.expectedType);
      let i = [];
      for (let e = 1; e < t.length - 1; e += 2) {
        let a = n.parse(t[e], e, F);
        if (!a) return null;
        let o = n.parse(t[e + 1], e + 1, r);
        if (!o) return null;
        (i.push([a, o]), (r ||= o.type));
      }
      let a = n.parse(t[t.length - 1], t.length - 1, r);
      if (!a) return null;
      if (!r) throw Error(`Can't infer output type`);
      return new e(r, i, a);
    }
    evaluate(e) {
      for (let [t, n] of this.branches) if (t.evaluate(e)) return n.evaluate(e);
      return this.otherwise.evaluate(e);
    }
    eachChild(e) {
      for (let [t, n] of this.branches) (e(t), e(n));
      e(this.otherwise);
    }
    outputDefined() {
      return this.branches.every(([e, t]) => t.outputDefined()) && this.otherwise.outputDefined();
    }
  },
  Er = class e {
    constructor(e, t, n, r, i) {
      ((this.type = e),
        (this.input = t),
        (this.beginIndex = n),
        (this.key = r),
        (this.endIndex = i));
    }
    static parse(t, n) {
      if (t.length <= 2 || t.length >= 5)
        return n.error(`Expected 2 or 3 arguments, but found ${t.length - 1} instead.`);
      let r = n.parse(t[1], 1, L),
        i = n.parse(t[2], 2, N);
      if (!r || !i) return null;
      if (!nt(r.type, [Ee(L), P, L]))
        return n.error(
          `Expected first argument to be of type array or string, but found ${R(r.type)} instead`,
        );
      if (t.length === 4) {
        let a = n.parse(t[3], 3, N);
        return a ? new e(r.type, r, i, n.key, a) : null;
      }
      return new e(r.type, r, i, n.key);
    }
    evaluate(e) {
      let t = this.input.evaluate(e),
        n = this.beginIndex.evaluate(e),
        r;
      if ((this.endIndex && (r = this.endIndex.evaluate(e)), rt(t, [`string`])))
        return [...t].slice(n, r).join(``);
      if (rt(t, [`array`])) return t.slice(n, r);
      throw new V(
        `Expected first argument to be of type array or string, but found ${R(H(t))} instead.`,
        this.key,
      );
    }
    eachChild(e) {
      (e(this.input), e(this.beginIndex), this.endIndex && e(this.endIndex));
    }
    outputDefined() {
      return !1;
    }
  };
function ei(e, t, n) {
  let r = e.length - 1,
    i = 0,
    a = r,
    o = 0,
    s,
    c;
  for (; i <= a;)
    if (((o = Math.floor((i + a) / 2)), (s = e[o]), (c = e[o + 1]), s <= t)) {
      if (o === r || t < c) return o;
      i = o + 1;
    } else if (s > t) a = o - 1;
    else throw new V(`Input is not a number.`, n);
  return 0;
}
var ti = class e {
  constructor(e, t, n, r) {
    ((this.type = e), (this.input = t), (this.key = r), (this.labels = []), (this.outputs = []));
    for (let [e, t] of n) (this.labels.push(e), this.outputs.push(t));
  }
  static parse(t, n) {
    if (t.length - 1 < 4)
      return n.error(`Expected at least 4 arguments, but found only ${t.length - 1}.`);
    if ((t.length - 1) % 2 != 0) return n.error(`Expected an even number of arguments.`);
    let r = n.parse(t[1], 1, N);
    if (!r) return null;
    let i = [],
      a = null;
    n.expectedType && n.expectedType.kind !== `value` && (a = n.expectedType);
    for (let e = 1; e < t.length; e += 2) {
      let r = e === 1 ? -1 / 0 : t[e],
        o = t[e + 1],
        s = e,
        c = e + 1;
      if (typeof r != `number`)
        return n.error(
          `Input/output pairs for "step" expressions must be defined using literal numeric values (not computed expressions) for the input values.`,
          s,
        );
      if (i.length && i[i.length - 1][0] >= r)
        return n.error(
          `Input/output pairs for "step" expressions must be arranged with input values in strictly ascending order.`,
          s,
        );
      let l = n.parse(o, c, a);
      if (!l) return null;
      ((a ||= l.type), i.push([r, l]));
    }
    return new e(a, r, i, n.key);
  }
  evaluate(e) {
    let t = this.labels,
      n = this.outputs;
    if (t.length === 1) return n[0].evaluate(e);
    let r = this.input.evaluate(e);
    if (r <= t[0]) return n[0].evaluate(e);
    let i = t.length;
    return r >= t[i - 1] ? n[i - 1].evaluate(e) : n[ei(t, r, this.key)].evaluate(e);
  }
  eachChild(e) {
    e(this.input);
    for (let t of this.outputs) e(t);
  }
  outputDefined() {
    return this.outputs.every((e) => e.outputDefined());
  }
};
function ni(e, t) {
  if (!(e instanceof t)) return !1;
  try {
    return (t.prototype.valueOf.call(e), !0);
  } catch {
    return !1;
  }
}
var ri = class e {
  constructor(e, t, n, r, i, a) {
    ((this.type = e),
      (this.operator = t),
      (this.interpolation = n),
      (this.input = r),
      (this.key = a),
      (this.labels = []),
      (this.outputs = []));
    for (let [e, t] of i) (this.labels.push(e), this.outputs.push(t));
  }
  static interpolationFactor(e, t, n, r) {
    let i = 0;
    if (e.name === `exponential`) i = ii(t, e.base, n, r);
    else if (e.name === `linear`) i = ii(t, 1, n, r);
    else if (e.name === `cubic-bezier`) {
      let a = e.controlPoints;
      i = (function (e, t, n, r) {
        let i = 3 * e,
          a = 3 * (n - e) - i,
          o = 1 - i - a,
          s = 3 * t,
          c = 3 * (r - t) - s,
          l = 1 - s - c;
        return function (e, t = 1e-6) {
          if (e <= 0) return 0;
          if (e >= 1) return 1;
          let n = e;
          for (let r = 0; r < 8; r++) {
            let r = ((o * n + a) * n + i) * n - e;
            if (Math.abs(r) < t) return ((l * n + c) * n + s) * n;
            let u = (3 * o * n + 2 * a) * n + i;
            if (Math.abs(u) < 1e-6) break;
            n -= r / u;
          }
          let r = 0,
            u = 1;
          n = e;
          for (let s = 0; s < 20; s++) {
            let s = ((o * n + a) * n + i) * n;
            if (Math.abs(s - e) < t) break;
            (e > s ? (r = n) : (u = n), (n = (r + u) * 0.5));
          }
          return ((l * n + c) * n + s) * n;
        };
      })(
        a[0],
        a[1],
        a[2],
        a[3],
      )(ii(t, 1, n, r));
    }
    return i;
  }
  static parse(t, n) {
    let [r, i, a, ...o] = t;
    if (!Array.isArray(i) || i.length === 0)
      return n.error(`Expected an interpolation type expression.`, 1);
    if (i[0] === `linear`) i = { name: `linear` };
    else if (i[0] === `exponential`) {
      let e = i[1];
      if (typeof e != `number`)
        return n.error(`Exponential interpolation requires a numeric base.`, 1, 1);
      i = { name: `exponential`, base: e };
    } else if (i[0] === `cubic-bezier`) {
      let e = i.slice(1);
      if (e.length !== 4 || e.some((e) => typeof e != `number` || e < 0 || e > 1))
        return n.error(
          `Cubic bezier interpolation requires four numeric arguments with values between 0 and 1.`,
          1,
        );
      i = { name: `cubic-bezier`, controlPoints: e };
    } else
      return n.error(
        `Unknown interpolation type ${(function (e) {
          let t = ni(e, Number) || ni(e, String) || ni(e, Boolean) ? e.valueOf() : e;
          return typeof t == `object` && t ? JSON.stringify(t) : String(t);
        })(i[0])}`,
        1,
        0,
      );
    if (t.length - 1 < 4)
      return n.error(`Expected at least 4 arguments, but found only ${t.length - 1}.`);
    if ((t.length - 1) % 2 != 0) return n.error(`Expected an even number of arguments.`);
    if (!(a = n.parse(a, 2, N))) return null;
    let s = [],
      c = null;
    (r === `interpolate-hcl` ||
      r === `interpolate-lab` ||
      r === `interpolate-oklch` ||
      r === `interpolate-oklab`) &&
    n.expectedType != Se
      ? (c = I)
      : n.expectedType && n.expectedType.kind !== `value` && (c = n.expectedType);
    for (let e = 0; e < o.length; e += 2) {
      let t = o[e],
        r = o[e + 1],
        i = e + 3,
        a = e + 4;
      if (typeof t != `number`)
        return n.error(
          `Input/output pairs for "interpolate" expressions must be defined using literal numeric values (not computed expressions) for the input values.`,
          i,
        );
      if (s.length && s[s.length - 1][0] >= t)
        return n.error(
          `Input/output pairs for "interpolate" expressions must be arranged with input values in strictly ascending order.`,
          i,
        );
      let l = n.parse(r, a, c);
      if (!l) return null;
      ((c ||= l.type), s.push([t, l]));
    }
    return !it(c, N) &&
      !it(c, ge) &&
      !it(c, I) &&
      !it(c, xe) &&
      !it(c, Ce) &&
      !it(c, Se) &&
      !it(c, Te) &&
      !it(c, Ee(N))
      ? n.error(`Type ${R(c)} is not interpolatable.`)
      : new e(c, r, i, a, s, n.key);
  }
  evaluate(t) {
    let n = this.labels,
      r = this.outputs;
    if (n.length === 1) return r[0].evaluate(t);
    let i = this.input.evaluate(t);
    if (i <= n[0]) return r[0].evaluate(t);
    let a = n.length;
    if (i >= n[a - 1]) return r[a - 1].evaluate(t);
    let o = ei(n, i, this.key),
      s = n[o],
      c = n[o + 1],
      l = e.interpolationFactor(this.interpolation, i, s, c),
      u = r[o].evaluate(t),
      d = r[o + 1].evaluate(t);
    switch (this.operator) {
      case `interpolate`:
        switch (this.type.kind) {
          case `number`:
            return Sn(u, d, l);
          case `color`:
            return B.interpolate(u, d, l);
          case `padding`:
            return tr.interpolate(u, d, l);
          case `colorArray`:
            return rr.interpolate(u, d, l);
          case `numberArray`:
            return nr.interpolate(u, d, l);
          case `variableAnchorOffsetCollection`:
            return ar.interpolate(u, d, l, this.key);
          case `array`:
            return Cn(u, d, l);
          case `projectionDefinition`:
            return sr.interpolate(u, d, l);
        }
      case `interpolate-hcl`:
        switch (this.type.kind) {
          case `color`:
            return B.interpolate(u, d, l, `hcl`);
          case `colorArray`:
            return rr.interpolate(u, d, l, `hcl`);
        }
      case `interpolate-lab`:
        switch (this.type.kind) {
          case `color`:
            return B.interpolate(u, d, l, `lab`);
          case `colorArray`:
            return rr.interpolate(u, d, l, `lab`);
        }
      case `interpolate-oklch`:
        switch (this.type.kind) {
          case `color`:
            return B.interpolate(u, d, l, `oklch`);
          case `colorArray`:
            return rr.interpolate(u, d, l, `oklch`);
        }
      case `interpolate-oklab`:
        switch (this.type.kind) {
          case `color`:
            return B.interpolate(u, d, l, `oklab`);
          case `colorArray`:
            return rr.interpolate(u, d, l, `oklab`);
        }
    }
  }
  eachChild(e) {
    e(this.input);
    for (let t of this.outputs) e(t);
  }
  outputDefined() {
    return this.outputs.every((e) => e.outputDefined());
  }
};
function ii(e, t, n, r) {
  let i = r - n,
    a = e - n;
  return i === 0 ? 0 : t === 1 ? a / i : (t ** +a - 1) / (t ** +i - 1);
}
const ai = {
  color: B.interpolate,
  number: Sn,
  padding: tr.interpolate,
  numberArray: nr.interpolate,
  colorArray: rr.interpolate,
  variableAnchorOffsetCollection: ar.interpolate,
  array: Cn,
};
var oi = class e {
  constructor(e, t) {
    ((this.type = e), (this.args = t));
  }
  static parse(t, n) {
    if (t.length < 2) return n.error(`Expected at least one argument.`);
    let r = null,
      i = n.expectedType;
    i && i.kind !== `value` && (r = i);
    let a = [];
    for (let e of t.slice(1)) {
      let t = n.parse(e, 1 + a.length, r, void 0, { typeAnnotation: `omit` });
      if (!t) return null;
      ((r ||= t.type), a.push(t));
    }
    if (!r) throw Error(`No output type`);
    return i && a.some((e) => tt(i, e.type)) ? new e(L, a) : new e(r, a);
  }
  evaluate(e) {
    let t = null,
      n = 0,
      r;
    for (let i of this.args)
      if (
        (n++,
        (t = i.evaluate(e)) &&
          t instanceof or &&
          !t.available &&
          ((r ||= t.name), (t = null), n === this.args.length && (t = r)),
        t !== null)
      )
        break;
    return t;
  }
  eachChild(e) {
    this.args.forEach(e);
  }
  outputDefined() {
    return this.args.every((e) => e.outputDefined());
  }
};
function si(e, t) {
  return e === `==` || e === `!=`
    ? t.kind === `boolean` ||
        t.kind === `string` ||
        t.kind === `number` ||
        t.kind === `null` ||
        t.kind === `value`
    : t.kind === `string` || t.kind === `number` || t.kind === `value`;
}
function ci(e, t, n, r) {
  return r.compare(t, n) === 0;
}
function li(e, t, n) {
  let r = e !== `==` && e !== `!=`;
  return class i {
    constructor(e, t, n, r) {
      ((this.lhs = e),
        (this.rhs = t),
        (this.key = n),
        (this.collator = r),
        (this.type = F),
        (this.hasUntypedArgument = e.type.kind === `value` || t.type.kind === `value`));
    }
    static parse(e, t) {
      if (e.length !== 3 && e.length !== 4) return t.error(`Expected two or three arguments.`);
      let n = e[0],
        a = t.parse(e[1], 1, L);
      if (!a) return null;
      if (!si(n, a.type))
        return t.concat(1).error(`"${n}" comparisons are not supported for type '${R(a.type)}'.`);
      let o = t.parse(e[2], 2, L);
      if (!o) return null;
      if (!si(n, o.type))
        return t.concat(2).error(`"${n}" comparisons are not supported for type '${R(o.type)}'.`);
      if (a.type.kind !== o.type.kind && a.type.kind !== `value` && o.type.kind !== `value`)
        return t.error(`Cannot compare types '${R(a.type)}' and '${R(o.type)}'.`);
      r &&
        (a.type.kind === `value` && o.type.kind !== `value`
          ? (a = new pr(o.type, [a], t.key))
          : a.type.kind !== `value` && o.type.kind === `value` && (o = new pr(a.type, [o], t.key)));
      let s = null;
      if (e.length === 4) {
        if (
          a.type.kind !== `string` &&
          o.type.kind !== `string` &&
          a.type.kind !== `value` &&
          o.type.kind !== `value`
        )
          return t.error(`Cannot use collator to compare non-string types.`);
        if (!(s = t.parse(e[3], 3, ye))) return null;
      }
      return new i(a, o, t.key, s);
    }
    evaluate(i) {
      let a = this.lhs.evaluate(i),
        o = this.rhs.evaluate(i);
      if (r && this.hasUntypedArgument) {
        let t = H(a),
          n = H(o);
        if (t.kind !== n.kind || (t.kind !== `string` && t.kind !== `number`))
          throw new V(
            `Expected arguments for "${e}" to be (string, string) or (number, number), but found (${t.kind}, ${n.kind}) instead.`,
            this.key,
          );
      }
      if (this.collator && !r && this.hasUntypedArgument) {
        let e = H(a),
          n = H(o);
        if (e.kind !== `string` || n.kind !== `string`) return t(i, a, o);
      }
      return this.collator ? n(i, a, o, this.collator.evaluate(i)) : t(i, a, o);
    }
    eachChild(e) {
      (e(this.lhs), e(this.rhs), this.collator && e(this.collator));
    }
    outputDefined() {
      return !0;
    }
  };
}
const ui = li(
    `==`,
    function (e, t, n) {
      return t === n;
    },
    ci,
  ),
  di = li(
    `!=`,
    function (e, t, n) {
      return t !== n;
    },
    function (e, t, n, r) {
      return !ci(e, t, n, r);
    },
  ),
  fi = li(
    `<`,
    function (e, t, n) {
      return t < n;
    },
    function (e, t, n, r) {
      return r.compare(t, n) < 0;
    },
  ),
  pi = li(
    `>`,
    function (e, t, n) {
      return t > n;
    },
    function (e, t, n, r) {
      return r.compare(t, n) > 0;
    },
  ),
  mi = li(
    `<=`,
    function (e, t, n) {
      return t <= n;
    },
    function (e, t, n, r) {
      return r.compare(t, n) <= 0;
    },
  ),
  hi = li(
    `>=`,
    function (e, t, n) {
      return t >= n;
    },
    function (e, t, n, r) {
      return r.compare(t, n) >= 0;
    },
  );
var gi = class e {
    constructor(e, t, n) {
      ((this.type = ye),
        (this.locale = n),
        (this.caseSensitive = e),
        (this.diacriticSensitive = t));
    }
    static parse(t, n) {
      if (t.length !== 2) return n.error(`Expected one argument.`);
      let r = t[1];
      if (typeof r != `object` || !r || Array.isArray(r))
        return n.error(`Collator options argument must be an object.`);
      let i = n.parse(r[`case-sensitive`] !== void 0 && r[`case-sensitive`], 1, F);
      if (!i) return null;
      let a = n.parse(r[`diacritic-sensitive`] !== void 0 && r[`diacritic-sensitive`], 1, F);
      if (!a) return null;
      let o = null;
      return r.locale && !(o = n.parse(r.locale, 1, P)) ? null : new e(i, a, o);
    }
    evaluate(e) {
      return new wn(
        this.caseSensitive.evaluate(e),
        this.diacriticSensitive.evaluate(e),
        this.locale ? this.locale.evaluate(e) : null,
      );
    }
    eachChild(e) {
      (e(this.caseSensitive), e(this.diacriticSensitive), this.locale && e(this.locale));
    }
    outputDefined() {
      return !1;
    }
  },
  _i = class e {
    constructor(e, t, n, r, i, a) {
      ((this.type = P),
        (this.number = e),
        (this.locale = t),
        (this.currency = n),
        (this.unit = r),
        (this.minFractionDigits = i),
        (this.maxFractionDigits = a));
    }
    static parse(t, n) {
      if (t.length !== 3) return n.error(`Expected two arguments.`);
      let r = n.parse(t[1], 1, N);
      if (!r) return null;
      let i = t[2];
      if (typeof i != `object` || !i || Array.isArray(i))
        return n.error(`NumberFormat options argument must be an object.`);
      let a = null;
      if (i.locale && !(a = n.parse(i.locale, 1, P))) return null;
      let o = null;
      if (i.currency && !(o = n.parse(i.currency, 1, P))) return null;
      let s = null;
      if (i.unit && !(s = n.parse(i.unit, 1, P))) return null;
      if (o && s)
        return n.error('NumberFormat options `currency` and `unit` are mutually exclusive');
      let c = null;
      if (i[`min-fraction-digits`] != null && !(c = n.parse(i[`min-fraction-digits`], 1, N)))
        return null;
      let l = null;
      return i[`max-fraction-digits`] != null && !(l = n.parse(i[`max-fraction-digits`], 1, N))
        ? null
        : new e(r, a, o, s, c, l);
    }
    evaluate(e) {
      return new Intl.NumberFormat(this.locale ? this.locale.evaluate(e) : [], {
        style: this.currency ? `currency` : this.unit ? `unit` : `decimal`,
        currency: this.currency ? this.currency.evaluate(e) : void 0,
        unit: this.unit ? this.unit.evaluate(e) : void 0,
        minimumFractionDigits: this.minFractionDigits ? this.minFractionDigits.evaluate(e) : void 0,
        maximumFractionDigits: this.maxFractionDigits ? this.maxFractionDigits.evaluate(e) : void 0,
      }).format(this.number.evaluate(e));
    }
    eachChild(e) {
      (e(this.number),
        this.locale && e(this.locale),
        this.currency && e(this.currency),
        this.unit && e(this.unit),
        this.minFractionDigits && e(this.minFractionDigits),
        this.maxFractionDigits && e(this.maxFractionDigits));
    }
    outputDefined() {
      return !1;
    }
  },
  vi = class e {
    constructor(e) {
      ((this.type = be), (this.sections = e));
    }
    static parse(t, n) {
      if (t.length < 2) return n.error(`Expected at least one argument.`);
      let r = t[1];
      if (!Array.isArray(r) && typeof r == `object`)
        return n.error(`First argument must be an image or text section.`);
      let i = [],
        a = !1;
      for (let e = 1; e <= t.length - 1; ++e) {
        let r = t[e];
        if (a && typeof r == `object` && r && !Array.isArray(r)) {
          a = !1;
          let e = null;
          if (r[`font-scale`] && !(e = n.parse(r[`font-scale`], 1, N))) return null;
          let t = null;
          if (r[`text-font`] && !(t = n.parse(r[`text-font`], 1, Ee(P)))) return null;
          let o = null;
          if (r[`text-color`] && !(o = n.parse(r[`text-color`], 1, I))) return null;
          let s = null;
          if (r[`vertical-align`]) {
            if (typeof r[`vertical-align`] == `string` && !Tn.includes(r[`vertical-align`]))
              return n.error(
                `'vertical-align' must be one of: 'bottom', 'center', 'top' but found '${r[`vertical-align`]}' instead.`,
              );
            if (!(s = n.parse(r[`vertical-align`], 1, P))) return null;
          }
          let c = i[i.length - 1];
          ((c.scale = e), (c.font = t), (c.textColor = o), (c.verticalAlign = s));
        } else {
          let r = n.parse(t[e], 1, L);
          if (!r) return null;
          let o = r.type.kind;
          if (o !== `string` && o !== `value` && o !== `null` && o !== `resolvedImage`)
            return n.error(`Formatted text type must be 'string', 'value', 'image' or 'null'.`);
          ((a = !0),
            i.push({ content: r, scale: null, font: null, textColor: null, verticalAlign: null }));
        }
      }
      return new e(i);
    }
    evaluate(e) {
      return new er(
        this.sections.map((t) => {
          let n = t.content.evaluate(e);
          return H(n) === we
            ? new En(``, n, null, null, null, t.verticalAlign ? t.verticalAlign.evaluate(e) : null)
            : new En(
                ur(n),
                null,
                t.scale ? t.scale.evaluate(e) : null,
                t.font ? t.font.evaluate(e).join(`,`) : null,
                t.textColor ? t.textColor.evaluate(e) : null,
                t.verticalAlign ? t.verticalAlign.evaluate(e) : null,
              );
        }),
      );
    }
    eachChild(e) {
      for (let t of this.sections)
        (e(t.content),
          t.scale && e(t.scale),
          t.font && e(t.font),
          t.textColor && e(t.textColor),
          t.verticalAlign && e(t.verticalAlign));
    }
    outputDefined() {
      return !1;
    }
  },
  yi = class e {
    constructor(e) {
      ((this.type = we), (this.input = e));
    }
    static parse(t, n) {
      if (t.length !== 2) return n.error(`Expected two arguments.`);
      let r = n.parse(t[1], 1, P);
      return r ? new e(r) : n.error(`No image name provided.`);
    }
    evaluate(e) {
      let t = this.input.evaluate(e),
        n = or.fromString(t);
      return (n && e.availableImages && (n.available = e.availableImages.indexOf(t) > -1), n);
    }
    eachChild(e) {
      e(this.input);
    }
    outputDefined() {
      return !1;
    }
  },
  bi = class e {
    constructor(e, t) {
      ((this.input = e), (this.key = t), (this.type = N));
    }
    static parse(t, n) {
      if (t.length !== 2) return n.error(`Expected 1 argument, but found ${t.length - 1} instead.`);
      let r = n.parse(t[1], 1);
      return r
        ? r.type.kind !== `array` && r.type.kind !== `string` && r.type.kind !== `value`
          ? n.error(`Expected argument of type string or array, but found ${R(r.type)} instead.`)
          : new e(r, n.key)
        : null;
    }
    evaluate(e) {
      let t = this.input.evaluate(e);
      if (typeof t == `string`) return [...t].length;
      if (Array.isArray(t)) return t.length;
      throw new V(
        `Expected value to be of type string or array, but found ${R(H(t))} instead.`,
        this.key,
      );
    }
    eachChild(e) {
      e(this.input);
    }
    outputDefined() {
      return !1;
    }
  };
const xi = {
  Point: 0,
  MultiPoint: 1,
  LineString: 1,
  MultiLineString: 2,
  Polygon: 2,
  MultiPolygon: 3,
};
function Si(e, t) {
  return Array.isArray(e)
    ? t === 0
      ? e.length >= 2 && e.every((e) => typeof e == `number`)
      : e.every((e) => Si(e, t - 1))
    : !1;
}
function Ci(e) {
  if (typeof e != `object` || !e) return !1;
  let { type: t, coordinates: n } = e;
  return typeof t == `string` && Object.keys(xi).includes(t) && Si(n, xi[t]);
}
function wi(e) {
  if (typeof e != `object` || !e) return null;
  let { type: t, geometry: n, features: r } = e,
    i;
  if (t === `FeatureCollection`) {
    if (!Array.isArray(r)) return null;
    i = [];
    for (let e of r) {
      if (typeof e != `object` || !e) return null;
      e.geometry !== null && i.push(e.geometry);
    }
  } else if (t === `Feature`) i = [n];
  else return Ci(e) ? [e] : null;
  let a = [];
  for (let e of i)
    if (Ci(e)) a.push(e);
    else if (e?.type !== `GeometryCollection`) return null;
  return a;
}
const Ti = 8192;
function Ei(e, t) {
  let n = (function (e) {
      return (180 + e) / 360;
    })(e[0]),
    r = (function (e) {
      return (180 - (180 / Math.PI) * Math.log(Math.tan(Math.PI / 4 + (e * Math.PI) / 360))) / 360;
    })(e[1]),
    i = 2 ** t.z;
  return [Math.round(n * i * Ti), Math.round(r * i * Ti)];
}
function ea(e, t) {
  let n = 2 ** t.z,
    r = (e[0] / Ti + t.x) / n,
    i = (e[1] / Ti + t.y) / n;
  return [
    r * 360 - 180,
    (function (e) {
      return (360 / Math.PI) * Math.atan(Math.exp(((180 - e * 360) * Math.PI) / 180)) - 90;
    })(i),
  ];
}
function ta(e, t) {
  ((e[0] = Math.min(e[0], t[0])),
    (e[1] = Math.min(e[1], t[1])),
    (e[2] = Math.max(e[2], t[0])),
    (e[3] = Math.max(e[3], t[1])));
}
function na(e, t) {
  return !(e[0] <= t[0] || e[2] >= t[2] || e[1] <= t[1] || e[3] >= t[3]);
}
function ra(e, t, n) {
  return (
    t[1] > e[1] != n[1] > e[1] && e[0] < ((n[0] - t[0]) * (e[1] - t[1])) / (n[1] - t[1]) + t[0]
  );
}
function ia(e, t, n) {
  let r = e[0] - t[0],
    i = e[1] - t[1],
    a = e[0] - n[0],
    o = e[1] - n[1];
  return r * o - a * i === 0 && r * a <= 0 && i * o <= 0;
}
function aa(e, t, n, r) {
  let i = [t[0] - e[0], t[1] - e[1]];
  return (
    (function (e, t) {
      return e[0] * t[1] - e[1] * t[0];
    })([r[0] - n[0], r[1] - n[1]], i) !== 0 && !!(da(e, t, n, r) && da(n, r, e, t))
  );
}
function oa(e, t, n) {
  for (let r of n) for (let n = 0; n < r.length - 1; ++n) if (aa(e, t, r[n], r[n + 1])) return !0;
  return !1;
}
function sa(e, t, n = !1) {
  let r = !1;
  for (let i of t)
    for (let t = 0; t < i.length - 1; t++) {
      if (ia(e, i[t], i[t + 1])) return n;
      ra(e, i[t], i[t + 1]) && (r = !r);
    }
  return r;
}
function ca(e, t) {
  for (let n of t) if (sa(e, n)) return !0;
  return !1;
}
function la(e, t) {
  for (let n of e) if (!sa(n, t)) return !1;
  for (let n = 0; n < e.length - 1; ++n) if (oa(e[n], e[n + 1], t)) return !1;
  return !0;
}
function ua(e, t) {
  for (let n of t) if (la(e, n)) return !0;
  return !1;
}
function da(e, t, n, r) {
  let i = e[0] - n[0],
    a = e[1] - n[1],
    o = t[0] - n[0],
    s = t[1] - n[1],
    c = r[0] - n[0],
    l = r[1] - n[1],
    u = i * l - c * a,
    d = o * l - c * s;
  return (u > 0 && d < 0) || (u < 0 && d > 0);
}
function fa(e, t, n) {
  let r = [];
  for (let i = 0; i < e.length; i++) {
    let a = [];
    for (let r = 0; r < e[i].length; r++) {
      let o = Ei(e[i][r], n);
      (ta(t, o), a.push(o));
    }
    r.push(a);
  }
  return r;
}
function pa(e, t, n) {
  let r = [];
  for (let i = 0; i < e.length; i++) {
    let a = fa(e[i], t, n);
    r.push(a);
  }
  return r;
}
function ma(e, t, n, r) {
  if (e[0] < n[0] || e[0] > n[2]) {
    let t = r * 0.5,
      i = e[0] - n[0] > t ? -r : n[0] - e[0] > t ? r : 0;
    (i === 0 && (i = e[0] - n[2] > t ? -r : n[2] - e[0] > t ? r : 0), (e[0] += i));
  }
  ta(t, e);
}
function ha(e, t, n, r) {
  let i = 2 ** r.z * Ti,
    a = [r.x * Ti, r.y * Ti],
    o = [];
  for (let r of e)
    for (let e of r) {
      let r = [e.x + a[0], e.y + a[1]];
      (ma(r, t, n, i), o.push(r));
    }
  return o;
}
function ga(e, t, n, r) {
  let i = 2 ** r.z * Ti,
    a = [r.x * Ti, r.y * Ti],
    o = [];
  for (let n of e) {
    let e = [];
    for (let r of n) {
      let n = [r.x + a[0], r.y + a[1]];
      (ta(t, n), e.push(n));
    }
    o.push(e);
  }
  if (t[2] - t[0] <= i / 2) {
    {
      let e = t;
      ((e[0] = e[1] = 1 / 0), (e[2] = e[3] = -1 / 0));
    }
    for (let e of o) for (let r of e) ma(r, t, n, i);
  }
  return o;
}
var _a = class e {
    constructor(e, t) {
      ((this.type = F), (this.geojson = e), (this.geometries = t));
    }
    static parse(t, n) {
      if (t.length !== 2)
        return n.error(
          `'within' expression requires exactly one argument, but found ${t.length - 1} instead.`,
        );
      let r = lr(t[1]) ? wi(t[1]) : null;
      if (r) {
        let n = t[1];
        if (n.type === `FeatureCollection`) {
          let t = [];
          for (let { type: e, coordinates: n } of r)
            (e === `Polygon` && t.push(n), e === `MultiPolygon` && t.push(...n));
          if (t.length) return new e(n, { type: `MultiPolygon`, coordinates: t });
        } else {
          let t = r[0];
          if (t?.type === `Polygon` || t?.type === `MultiPolygon`) return new e(n, t);
        }
      }
      return n.error(
        `'within' expression requires valid geojson object that contains polygon geometry type.`,
      );
    }
    evaluate(e) {
      if (e.geometry() != null && e.canonicalID() != null) {
        if (e.geometryType() === `Point`)
          return (function (e, t) {
            let n = [1 / 0, 1 / 0, -1 / 0, -1 / 0],
              r = [1 / 0, 1 / 0, -1 / 0, -1 / 0],
              i = e.canonicalID();
            if (t.type === `Polygon`) {
              let a = fa(t.coordinates, r, i),
                o = ha(e.geometry(), n, r, i);
              if (!na(n, r)) return !1;
              for (let e of o) if (!sa(e, a)) return !1;
            }
            if (t.type === `MultiPolygon`) {
              let a = pa(t.coordinates, r, i),
                o = ha(e.geometry(), n, r, i);
              if (!na(n, r)) return !1;
              for (let e of o) if (!ca(e, a)) return !1;
            }
            return !0;
          })(e, this.geometries);
        if (e.geometryType() === `LineString`)
          return (function (e, t) {
            let n = [1 / 0, 1 / 0, -1 / 0, -1 / 0],
              r = [1 / 0, 1 / 0, -1 / 0, -1 / 0],
              i = e.canonicalID();
            if (t.type === `Polygon`) {
              let a = fa(t.coordinates, r, i),
                o = ga(e.geometry(), n, r, i);
              if (!na(n, r)) return !1;
              for (let e of o) if (!la(e, a)) return !1;
            }
            if (t.type === `MultiPolygon`) {
              let a = pa(t.coordinates, r, i),
                o = ga(e.geometry(), n, r, i);
              if (!na(n, r)) return !1;
              for (let e of o) if (!ua(e, a)) return !1;
            }
            return !0;
          })(e, this.geometries);
      }
      return !1;
    }
    eachChild() {}
    outputDefined() {
      return !0;
    }
  },
  va = class {
    constructor(e = [], t = (e, t) => (e < t ? -1 : +(e > t))) {
      if (((this.data = e), (this.length = this.data.length), (this.compare = t), this.length > 0))
        for (let e = (this.length >> 1) - 1; e >= 0; e--) this._down(e);
    }
    push(e) {
      (this.data.push(e), this._up(this.length++));
    }
    pop() {
      if (this.length === 0) return;
      let e = this.data[0],
        t = this.data.pop();
      return (--this.length > 0 && ((this.data[0] = t), this._down(0)), e);
    }
    peek() {
      return this.data[0];
    }
    _up(e) {
      let { data: t, compare: n } = this,
        r = t[e];
      for (; e > 0;) {
        let i = (e - 1) >> 1,
          a = t[i];
        if (n(r, a) >= 0) break;
        ((t[e] = a), (e = i));
      }
      t[e] = r;
    }
    _down(e) {
      let { data: t, compare: n } = this,
        r = this.length >> 1,
        i = t[e];
      for (; e < r;) {
        let r = (e << 1) + 1,
          a = r + 1;
        if ((a < this.length && n(t[a], t[r]) < 0 && (r = a), n(t[r], i) >= 0)) break;
        ((t[e] = t[r]), (e = r));
      }
      t[e] = i;
    }
  };
function ya(e, t, n = 0, r = e.length - 1, i = xa) {
  for (; r > n;) {
    if (r - n > 600) {
      let a = r - n + 1,
        o = t - n + 1,
        s = Math.log(a),
        c = 0.5 * Math.exp((2 * s) / 3),
        l = 0.5 * Math.sqrt((s * c * (a - c)) / a) * (o - a / 2 < 0 ? -1 : 1);
      ya(
        e,
        t,
        Math.max(n, Math.floor(t - (o * c) / a + l)),
        Math.min(r, Math.floor(t + ((a - o) * c) / a + l)),
        i,
      );
    }
    let a = e[t],
      o = n,
      s = r;
    for (ba(e, n, t), i(e[r], a) > 0 && ba(e, n, r); o < s;) {
      for (ba(e, o, s), o++, s--; i(e[o], a) < 0;) o++;
      for (; i(e[s], a) > 0;) s--;
    }
    (i(e[n], a) === 0 ? ba(e, n, s) : (s++, ba(e, s, r)),
      s <= t && (n = s + 1),
      t <= s && (r = s - 1));
  }
}
function ba(e, t, n) {
  let r = e[t];
  ((e[t] = e[n]), (e[n] = r));
}
function xa(e, t) {
  return e < t ? -1 : +(e > t);
}
function Sa(e, t) {
  if (e.length <= 1) return [e];
  let n = [],
    r,
    i;
  for (let t of e) {
    let e = wa(t);
    e !== 0 &&
      ((t.area = Math.abs(e)),
      i === void 0 && (i = e < 0),
      i === e < 0 ? (r && n.push(r), (r = [t])) : r.push(t));
  }
  if ((r && n.push(r), t > 1))
    for (let e = 0; e < n.length; e++)
      n[e].length <= t || (ya(n[e], t, 1, n[e].length - 1, Ca), (n[e] = n[e].slice(0, t)));
  return n;
}
function Ca(e, t) {
  return t.area - e.area;
}
function wa(e) {
  let t = 0;
  for (let n = 0, r = e.length, i = r - 1, a, o; n < r; i = n++)
    ((a = e[n]), (o = e[i]), (t += (o.x - a.x) * (a.y + o.y)));
  return t;
}
const Ta = Math.PI / 180;
var Ea = class {
  constructor(e) {
    let t = Ta * 6378.137 * 1e3,
      n = Math.cos(e * Ta),
      r = 1 / (1 - 0.0066943799901413165 * (1 - n * n)),
      i = Math.sqrt(r);
    ((this.kx = t * i * n), (this.ky = t * i * r * 0.9933056200098587));
  }
  distance(e, t) {
    let n = this.wrap(e[0] - t[0]) * this.kx,
      r = (e[1] - t[1]) * this.ky;
    return Math.sqrt(n * n + r * r);
  }
  pointOnLine(e, t) {
    let n = 1 / 0,
      r,
      i,
      a,
      o;
    for (let s = 0; s < e.length - 1; s++) {
      let c = e[s][0],
        l = e[s][1],
        u = this.wrap(e[s + 1][0] - c) * this.kx,
        d = (e[s + 1][1] - l) * this.ky,
        f = 0;
      ((u !== 0 || d !== 0) &&
        ((f = (this.wrap(t[0] - c) * this.kx * u + (t[1] - l) * this.ky * d) / (u * u + d * d)) > 1
          ? ((c = e[s + 1][0]), (l = e[s + 1][1]))
          : f > 0 && ((c += (u / this.kx) * f), (l += (d / this.ky) * f))),
        (u = this.wrap(t[0] - c) * this.kx),
        (d = (t[1] - l) * this.ky));
      let p = u * u + d * d;
      p < n && ((n = p), (r = c), (i = l), (a = s), (o = f));
    }
    return { point: [r, i], index: a, t: Math.max(0, Math.min(1, o)) };
  }
  wrap(e) {
    for (; e < -180;) e += 360;
    for (; e > 180;) e -= 360;
    return e;
  }
};
function eo(e, t) {
  return t[0] - e[0];
}
function to(e) {
  return e[1] - e[0] + 1;
}
function no(e, t) {
  return e[1] >= e[0] && e[1] < t;
}
function ro(e, t) {
  if (e[0] > e[1]) return [null, null];
  let n = to(e);
  if (t) {
    if (n === 2) return [e, null];
    let t = Math.floor(n / 2);
    return [
      [e[0], e[0] + t],
      [e[0] + t, e[1]],
    ];
  }
  if (n === 1) return [e, null];
  let r = Math.floor(n / 2) - 1;
  return [
    [e[0], e[0] + r],
    [e[0] + r + 1, e[1]],
  ];
}
function io(e, t) {
  if (!no(t, e.length)) return [1 / 0, 1 / 0, -1 / 0, -1 / 0];
  let n = [1 / 0, 1 / 0, -1 / 0, -1 / 0];
  for (let r = t[0]; r <= t[1]; ++r) ta(n, e[r]);
  return n;
}
function ao(e) {
  let t = [1 / 0, 1 / 0, -1 / 0, -1 / 0];
  for (let n of e) for (let e of n) ta(t, e);
  return t;
}
function oo(e) {
  return e[0] !== -1 / 0 && e[1] !== -1 / 0 && e[2] !== 1 / 0 && e[3] !== 1 / 0;
}
function so(e, t, n) {
  if (!oo(e) || !oo(t)) return NaN;
  let r = 0,
    i = 0;
  return (
    e[2] < t[0] && (r = t[0] - e[2]),
    e[0] > t[2] && (r = e[0] - t[2]),
    e[1] > t[3] && (i = e[1] - t[3]),
    e[3] < t[1] && (i = t[1] - e[3]),
    n.distance([0, 0], [r, i])
  );
}
function co(e, t, n) {
  let r = n.pointOnLine(t, e);
  return n.distance(e, r.point);
}
function lo(e, t, n, r, i) {
  let a = Math.min(co(e, [n, r], i), co(t, [n, r], i)),
    o = Math.min(co(n, [e, t], i), co(r, [e, t], i));
  return Math.min(a, o);
}
function uo(e, t, n, r, i) {
  if (!(no(t, e.length) && no(r, n.length))) return 1 / 0;
  let a = 1 / 0;
  for (let o = t[0]; o < t[1]; ++o) {
    let t = e[o],
      s = e[o + 1];
    for (let e = r[0]; e < r[1]; ++e) {
      let r = n[e],
        o = n[e + 1];
      if (aa(t, s, r, o)) return 0;
      a = Math.min(a, lo(t, s, r, o, i));
    }
  }
  return a;
}
function fo(e, t, n, r, i) {
  if (!(no(t, e.length) && no(r, n.length))) return NaN;
  let a = 1 / 0;
  for (let o = t[0]; o <= t[1]; ++o)
    for (let t = r[0]; t <= r[1]; ++t)
      if ((a = Math.min(a, i.distance(e[o], n[t]))) === 0) return a;
  return a;
}
function po(e, t, n) {
  if (sa(e, t, !0)) return 0;
  let r = 1 / 0;
  for (let i of t) {
    let t = i[0],
      a = i[i.length - 1];
    if (t !== a && (r = Math.min(r, co(e, [a, t], n))) === 0) return r;
    let o = n.pointOnLine(i, e);
    if ((r = Math.min(r, n.distance(e, o.point))) === 0) return r;
  }
  return r;
}
function mo(e, t, n, r) {
  if (!no(t, e.length)) return NaN;
  for (let r = t[0]; r <= t[1]; ++r) if (sa(e[r], n, !0)) return 0;
  let i = 1 / 0;
  for (let a = t[0]; a < t[1]; ++a) {
    let t = e[a],
      o = e[a + 1];
    for (let e of n)
      for (let n = 0, a = e.length, s = a - 1; n < a; s = n++) {
        let a = e[s],
          c = e[n];
        if (aa(t, o, a, c)) return 0;
        i = Math.min(i, lo(t, o, a, c, r));
      }
  }
  return i;
}
function ho(e, t) {
  for (let n of e) for (let e of n) if (sa(e, t, !0)) return !0;
  return !1;
}
function go(e, t, n, r = 1 / 0) {
  let i = ao(e),
    a = ao(t);
  if (r !== 1 / 0 && so(i, a, n) >= r) return r;
  if (na(i, a)) {
    if (ho(e, t)) return 0;
  } else if (ho(t, e)) return 0;
  let o = 1 / 0;
  for (let r of e)
    for (let e = 0, i = r.length, a = i - 1; e < i; a = e++) {
      let i = r[a],
        s = r[e];
      for (let e of t)
        for (let t = 0, r = e.length, a = r - 1; t < r; a = t++) {
          let r = e[a],
            c = e[t];
          if (aa(i, s, r, c)) return 0;
          o = Math.min(o, lo(i, s, r, c, n));
        }
    }
  return o;
}
function _o(e, t, n, r, i, a) {
  if (!a) return;
  let o = so(io(r, a), i, n);
  o < t && e.push([o, a, [0, 0]]);
}
function vo(e, t, n, r, i, a, o) {
  if (!a || !o) return;
  let s = so(io(r, a), io(i, o), n);
  s < t && e.push([s, a, o]);
}
function yo(e, t, n, r, i = 1 / 0) {
  let a = Math.min(r.distance(e[0], n[0][0]), i);
  if (a === 0) return a;
  let o = new va([[0, [0, e.length - 1], [0, 0]]], eo),
    s = ao(n);
  for (; o.length > 0;) {
    let i = o.pop();
    if (i[0] >= a) continue;
    let c = i[1],
      l = t ? 50 : 100;
    if (to(c) <= l) {
      if (!no(c, e.length)) return NaN;
      if (t) {
        let t = mo(e, c, n, r);
        if (isNaN(t) || t === 0) return t;
        a = Math.min(a, t);
      } else
        for (let t = c[0]; t <= c[1]; ++t) {
          let i = po(e[t], n, r);
          if ((a = Math.min(a, i)) === 0) return 0;
        }
    } else {
      let n = ro(c, t);
      (_o(o, a, r, e, s, n[0]), _o(o, a, r, e, s, n[1]));
    }
  }
  return a;
}
function bo(e, t, n, r, i, a = 1 / 0) {
  let o = Math.min(a, i.distance(e[0], n[0]));
  if (o === 0) return o;
  let s = new va([[0, [0, e.length - 1], [0, n.length - 1]]], eo);
  for (; s.length > 0;) {
    let a = s.pop();
    if (a[0] >= o) continue;
    let c = a[1],
      l = a[2],
      u = t ? 50 : 100,
      d = r ? 50 : 100;
    if (to(c) <= u && to(l) <= d) {
      if (!no(c, e.length) && no(l, n.length)) return NaN;
      let a;
      if (t && r) ((a = uo(e, c, n, l, i)), (o = Math.min(o, a)));
      else if (t && !r) {
        let t = e.slice(c[0], c[1] + 1);
        for (let e = l[0]; e <= l[1]; ++e)
          if (((a = co(n[e], t, i)), (o = Math.min(o, a)) === 0)) return o;
      } else if (!t && r) {
        let t = n.slice(l[0], l[1] + 1);
        for (let n = c[0]; n <= c[1]; ++n)
          if (((a = co(e[n], t, i)), (o = Math.min(o, a)) === 0)) return o;
      } else ((a = fo(e, c, n, l, i)), (o = Math.min(o, a)));
    } else {
      let a = ro(c, t),
        u = ro(l, r);
      (vo(s, o, i, e, n, a[0], u[0]),
        vo(s, o, i, e, n, a[0], u[1]),
        vo(s, o, i, e, n, a[1], u[0]),
        vo(s, o, i, e, n, a[1], u[1]));
    }
  }
  return o;
}
var xo = class e {
    constructor(e, t) {
      ((this.type = N), (this.geojson = e), (this.geometries = t));
    }
    static parse(t, n) {
      if (t.length !== 2)
        return n.error(
          `'distance' expression requires exactly one argument, but found ${t.length - 1} instead.`,
        );
      let r = lr(t[1]) ? wi(t[1]) : null;
      return r
        ? new e(
            t[1],
            r.flatMap((e) =>
              e.type === `MultiPolygon`
                ? e.coordinates.map((e) => ({ type: `Polygon`, coordinates: e }))
                : e.type === `MultiLineString`
                  ? e.coordinates.map((e) => ({ type: `LineString`, coordinates: e }))
                  : e.type === `MultiPoint`
                    ? e.coordinates.map((e) => ({ type: `Point`, coordinates: e }))
                    : [e],
            ),
          )
        : n.error(
            `'distance' expression requires valid geojson object that contains polygon geometry type.`,
          );
    }
    evaluate(e) {
      if (e.geometry() != null && e.canonicalID() != null) {
        if (e.geometryType() === `Point`)
          return (function (e, t) {
            let n = e.geometry(),
              r = n.flat().map((t) => ea([t.x, t.y], e.canonical));
            if (n.length === 0) return NaN;
            let i = new Ea(r[0][1]),
              a = 1 / 0;
            for (let e of t) {
              switch (e.type) {
                case `Point`:
                  a = Math.min(a, bo(r, !1, [e.coordinates], !1, i, a));
                  break;
                case `LineString`:
                  a = Math.min(a, bo(r, !1, e.coordinates, !0, i, a));
                  break;
                case `Polygon`:
                  a = Math.min(a, yo(r, !1, e.coordinates, i, a));
              }
              if (a === 0) return a;
            }
            return a;
          })(e, this.geometries);
        if (e.geometryType() === `LineString`)
          return (function (e, t) {
            let n = e.geometry(),
              r = n.flat().map((t) => ea([t.x, t.y], e.canonical));
            if (n.length === 0) return NaN;
            let i = new Ea(r[0][1]),
              a = 1 / 0;
            for (let e of t) {
              switch (e.type) {
                case `Point`:
                  a = Math.min(a, bo(r, !0, [e.coordinates], !1, i, a));
                  break;
                case `LineString`:
                  a = Math.min(a, bo(r, !0, e.coordinates, !0, i, a));
                  break;
                case `Polygon`:
                  a = Math.min(a, yo(r, !0, e.coordinates, i, a));
              }
              if (a === 0) return a;
            }
            return a;
          })(e, this.geometries);
        if (e.geometryType() === `Polygon`)
          return (function (e, t) {
            let n = e.geometry();
            if (n.length === 0 || n[0].length === 0) return NaN;
            let r = Sa(n, 0).map((t) => t.map((t) => t.map((t) => ea([t.x, t.y], e.canonical)))),
              i = new Ea(r[0][0][0][1]),
              a = 1 / 0;
            for (let e of t)
              for (let t of r) {
                switch (e.type) {
                  case `Point`:
                    a = Math.min(a, yo([e.coordinates], !1, t, i, a));
                    break;
                  case `LineString`:
                    a = Math.min(a, yo(e.coordinates, !0, t, i, a));
                    break;
                  case `Polygon`:
                    a = Math.min(a, go(t, e.coordinates, i, a));
                }
                if (a === 0) return a;
              }
            return a;
          })(e, this.geometries);
      }
      return NaN;
    }
    eachChild() {}
    outputDefined() {
      return !0;
    }
  },
  So = class e {
    constructor(e) {
      let t = null;
      for (let n of e)
        if (!t) t = n.type;
        else if (t !== n.type) {
          t = L;
          break;
        }
      ((this.type = Ee(t ?? L, e.length)), (this.arr = e));
    }
    static parse(t, n) {
      if (t.length !== 2)
        return n.error(
          `'semiliteral' expression requires exactly one argument, but found ${t.length - 1} instead.`,
        );
      if (!lr(t[1])) return n.error(`invalid value of type "${typeof t[1]}"`);
      let r = t[1],
        i = H(r);
      if (i.kind === `array`) {
        let t = n.concat(1),
          i = [];
        for (let e = 0; e < r.length; e++) {
          let n = t.parse(r[e], e, L);
          if (!n) return null;
          i.push(n);
        }
        return new e(i);
      }
      return new dr(i, r);
    }
    evaluate(e) {
      return this.arr.map((t) => t.evaluate(e));
    }
    eachChild(e) {
      this.arr.forEach(e);
    }
    outputDefined() {
      return this.arr.every((e) => e.outputDefined());
    }
  },
  Co = class e {
    constructor(e) {
      ((this.key = e), (this.type = L));
    }
    static parse(t, n) {
      if (t.length !== 2) return n.error(`Expected 1 argument, but found ${t.length - 1} instead.`);
      let r = t[1];
      return r == null
        ? n.error(`Global state property must be defined.`)
        : typeof r == `string`
          ? new e(r)
          : n.error(`Global state property must be string, but found ${typeof t[1]} instead.`);
    }
    evaluate(e) {
      let t = e.globals?.globalState;
      return !t || Object.keys(t).length === 0 ? null : (un(t, this.key) ?? null);
    }
    eachChild() {}
    outputDefined() {
      return !1;
    }
  };
const wo = {
    '==': ui,
    '!=': di,
    '>': pi,
    '<': fi,
    '>=': hi,
    '<=': mi,
    array: pr,
    at: r,
    boolean: pr,
    case: Tr,
    coalesce: oi,
    collator: gi,
    format: vi,
    image: yi,
    in: Sr,
    'index-of': Cr,
    interpolate: ri,
    'interpolate-hcl': ri,
    'interpolate-lab': ri,
    'interpolate-oklch': ri,
    'interpolate-oklab': ri,
    length: bi,
    let: yr,
    literal: dr,
    match: wr,
    number: pr,
    'number-format': _i,
    object: pr,
    semiliteral: So,
    slice: Er,
    step: ti,
    string: pr,
    'to-boolean': hr,
    'to-color': hr,
    'to-number': hr,
    'to-string': hr,
    var: br,
    within: _a,
    distance: xo,
    'global-state': Co,
  },
  To = [`pitch`, `bearing`, `distance-from-camera`];
var Eo = class e {
  constructor(e, t, n, r, i) {
    ((this.name = e), (this.type = t), (this._evaluate = n), (this.args = r), (this.key = i));
  }
  evaluate(e) {
    return this._evaluate(e, this.args, this.key);
  }
  eachChild(e) {
    this.args.forEach(e);
  }
  outputDefined() {
    return !1;
  }
  static parse(t, n) {
    let r = t[0],
      i = e.definitions[r];
    if (!i)
      return n.error(
        `Unknown expression "${r}". If you wanted a literal array, use ["literal", [...]].`,
        0,
      );
    let a = Array.isArray(i) ? i[0] : i.type,
      o = Array.isArray(i) ? [[i[1], i[2]]] : i.overloads,
      s = o.filter(([e]) => !Array.isArray(e) || e.length === t.length - 1),
      c = null;
    for (let [i, o] of s) {
      c = new vr(n.registry, is, n.path, null, n.scope);
      let s = [],
        l = !1;
      for (let e = 1; e < t.length; e++) {
        let n = t[e],
          r = Array.isArray(i) ? i[e - 1] : i.type,
          a = c.parse(n, 1 + s.length, r);
        if (!a) {
          l = !0;
          break;
        }
        s.push(a);
      }
      if (!l) {
        if (Array.isArray(i) && i.length !== s.length)
          c.error(`Expected ${i.length} arguments, but found ${s.length} instead.`);
        else {
          for (let e = 0; e < s.length; e++) {
            let t = Array.isArray(i) ? i[e] : i.type,
              n = s[e];
            c.concat(e + 1).checkSubtype(t, n.type);
          }
          if (c.errors.length === 0) return new e(r, a, o, s, n.key);
        }
      }
    }
    if (s.length === 1) n.errors.push(...c.errors);
    else {
      let e = (s.length ? s : o)
          .map(([e]) => (Array.isArray(e) ? `(${e.map(R).join(`, `)})` : `(${R(e.type)}...)`))
          .join(` | `),
        r = [];
      for (let e = 1; e < t.length; e++) {
        let i = n.parse(t[e], 1 + r.length);
        if (!i) return null;
        r.push(R(i.type));
      }
      n.error(`Expected arguments of type ${e}, but found (${r.join(`, `)}) instead.`);
    }
    return null;
  }
  static register(t, n) {
    e.definitions = n;
    for (let r in n) t[r] = e;
  }
};
function es(e, [t, n, r, i], a) {
  ((t = t.evaluate(e)), (n = n.evaluate(e)), (r = r.evaluate(e)));
  let o = i ? i.evaluate(e) : 1,
    s = cr(t, n, r, o);
  if (s) throw new V(s, a);
  return new B(t / 255, n / 255, r / 255, o, !1);
}
function ts(e, t) {
  return e in t && t[e] !== void 0;
}
function ns(e, t) {
  let n = t[e];
  return n === void 0 ? null : n;
}
function rs(e) {
  return { type: e };
}
Eo.register(wo, {
  error: [
    t,
    [P],
    (e, [t], n) => {
      throw new V(t.evaluate(e), n);
    },
  ],
  typeof: [P, [L], (e, [t]) => R(H(t.evaluate(e)))],
  'to-rgba': [
    Ee(N, 4),
    [I],
    (e, [t]) => {
      let [n, r, i, a] = t.evaluate(e).rgb;
      return [n * 255, r * 255, i * 255, a];
    },
  ],
  rgb: [I, [N, N, N], es],
  rgba: [I, [N, N, N, N], es],
  has: {
    type: F,
    overloads: [
      [[P], (e, [t]) => ts(t.evaluate(e), e.properties())],
      [[P, _e], (e, [t, n]) => ts(t.evaluate(e), n.evaluate(e))],
    ],
  },
  get: {
    type: L,
    overloads: [
      [[P], (e, [t]) => ns(t.evaluate(e), e.properties())],
      [[P, _e], (e, [t, n]) => ns(t.evaluate(e), n.evaluate(e))],
    ],
  },
  'feature-state': [L, [P], (e, [t]) => ns(t.evaluate(e), e.featureState || {})],
  properties: [_e, [], (e) => e.properties()],
  'geometry-type': [P, [], (e) => e.geometryType()],
  id: [L, [], (e) => e.id()],
  zoom: [N, [], (e) => e.globals.zoom],
  pitch: [N, [], (e) => e.globals.pitch || 0],
  bearing: [N, [], (e) => e.globals.bearing || 0],
  'distance-from-camera': [N, [], (e) => e.globals.distanceFromCamera ?? 1],
  'heatmap-density': [N, [], (e) => e.globals.heatmapDensity || 0],
  elevation: [N, [], (e) => e.globals.elevation || 0],
  'line-progress': [N, [], (e) => e.globals.lineProgress || 0],
  accumulated: [L, [], (e) => (e.globals.accumulated === void 0 ? null : e.globals.accumulated)],
  '+': [
    N,
    rs(N),
    (e, t) => {
      let n = 0;
      for (let r of t) n += r.evaluate(e);
      return n;
    },
  ],
  '*': [
    N,
    rs(N),
    (e, t) => {
      let n = 1;
      for (let r of t) n *= r.evaluate(e);
      return n;
    },
  ],
  '-': {
    type: N,
    overloads: [
      [[N, N], (e, [t, n]) => t.evaluate(e) - n.evaluate(e)],
      [[N], (e, [t]) => -t.evaluate(e)],
    ],
  },
  '/': [N, [N, N], (e, [t, n]) => t.evaluate(e) / n.evaluate(e)],
  '%': [N, [N, N], (e, [t, n]) => t.evaluate(e) % n.evaluate(e)],
  ln2: [N, [], () => Math.LN2],
  pi: [N, [], () => Math.PI],
  e: [N, [], () => Math.E],
  '^': [N, [N, N], (e, [t, n]) => t.evaluate(e) ** +n.evaluate(e)],
  sqrt: [N, [N], (e, [t]) => Math.sqrt(t.evaluate(e))],
  log10: [N, [N], (e, [t]) => Math.log(t.evaluate(e)) / Math.LN10],
  ln: [N, [N], (e, [t]) => Math.log(t.evaluate(e))],
  log2: [N, [N], (e, [t]) => Math.log(t.evaluate(e)) / Math.LN2],
  sin: [N, [N], (e, [t]) => Math.sin(t.evaluate(e))],
  cos: [N, [N], (e, [t]) => Math.cos(t.evaluate(e))],
  tan: [N, [N], (e, [t]) => Math.tan(t.evaluate(e))],
  asin: [N, [N], (e, [t]) => Math.asin(t.evaluate(e))],
  acos: [N, [N], (e, [t]) => Math.acos(t.evaluate(e))],
  atan: [N, [N], (e, [t]) => Math.atan(t.evaluate(e))],
  min: [N, rs(N), (e, t) => Math.min(...t.map((t) => t.evaluate(e)))],
  max: [N, rs(N), (e, t) => Math.max(...t.map((t) => t.evaluate(e)))],
  abs: [N, [N], (e, [t]) => Math.abs(t.evaluate(e))],
  round: [
    N,
    [N],
    (e, [t]) => {
      let n = t.evaluate(e);
      return n < 0 ? -Math.round(-n) : Math.round(n);
    },
  ],
  floor: [N, [N], (e, [t]) => Math.floor(t.evaluate(e))],
  ceil: [N, [N], (e, [t]) => Math.ceil(t.evaluate(e))],
  'filter-==': [F, [P, L], (e, [t, n]) => e.properties()[t.value] === n.value],
  'filter-id-==': [F, [L], (e, [t]) => e.id() === t.value],
  'filter-type-==': [F, [P], (e, [t]) => e.geometryType() === t.value],
  'filter-<': [
    F,
    [P, L],
    (e, [t, n]) => {
      let r = e.properties()[t.value],
        i = n.value;
      return typeof r == typeof i && r < i;
    },
  ],
  'filter-id-<': [
    F,
    [L],
    (e, [t]) => {
      let n = e.id(),
        r = t.value;
      return typeof n == typeof r && n < r;
    },
  ],
  'filter->': [
    F,
    [P, L],
    (e, [t, n]) => {
      let r = e.properties()[t.value],
        i = n.value;
      return typeof r == typeof i && r > i;
    },
  ],
  'filter-id->': [
    F,
    [L],
    (e, [t]) => {
      let n = e.id(),
        r = t.value;
      return typeof n == typeof r && n > r;
    },
  ],
  'filter-<=': [
    F,
    [P, L],
    (e, [t, n]) => {
      let r = e.properties()[t.value],
        i = n.value;
      return typeof r == typeof i && r <= i;
    },
  ],
  'filter-id-<=': [
    F,
    [L],
    (e, [t]) => {
      let n = e.id(),
        r = t.value;
      return typeof n == typeof r && n <= r;
    },
  ],
  'filter->=': [
    F,
    [P, L],
    (e, [t, n]) => {
      let r = e.properties()[t.value],
        i = n.value;
      return typeof r == typeof i && r >= i;
    },
  ],
  'filter-id->=': [
    F,
    [L],
    (e, [t]) => {
      let n = e.id(),
        r = t.value;
      return typeof n == typeof r && n >= r;
    },
  ],
  'filter-has': [
    F,
    [L],
    (e, [t]) => {
      let n = t.value,
        r = e.properties();
      return n in r && r[n] !== void 0;
    },
  ],
  'filter-has-id': [F, [], (e) => e.id() !== null && e.id() !== void 0],
  'filter-type-in': [F, [Ee(P)], (e, [t]) => t.value.indexOf(e.geometryType()) >= 0],
  'filter-id-in': [F, [Ee(L)], (e, [t]) => t.value.indexOf(e.id()) >= 0],
  'filter-in-small': [F, [P, Ee(L)], (e, [t, n]) => n.value.indexOf(e.properties()[t.value]) >= 0],
  'filter-in-large': [
    F,
    [P, Ee(L)],
    (e, [t, n]) =>
      (function (e, t, n, r) {
        for (; n <= r;) {
          let i = (n + r) >> 1;
          if (t[i] === e) return !0;
          t[i] > e ? (r = i - 1) : (n = i + 1);
        }
        return !1;
      })(e.properties()[t.value], n.value, 0, n.value.length - 1),
  ],
  all: {
    type: F,
    overloads: [
      [[F, F], (e, [t, n]) => t.evaluate(e) && n.evaluate(e)],
      [
        rs(F),
        (e, t) => {
          for (let n of t) if (!n.evaluate(e)) return !1;
          return !0;
        },
      ],
    ],
  },
  any: {
    type: F,
    overloads: [
      [[F, F], (e, [t, n]) => t.evaluate(e) || n.evaluate(e)],
      [
        rs(F),
        (e, t) => {
          for (let n of t) if (n.evaluate(e)) return !0;
          return !1;
        },
      ],
    ],
  },
  '!': [F, [F], (e, [t]) => !t.evaluate(e)],
  'is-supported-script': [
    F,
    [P],
    (e, [t]) => {
      let n = e.globals && e.globals.isSupportedScript;
      return !n || n(t.evaluate(e));
    },
  ],
  upcase: [P, [P], (e, [t]) => t.evaluate(e).toUpperCase()],
  downcase: [P, [P], (e, [t]) => t.evaluate(e).toLowerCase()],
  concat: [P, rs(L), (e, t) => t.map((t) => ur(t.evaluate(e))).join(``)],
  split: [Ee(P), [P, P], (e, [t, n]) => t.evaluate(e).split(n.evaluate(e))],
  join: [P, [Ee(P), P], (e, [t, n]) => t.evaluate(e).join(n.evaluate(e))],
  'resolved-locale': [P, [ye], (e, [t]) => t.evaluate(e).resolvedLocale()],
});
function is(e) {
  if (e instanceof br) return is(e.boundExpression);
  if (
    (e instanceof Eo && e.name === `error`) ||
    e instanceof gi ||
    e instanceof _a ||
    e instanceof xo ||
    e instanceof Co
  )
    return !1;
  let t = e instanceof hr || e instanceof pr,
    n = !0;
  return (
    e.eachChild((e) => {
      n &&= t ? is(e) : e instanceof dr;
    }),
    n
      ? as(e) &&
        ss(e, [
          `zoom`,
          ...To,
          `heatmap-density`,
          `elevation`,
          `line-progress`,
          `accumulated`,
          `is-supported-script`,
        ])
      : !1
  );
}
function as(e) {
  if (
    (e instanceof Eo &&
      ((e.name === `get` && e.args.length === 1) ||
        e.name === `feature-state` ||
        (e.name === `has` && e.args.length === 1) ||
        e.name === `properties` ||
        e.name === `geometry-type` ||
        e.name === `id` ||
        /^filter-/.test(e.name))) ||
    e instanceof _a ||
    e instanceof xo
  )
    return !1;
  let t = !0;
  return (
    e.eachChild((e) => {
      t && !as(e) && (t = !1);
    }),
    t
  );
}
function os(e) {
  if (e instanceof Eo && e.name === `feature-state`) return !1;
  let t = !0;
  return (
    e.eachChild((e) => {
      t && !os(e) && (t = !1);
    }),
    t
  );
}
function ss(e, t) {
  if (e instanceof Eo && t.indexOf(e.name) >= 0) return !1;
  let n = !0;
  return (
    e.eachChild((e) => {
      n && !ss(e, t) && (n = !1);
    }),
    n
  );
}
function cs(e) {
  return { result: `success`, value: e };
}
function ls(e) {
  return { result: `error`, value: e };
}
function us(e) {
  return e[`property-type`] === `data-driven` || e[`property-type`] === `cross-faded-data-driven`;
}
function ds(e) {
  return !!e.expression && e.expression.interpolated;
}
function fs(e) {
  return ni(e, Number)
    ? `number`
    : ni(e, String)
      ? `string`
      : ni(e, Boolean)
        ? `boolean`
        : Array.isArray(e)
          ? `array`
          : e === null
            ? `null`
            : typeof e;
}
function ps(e) {
  return typeof e == `object` && !!e && !Array.isArray(e) && H(e) === _e;
}
function ms(e) {
  return e;
}
function hs(e, t) {
  var n;
  let r = e.stops && typeof e.stops[0][0] == `object`,
    i = r || e.property !== void 0,
    a = r || !i,
    o = e.type || (ds(t) ? `exponential` : `interval`),
    s = (function (e) {
      switch (e.type) {
        case `color`:
          return B.parse;
        case `padding`:
          return tr.parse;
        case `numberArray`:
          return nr.parse;
        case `colorArray`:
          return rr.parse;
        default:
          return null;
      }
    })(t);
  if (
    (s &&
      ((e = { ...e }).stops && (e.stops = e.stops.map((e) => [e[0], s(e[1])])),
      e.default ? (e.default = s(e.default)) : (e.default = s(t.default))),
    e.colorSpace &&
      (n = e.colorSpace) !== `rgb` &&
      n !== `hcl` &&
      n !== `lab` &&
      n !== `oklch` &&
      n !== `oklab`)
  )
    throw Error(`Unknown color space: "${e.colorSpace}"`);
  let c = (function (e) {
      switch (e) {
        case `exponential`:
          return ys;
        case `interval`:
          return vs;
        case `categorical`:
          return _s;
        case `identity`:
          return bs;
        default:
          throw Error(`Unknown function type "${e}"`);
      }
    })(o),
    l,
    u;
  if (o === `categorical`) {
    l = Object.create(null);
    for (let t of e.stops) l[t[0]] = t[1];
    u = typeof e.stops[0][0];
  }
  if (r) {
    let n = {},
      r = [];
    for (let t = 0; t < e.stops.length; t++) {
      let i = e.stops[t],
        a = i[0].zoom;
      (n[a] === void 0 &&
        ((n[a] = {
          zoom: a,
          type: e.type,
          property: e.property,
          default: e.default,
          colorSpace: e.colorSpace,
          stops: [],
        }),
        r.push(a)),
        n[a].stops.push([i[0].value, i[1]]));
    }
    let i = [];
    for (let e of r) i.push([n[e].zoom, hs(n[e], t)]);
    let a = { name: `linear` };
    return {
      kind: `composite`,
      interpolationType: a,
      interpolationFactor: ri.interpolationFactor.bind(void 0, a),
      zoomStops: i.map((e) => e[0]),
      evaluate({ zoom: n }, r) {
        return ys({ stops: i, base: e.base, colorSpace: e.colorSpace }, t, n).evaluate(n, r);
      },
    };
  }
  if (a) {
    let n =
      o === `exponential` ? { name: `exponential`, base: e.base === void 0 ? 1 : e.base } : null;
    return {
      kind: `camera`,
      interpolationType: n,
      interpolationFactor: ri.interpolationFactor.bind(void 0, n),
      zoomStops: e.stops.map((e) => e[0]),
      evaluate: ({ zoom: n }) => c(e, t, n, l, u),
    };
  }
  return {
    kind: `source`,
    evaluate(n, r) {
      let i = r && r.properties ? r.properties[e.property] : void 0;
      return i === void 0 ? gs(e.default, t.default) : c(e, t, i, l, u);
    },
  };
}
function gs(e, t, n) {
  if (e !== void 0) return e;
  if (t !== void 0) return t;
  if (n !== void 0) return n;
}
function _s(e, t, n, r, i) {
  return gs(typeof n === i ? r[n] : void 0, e.default, t.default);
}
function vs(e, t, n) {
  if (fs(n) !== `number`) return gs(e.default, t.default);
  let r = e.stops.length;
  if (r === 1 || n <= e.stops[0][0]) return e.stops[0][1];
  if (n >= e.stops[r - 1][0]) return e.stops[r - 1][1];
  let i = ei(
    e.stops.map((e) => e[0]),
    n,
    ``,
  );
  return e.stops[i][1];
}
function ys(e, t, n) {
  let r = e.base === void 0 ? 1 : e.base;
  if (fs(n) !== `number`) return gs(e.default, t.default);
  let i = e.stops.length;
  if (i === 1 || n <= e.stops[0][0]) return e.stops[0][1];
  if (n >= e.stops[i - 1][0]) return e.stops[i - 1][1];
  let a = ei(
      e.stops.map((e) => e[0]),
      n,
      ``,
    ),
    o = (function (e, t, n, r) {
      let i = r - n,
        a = e - n;
      return i === 0 ? 0 : t === 1 ? a / i : (t ** +a - 1) / (t ** +i - 1);
    })(n, r, e.stops[a][0], e.stops[a + 1][0]),
    s = e.stops[a][1],
    c = e.stops[a + 1][1],
    l = ai[t.type] || ms;
  return typeof s.evaluate == `function`
    ? {
        evaluate(...t) {
          let n = s.evaluate.apply(void 0, t),
            r = c.evaluate.apply(void 0, t);
          if (n !== void 0 && r !== void 0) return l(n, r, o, e.colorSpace);
        },
      }
    : l(s, c, o, e.colorSpace);
}
function bs(e, t, n) {
  switch (t.type) {
    case `color`:
      n = B.parse(n);
      break;
    case `formatted`:
      n = er.fromString(n.toString());
      break;
    case `resolvedImage`:
      n = or.fromString(n.toString());
      break;
    case `padding`:
      n = tr.parse(n);
      break;
    case `colorArray`:
      n = rr.parse(n);
      break;
    case `numberArray`:
      n = nr.parse(n);
      break;
    default:
      fs(n) === t.type || (t.type === `enum` && t.values[n]) || (n = void 0);
  }
  return gs(n, e.default, t.default);
}
var xs = class {
  constructor(e, t, n, r) {
    ((this.expression = e),
      (this._warningHistory = {}),
      (this._evaluator = new _r()),
      (this._defaultValue = n ? ic(n) : null),
      (this._enumValues = n && n.type === `enum` ? n.values : null),
      (this._globalState = r),
      (this._rootKey = t));
  }
  evaluateWithoutErrorHandling(e, t, n, r, i, a) {
    return (
      this._globalState && (e = ac(e, this._globalState)),
      (this._evaluator.globals = e),
      (this._evaluator.feature = t),
      (this._evaluator.featureState = n),
      (this._evaluator.canonical = r),
      (this._evaluator.availableImages = i || null),
      (this._evaluator.formattedSection = a),
      this.expression.evaluate(this._evaluator)
    );
  }
  evaluate(e, t, n, r, i, a) {
    (this._globalState && (e = ac(e, this._globalState)),
      (this._evaluator.globals = e),
      (this._evaluator.feature = t || null),
      (this._evaluator.featureState = n || null),
      (this._evaluator.canonical = r),
      (this._evaluator.availableImages = i || null),
      (this._evaluator.formattedSection = a || null));
    try {
      let e = this.expression.evaluate(this._evaluator);
      if (e == null || (typeof e == `number` && e !== e)) return this._defaultValue;
      if (this._enumValues && !(e in this._enumValues))
        throw new V(
          `Expected value to be one of ${Object.keys(this._enumValues)
            .map((e) => JSON.stringify(e))
            .join(`, `)}, but found ${JSON.stringify(e)} instead.`,
          ``,
        );
      return e;
    } catch (e) {
      let t = e instanceof V ? e.path : ``,
        n = `${t}|${e.message}`;
      return (
        this._warningHistory[n] ||
          ((this._warningHistory[n] = !0),
          typeof console < `u` &&
            console.warn(Ss(this._rootKey, t, e.message, this._defaultValue))),
        this._defaultValue
      );
    }
  }
};
function Ss(e, t, n, r) {
  return `${e}${t}: ${n}${r == null ? `` : ` Falling back to ${String(r)}.`}`;
}
function Cs(e) {
  if (!e)
    throw Error(
      `rootKey must identify the location of the expression in the style JSON, e.g. "layers[3].paint.line-width".`,
    );
}
function ws(e) {
  return Array.isArray(e) && e.length > 0 && typeof e[0] == `string` && un(wo, e[0]) !== void 0;
}
function Ts(e, t, n, r) {
  Cs(t);
  let i = new vr(
      wo,
      is,
      [],
      n
        ? (function (e) {
            let t = {
              color: I,
              string: P,
              number: N,
              enum: P,
              boolean: F,
              formatted: be,
              padding: xe,
              numberArray: Ce,
              colorArray: Se,
              projectionDefinition: ge,
              resolvedImage: we,
              variableAnchorOffsetCollection: Te,
            };
            return e.type === `array` ? Ee(t[e.value] || L, e.length) : t[e.type];
          })(n)
        : void 0,
    ),
    a = i.parse(
      e,
      void 0,
      void 0,
      void 0,
      n && n.type === `string` ? { typeAnnotation: `coerce` } : void 0,
    );
  return a ? cs(new xs(a, t, n, r)) : ls(i.errors);
}
var Es = class {
    constructor(e, t, n) {
      ((this.kind = e),
        (this._styleExpression = t),
        (this.isStateDependent = e !== `constant` && !os(t.expression)),
        (this.globalStateRefs = rc(t.expression)),
        (this._globalState = n));
    }
    evaluateWithoutErrorHandling(e, t, n, r, i, a) {
      return (
        this._globalState && (e = ac(e, this._globalState)),
        this._styleExpression.evaluateWithoutErrorHandling(e, t, n, r, i, a)
      );
    }
    evaluate(e, t, n, r, i, a) {
      return (
        this._globalState && (e = ac(e, this._globalState)),
        this._styleExpression.evaluate(e, t, n, r, i, a)
      );
    }
  },
  ec = class {
    constructor(e, t, n, r, i) {
      ((this.kind = e),
        (this.zoomStops = n),
        (this._styleExpression = t),
        (this.isStateDependent = e !== `camera` && !os(t.expression)),
        (this.globalStateRefs = rc(t.expression)),
        (this.interpolationType = r),
        (this._globalState = i));
    }
    evaluateWithoutErrorHandling(e, t, n, r, i, a) {
      return (
        this._globalState && (e = ac(e, this._globalState)),
        this._styleExpression.evaluateWithoutErrorHandling(e, t, n, r, i, a)
      );
    }
    evaluate(e, t, n, r, i, a) {
      return (
        this._globalState && (e = ac(e, this._globalState)),
        this._styleExpression.evaluate(e, t, n, r, i, a)
      );
    }
    interpolationFactor(e, t, n) {
      return this.interpolationType ? ri.interpolationFactor(this.interpolationType, e, t, n) : 0;
    }
  },
  tc = class e {
    constructor(e, t, n) {
      ((this.isStateDependent = !1),
        (this.globalStateRefs = /* @__PURE__ */ new Set()),
        (this._globalState = null),
        Cs(t),
        (this._parameters = e),
        (this._specification = n),
        (this._rootKey = t),
        (this._defaultValue = ic(n)),
        (this._warningHistory = {}));
      let r = hs(this._parameters, this._specification);
      ((this.kind = r.kind),
        (this.interpolationFactor = r.interpolationFactor),
        (this.zoomStops = r.zoomStops),
        (this.interpolationType = r.interpolationType),
        (this._innerEvaluate = r.evaluate));
    }
    evaluate(e, t) {
      try {
        return this._innerEvaluate(e, t);
      } catch (e) {
        let t = e instanceof Error ? e.message : String(e),
          n = `|${t}`;
        return (
          this._warningHistory[n] ||
            ((this._warningHistory[n] = !0),
            typeof console < `u` && console.warn(Ss(this._rootKey, ``, t, this._defaultValue))),
          this._defaultValue
        );
      }
    }
    static deserialize(t) {
      return new e(t._parameters, t._rootKey, t._specification);
    }
    static serialize(e) {
      return { _parameters: e._parameters, _specification: e._specification, _rootKey: e._rootKey };
    }
  };
function nc(e, t = /* @__PURE__ */ new Map()) {
  if (t.has(e)) return t.get(e);
  let n = null;
  if (e instanceof yr) n = nc(e.result, t);
  else if (e instanceof oi) {
    for (let r of e.args) if ((n = nc(r, t))) break;
  } else
    (e instanceof ti || e instanceof ri) &&
      e.input instanceof Eo &&
      e.input.name === `zoom` &&
      (n = e);
  return (
    n instanceof M ||
      e.eachChild((e) => {
        let r = nc(e, t);
        r instanceof M
          ? (n = r)
          : !n && r
            ? (n = new M(
                ``,
                `"zoom" expression may only be used as input to a top-level "step" or "interpolate" expression.`,
              ))
            : n &&
              r &&
              n !== r &&
              (n = new M(
                ``,
                `Only one zoom-based "step" or "interpolate" subexpression may be used in an expression.`,
              ));
      }),
    t.set(e, n),
    n
  );
}
function rc(e, t = /* @__PURE__ */ new Set()) {
  return (
    e instanceof Co && t.add(e.key),
    e.eachChild((e) => {
      rc(e, t);
    }),
    t
  );
}
function ic(e) {
  if (e.type === `color` && ps(e.default)) return new B(0, 0, 0, 0);
  switch (e.type) {
    case `color`:
      return B.parse(e.default) || null;
    case `padding`:
      return tr.parse(e.default) || null;
    case `numberArray`:
      return nr.parse(e.default) || null;
    case `colorArray`:
      return rr.parse(e.default) || null;
    case `variableAnchorOffsetCollection`:
      return ar.parse(e.default) || null;
    case `projectionDefinition`:
      return sr.parse(e.default) || null;
    default:
      return e.default === void 0 ? null : e.default;
  }
}
function ac(e, t) {
  let {
    zoom: n,
    pitch: r,
    bearing: i,
    distanceFromCamera: a,
    heatmapDensity: o,
    elevation: s,
    lineProgress: c,
    isSupportedScript: l,
    accumulated: u,
  } = e ?? {};
  return {
    zoom: n,
    pitch: r,
    bearing: i,
    distanceFromCamera: a,
    heatmapDensity: o,
    elevation: s,
    lineProgress: c,
    isSupportedScript: l,
    accumulated: u,
    globalState: t,
  };
}
function oc(e) {
  let t = !1;
  for (let n of e) {
    let e = sc(n);
    if (e === `expression`) return `expression`;
    e === `legacy` && (t = !0);
  }
  return t ? `legacy` : `neutral`;
}
function sc(e) {
  if (typeof e == `boolean`) return `neutral`;
  if (!Array.isArray(e) || e.length === 0) return `legacy`;
  switch (e[0]) {
    case `has`:
      return e.length < 2 || e[1] === `$id` || e[1] === `$type`
        ? `legacy`
        : e.length === 2
          ? `neutral`
          : `expression`;
    case `in`:
      return e.length >= 3 && (typeof e[1] != `string` || Array.isArray(e[2]))
        ? `expression`
        : `legacy`;
    case `!in`:
    case `!has`:
      return `legacy`;
    case `==`:
    case `!=`:
    case `>`:
    case `>=`:
    case `<`:
    case `<=`:
      return e.length !== 3 || Array.isArray(e[1]) || Array.isArray(e[2]) ? `expression` : `legacy`;
    case `none`:
      return `legacy`;
    case `any`:
    case `all`:
      return oc(e.slice(1));
    default:
      return `expression`;
  }
}
function cc(e) {
  return sc(e) !== `legacy`;
}
function lc(e) {
  return e === `$type` ? [`geometry-type`] : e === `$id` ? [`id`] : [`get`, e];
}
function uc(e, t, n) {
  let r = n[e];
  return Array.isArray(r)
    ? cc(r)
      ? dc(r, t.concat(e))
      : { path: t.concat(e), legacyFilter: r }
    : null;
}
function dc(e, t = []) {
  if (!Array.isArray(e) || e.length < 1) return null;
  switch (e[0]) {
    case `all`:
    case `any`:
    case `none`:
      for (let n = 1; n < e.length; n++) {
        let r = uc(n, t, e);
        if (r) return r;
      }
      break;
    case `!`: {
      let n = uc(1, t, e);
      if (n) return n;
      break;
    }
    case `case`:
      for (let n = 1; n < e.length - 1; n += 2) {
        let r = uc(n, t, e);
        if (r) return r;
      }
  }
  return null;
}
const fc = {
  type: `boolean`,
  default: !1,
  transition: !1,
  'property-type': `data-driven`,
  expression: {
    interpolated: !1,
    parameters: [`zoom`, `feature`, `pitch`, `bearing`, `distance-from-camera`],
  },
};
function pc(e, t, n) {
  if (e == null)
    return {
      filter: () => !0,
      needGeometry: !1,
      needCamera: !1,
      getGlobalStateRefs: () => /* @__PURE__ */ new Set(),
    };
  cc(e)
    ? (function (e, t) {
        let n = dc(e);
        if (!n || typeof console > `u`) return;
        let r = n.path.map((e) => `[${e}]`).join(``);
        console.warn(
          `${t}${r}: ${(function (e) {
            if (
              (e[0] === `<` || e[0] === `<=` || e[0] === `>` || e[0] === `>=`) &&
              e[1] === `$type`
            )
              return `"$type" cannot be use with operator "${e[0]}"`;
            let t = (function (e) {
              switch (e[0]) {
                case `==`:
                case `!=`:
                case `<`:
                case `<=`:
                case `>`:
                case `>=`:
                  return e.length !== 3 || typeof e[1] != `string` ? null : [e[0], lc(e[1]), e[2]];
                case `in`:
                case `!in`: {
                  if (e.length < 2 || typeof e[1] != `string`) return null;
                  let t = [`in`, lc(e[1]), [`literal`, e.slice(2)]];
                  return e[0] === `!in` ? [`!`, t] : t;
                }
                case `has`:
                case `!has`: {
                  if (
                    e.length !== 2 ||
                    typeof e[1] != `string` ||
                    e[1] === `$type` ||
                    e[1] === `$id`
                  )
                    return null;
                  let t = [`has`, e[1]];
                  return e[0] === `!has` ? [`!`, t] : t;
                }
                default:
                  return null;
              }
            })(e);
            return t
              ? `Mixing deprecated filter syntax with expression syntax is not supported. Replace ${JSON.stringify(e)} with ${JSON.stringify(t)}.`
              : `Mixing deprecated filter syntax with expression syntax is not supported. Convert ${JSON.stringify(e)} to expression syntax.`;
          })(n.legacyFilter)}`,
        );
      })(e, t)
    : (e = gc(e));
  let r = Ts(e, t, fc, n);
  if (r.result === `error`) throw Error(r.value.map((e) => `${e.key}: ${e.message}`).join(`, `));
  return {
    filter: (e, t, n) => r.value.evaluate(e, t, {}, n),
    needGeometry: hc(e),
    needCamera: !ss(r.value.expression, To),
    getGlobalStateRefs: () => rc(r.value.expression),
  };
}
function mc(e, t) {
  return e < t ? -1 : +(e > t);
}
function hc(e) {
  if (!Array.isArray(e)) return !1;
  if (e[0] === `within` || e[0] === `distance`) return !0;
  for (let t = 1; t < e.length; t++) if (hc(e[t])) return !0;
  return !1;
}
function gc(e) {
  if (!e) return !0;
  let t = e[0];
  return e.length <= 1
    ? t !== `any`
    : t === `==`
      ? _c(e[1], e[2], `==`)
      : t === `!=`
        ? bc(_c(e[1], e[2], `==`))
        : t === `<` || t === `>` || t === `<=` || t === `>=`
          ? _c(e[1], e[2], t)
          : t === `any`
            ? (function (e) {
                return [`any`].concat(e.map(gc));
              })(e.slice(1))
            : t === `all`
              ? [`all`].concat(e.slice(1).map(gc))
              : t === `none`
                ? [`all`].concat(e.slice(1).map(gc).map(bc))
                : t === `in`
                  ? vc(e[1], e.slice(2))
                  : t === `!in`
                    ? bc(vc(e[1], e.slice(2)))
                    : t === `has`
                      ? yc(e[1])
                      : t !== `!has` || bc(yc(e[1]));
}
function _c(e, t, n) {
  switch (e) {
    case `$type`:
      return [`filter-type-${n}`, t];
    case `$id`:
      return [`filter-id-${n}`, t];
    default:
      return [`filter-${n}`, e, t];
  }
}
function vc(e, t) {
  if (t.length === 0) return !1;
  switch (e) {
    case `$type`:
      return [`filter-type-in`, [`literal`, t]];
    case `$id`:
      return [`filter-id-in`, [`literal`, t]];
    default:
      return t.length > 200 && !t.some((e) => typeof e != typeof t[0])
        ? [`filter-in-large`, e, [`literal`, t.sort(mc)]]
        : [`filter-in-small`, e, [`literal`, t]];
  }
}
function yc(e) {
  switch (e) {
    case `$type`:
      return !0;
    case `$id`:
      return [`filter-has-id`];
    default:
      return [`filter-has`, e];
  }
}
function bc(e) {
  return [`!`, e];
}
function xc(e) {
  let t = typeof e;
  if (t === `number` || t === `boolean` || t === `string` || e == null) return JSON.stringify(e);
  if (Array.isArray(e)) {
    let t = `[`;
    for (let n of e) t += `${xc(n)},`;
    return `${t}]`;
  }
  let n = Object.keys(e).sort(),
    r = `{`;
  for (let t = 0; t < n.length; t++) r += `${JSON.stringify(n[t])}:${xc(e[n[t]])},`;
  return `${r}}`;
}
function Sc(e) {
  let t = ``;
  for (let n of pe) t += `/${xc(e[n])}`;
  return t;
}
const Cc = {
  type: `enum`,
  'property-type': `data-constant`,
  expression: { interpolated: !1, parameters: [`global-state`] },
  values: { visible: {}, none: {} },
  transition: !1,
  default: `visible`,
};
var wc = class {
  constructor(e, t, n) {
    ((this._rootKey = t), (this._globalState = n), this.setValue(e));
  }
  evaluate() {
    return this._literalValue ?? this._compiledValue.evaluate({});
  }
  setValue(e) {
    if (e == null || e === `visible` || e === `none`) {
      ((this._literalValue = e === `none` ? `none` : `visible`),
        (this._compiledValue = void 0),
        (this._globalStateRefs = /* @__PURE__ */ new Set()));
      return;
    }
    let t = Ts(e, this._rootKey, Cc, this._globalState);
    if (t.result === `error`)
      throw (
        (this._literalValue = `visible`),
        (this._compiledValue = void 0),
        Error(t.value.map((e) => `${e.key}: ${e.message}`).join(`, `))
      );
    ((this._literalValue = void 0),
      (this._compiledValue = t.value),
      (this._globalStateRefs = rc(t.value.expression)));
  }
  getGlobalStateRefs() {
    return this._globalStateRefs;
  }
};
const Tc = {
  MAX_PARALLEL_IMAGE_REQUESTS: 16,
  MAX_PARALLEL_IMAGE_REQUESTS_PER_FRAME: 8,
  MAX_TILE_CACHE_ZOOM_LEVELS: 5,
  REGISTERED_PROTOCOLS: {},
  WORKER_URL: ``,
};
function Ec(e, t) {
  Tc.REGISTERED_PROTOCOLS[e] = t;
}
function el(e) {
  delete Tc.REGISTERED_PROTOCOLS[e];
}
const tl = `global-dispatcher`;
var nl = class extends Error {
  constructor(e, t, n, r) {
    (super(`AJAXError: ${t} (${e}): ${n}`),
      (this.status = e),
      (this.statusText = t),
      (this.url = n),
      (this.body = r));
  }
};
function rl() {
  if (E(self)) return self.worker?.referrer;
  if (window.location.protocol === `blob:`)
    try {
      return window.parent.location.href;
    } catch {}
  return window.location.href;
}
async function il(e, t) {
  let n = new Request(e.url, {
      method: e.method || `GET`,
      body: e.body,
      credentials: e.credentials,
      headers: e.headers,
      cache: e.cache,
      referrer: rl(),
      referrerPolicy: e.referrerPolicy,
      signal: t.signal,
    }),
    r,
    i;
  e.type === `json` && !n.headers.has(`Accept`) && n.headers.set(`Accept`, `application/json`);
  try {
    r = await fetch(n);
  } catch (t) {
    throw de(t) ? t : new nl(0, g(t).message, e.url, new Blob());
  }
  if (!r.ok) {
    let t = await r.blob();
    throw new nl(r.status, r.statusText, e.url, t);
  }
  i =
    e.type === `arrayBuffer` || e.type === `image`
      ? r.arrayBuffer()
      : e.type === `json`
        ? r.json()
        : r.text();
  let a = await i;
  return (
    (function (e) {
      if (e.aborted) throw new ue(e.reason);
    })(t.signal),
    {
      data: a,
      cacheControl: r.headers.get(`Cache-Control`),
      expires: r.headers.get(`Expires`),
      etag: r.headers.get(`ETag`),
    }
  );
}
const al = async function (e, t) {
    if (e.url.includes(`://`) && !/^https?:|^file:/.test(e.url)) {
      let n = (function (e) {
        return Tc.REGISTERED_PROTOCOLS[e.substring(0, e.indexOf(`://`))];
      })(e.url);
      if (n) {
        let r = await n(e, t);
        return !r.data && e.type === `arrayBuffer`
          ? { ...r, data: /* @__PURE__ */ new ArrayBuffer(0) }
          : r;
      }
      if (E(self) && self.worker?.actor)
        return self.worker.actor.sendAsync({ type: `GR`, data: e, targetMapId: tl }, t);
    }
    if (!((e) => e.startsWith(`file:`) || (rl()?.startsWith(`file:`) && !/^\w+:/.test(e)))(e.url)) {
      if (fetch && Request && AbortController && Object.hasOwn(Request.prototype, `signal`))
        return il(e, t);
      if (E(self) && self.worker?.actor)
        return self.worker.actor.sendAsync(
          { type: `GR`, data: e, mustQueue: !0, targetMapId: tl },
          t,
        );
    }
    return (function (e, t) {
      return new Promise((n, r) => {
        let i = new XMLHttpRequest();
        (i.open(e.method || `GET`, e.url, !0),
          (e.type === `arrayBuffer` || e.type === `image`) && (i.responseType = `arraybuffer`));
        for (let t in e.headers) i.setRequestHeader(t, e.headers[t]);
        (e.type === `json` &&
          ((i.responseType = `text`),
          e.headers?.Accept || i.setRequestHeader(`Accept`, `application/json`)),
          (i.withCredentials = e.credentials === `include`),
          (i.onerror = () => {
            r(Error(i.statusText));
          }),
          (i.onload = () => {
            if (!t.signal.aborted) {
              if (((i.status >= 200 && i.status < 300) || i.status === 0) && i.response !== null) {
                let t = i.response;
                if (e.type === `json`)
                  try {
                    t = JSON.parse(i.response);
                  } catch (e) {
                    r(e);
                    return;
                  }
                n({
                  data: t,
                  cacheControl: i.getResponseHeader(`Cache-Control`),
                  expires: i.getResponseHeader(`Expires`),
                  etag: i.getResponseHeader(`ETag`),
                });
              } else {
                let t = new Blob([i.response], { type: i.getResponseHeader(`Content-Type`) });
                r(new nl(i.status, i.statusText, e.url, t));
              }
            }
          }),
          t.signal.addEventListener(`abort`, () => {
            (i.abort(), r(new ue(t.signal.reason)));
          }),
          i.send(e.body));
      });
    })(e, t);
  },
  ol = (e, t) => al({ ...e, type: `arrayBuffer` }, t),
  sl = {};
function U(e, t, n = {}) {
  if (sl[e]) throw Error(`${e} is already registered.`);
  (Object.defineProperty(t, '_classRegistryKey', { value: e, writeable: !1 }),
    (sl[e] = { klass: t, omit: n.omit || [], shallow: n.shallow || [] }));
}
(U(`Object`, Object),
  U(`Set`, Set),
  U(`TransferableGridIndex`, fe),
  U(`Color`, B),
  U(`Error`, Error),
  U(`AJAXError`, nl),
  U(`ResolvedImage`, or),
  U(`StylePropertyFunction`, tc),
  U(`StyleExpression`, xs, { omit: [`_evaluator`] }),
  U(`ZoomDependentExpression`, ec, { omit: [`_styleExpression`] }),
  U(`ZoomConstantExpression`, Es, { omit: [`_styleExpression`] }),
  U(`CompoundExpression`, Eo, { omit: [`_evaluate`] }));
for (let e in wo) wo[e]._classRegistryKey || U(`Expression_${e}`, wo[e]);
function cl(e) {
  return (
    e &&
    typeof ArrayBuffer < `u` &&
    (e instanceof ArrayBuffer || e.constructor?.name === `ArrayBuffer`)
  );
}
function ll(e) {
  let t = e.constructor;
  return e.$name || t._classRegistryKey;
}
function ul(e) {
  return (
    !(function (e) {
      if (typeof e != `object` || !e) return !1;
      let t = ll(e);
      return t && t !== `Object`;
    })(e) &&
    (e == null ||
      typeof e == `boolean` ||
      typeof e == `number` ||
      typeof e == `string` ||
      e instanceof Boolean ||
      e instanceof Number ||
      e instanceof String ||
      e instanceof Date ||
      e instanceof RegExp ||
      e instanceof Blob ||
      e instanceof Error ||
      cl(e) ||
      D(e) ||
      ArrayBuffer.isView(e) ||
      e instanceof ImageData)
  );
}
function dl(e, t) {
  if (ul(e))
    return (
      (cl(e) || D(e)) && t && t.push(e),
      ArrayBuffer.isView(e) && t && t.push(e.buffer),
      e instanceof ImageData && t && t.push(e.data.buffer),
      e
    );
  if (Array.isArray(e)) {
    let n = [];
    for (let r of e) n.push(dl(r, t));
    return n;
  }
  if (typeof e != `object`) throw Error(`can't serialize object of type ${typeof e}`);
  let n = ll(e);
  if (!n) throw Error(`can't serialize object of unregistered class ${e.constructor.name}`);
  if (!sl[n]) throw Error(`${n} is not registered.`);
  let { klass: r } = sl[n],
    i = r.serialize ? r.serialize(e, t) : {};
  if (!r.serialize) {
    for (let r in e) {
      if (!e.hasOwnProperty(r) || sl[n].omit.includes(r)) continue;
      let a = e[r];
      a !== void 0 && (i[r] = sl[n].shallow.includes(r) ? a : dl(a, t));
    }
    e instanceof Error && (i.message = e.message);
  } else if (i === t?.[t.length - 1])
    throw Error(`statically serialized object won't survive transfer of $name property`);
  if (i.$name) throw Error(`$name property is reserved for worker serialization logic.`);
  return (n !== `Object` && (i.$name = n), i);
}
function fl(e) {
  if (Array.isArray(e))
    return (function (e) {
      for (let t of e) if (typeof t != `number`) return !1;
      return !0;
    })(e)
      ? (function (e) {
          let t = [];
          for (let n of e) t.push(n);
          return t;
        })(e)
      : e.map(fl);
  if (ul(e)) return e;
  if (typeof e != `object`) throw Error(`can't deserialize object of type ${typeof e}`);
  let t = ll(e) || `Object`;
  if (!sl[t]) throw Error(`can't deserialize unregistered class ${t}`);
  let { klass: n } = sl[t];
  if (!n) throw Error(`can't deserialize unregistered class ${t}`);
  if (n.deserialize) return n.deserialize(e);
  let r = Object.create(n.prototype);
  for (let n of Object.keys(e)) {
    if (n === `$name`) continue;
    let i = e[n];
    r[n] = sl[t].shallow.includes(n) ? i : fl(i);
  }
  return r;
}
var pl = class {
  constructor(e) {
    ((this._methodToThrottle = e),
      (this._triggered = !1),
      (this._channel = new MessageChannel()),
      (this._channel.port2.onmessage = () => this._invoke()));
  }
  trigger() {
    this._triggered ||
      ((this._triggered = !0),
      this._channel?.port1.postMessage(!0),
      setTimeout(() => this._invoke(), 0));
  }
  _invoke() {
    this._triggered && ((this._triggered = !1), this._methodToThrottle());
  }
  remove() {
    (delete this._channel, (this._methodToThrottle = () => {}));
  }
};
const ml = { once: !0 };
var hl = class {
    constructor(e, t) {
      ((this.target = e),
        (this.mapId = t),
        (this.resolveRejects = {}),
        (this.tasks = {}),
        (this.taskQueue = []),
        (this.abortControllers = {}),
        (this.messageHandlers = {}),
        (this.invoker = new pl(() => this.process())),
        (this.subscription = ne(this.target, `message`, (e) => this.receive(e), !1)),
        (this.globalScope = E(self) ? e : window));
    }
    registerMessageHandler(e, t) {
      this.messageHandlers[e] = t;
    }
    unregisterMessageHandler(e) {
      delete this.messageHandlers[e];
    }
    sendAsync(e, t) {
      return new Promise((n, r) => {
        let i = Math.round(Math.random() * 1e18)
            .toString(36)
            .substring(0, 10),
          a = t
            ? ne(
                t.signal,
                `abort`,
                () => {
                  (a?.unsubscribe(), delete this.resolveRejects[i]);
                  let n = {
                    id: i,
                    type: `<cancel>`,
                    origin: location.origin,
                    targetMapId: e.targetMapId,
                    sourceMapId: this.mapId,
                  };
                  (this.target.postMessage(n), r(new ue(t.signal.reason)));
                },
                ml,
              )
            : null;
        this.resolveRejects[i] = {
          resolve: (e) => {
            (a?.unsubscribe(), n(e));
          },
          reject: (e) => {
            (a?.unsubscribe(), r(e));
          },
        };
        let o = [],
          s = {
            ...e,
            id: i,
            sourceMapId: this.mapId,
            origin: location.origin,
            data: dl(e.data, o),
          };
        this.target.postMessage(s, { transfer: o });
      });
    }
    receive(e) {
      let t = e.data,
        n = t.id,
        r = [`file://`, `resource://android`, `null`],
        i = [t.origin, location.origin],
        a = t.origin === location.origin,
        o = i.some((e) => r.includes(e));
      if ((a || o) && !(t.targetMapId && this.mapId !== t.targetMapId)) {
        if (t.type === `<cancel>`) {
          delete this.tasks[n];
          let e = this.abortControllers[n];
          (delete this.abortControllers[n], e && e.abort());
        } else
          E(self) || t.mustQueue
            ? ((this.tasks[n] = t), this.taskQueue.push(n), this.invoker.trigger())
            : this.processTask(n, t);
      }
    }
    process() {
      if (this.taskQueue.length === 0) return;
      let e = this.taskQueue.shift(),
        t = this.tasks[e];
      (delete this.tasks[e],
        this.taskQueue.length > 0 && this.invoker.trigger(),
        t && this.processTask(e, t));
    }
    async processTask(e, t) {
      if (t.type === `<response>`) {
        let n = this.resolveRejects[e];
        if ((delete this.resolveRejects[e], !n)) return;
        t.error ? n.reject(g(fl(t.error))) : n.resolve(fl(t.data));
        return;
      }
      if (!this.messageHandlers[t.type]) {
        this.completeTask(e, null, null);
        return;
      }
      let n = fl(t.data),
        r = new AbortController();
      this.abortControllers[e] = r;
      try {
        let i = await this.messageHandlers[t.type](t.sourceMapId, n, r);
        this.completeTask(e, null, i);
      } catch (t) {
        this.completeTask(e, g(t));
      }
    }
    completeTask(e, t, n) {
      let r = [];
      delete this.abortControllers[e];
      let i = {
        id: e,
        type: `<response>`,
        sourceMapId: this.mapId,
        origin: location.origin,
        error: t ? dl(t) : null,
        data: dl(n, r),
      };
      this.target.postMessage(i, { transfer: r });
    }
    remove() {
      (this.invoker.remove(), this.subscription.unsubscribe());
    }
  },
  gl = class {
    constructor() {
      this.first = !0;
    }
    update(e, t) {
      let n = Math.floor(e);
      return this.first
        ? ((this.first = !1),
          (this.lastIntegerZoom = n),
          (this.lastIntegerZoomTime = 0),
          (this.lastZoom = e),
          (this.lastFloorZoom = n),
          !0)
        : (this.lastFloorZoom > n
            ? ((this.lastIntegerZoom = n + 1), (this.lastIntegerZoomTime = t))
            : this.lastFloorZoom < n &&
              ((this.lastIntegerZoom = n), (this.lastIntegerZoomTime = t)),
          e !== this.lastZoom && ((this.lastZoom = e), (this.lastFloorZoom = n), !0));
    }
  },
  W = class {
    constructor(e, t) {
      ((this.zoom = e),
        t
          ? ((this.now = t.now || 0),
            (this.fadeDuration = t.fadeDuration || 0),
            (this.zoomHistory = t.zoomHistory || new gl()),
            (this.transition = t.transition || {}))
          : ((this.now = 0),
            (this.fadeDuration = 0),
            (this.zoomHistory = new gl()),
            (this.transition = {})));
    }
    crossFadingFactor() {
      return this.fadeDuration === 0
        ? 1
        : Math.min((this.now - this.zoomHistory.lastIntegerZoomTime) / this.fadeDuration, 1);
    }
    getCrossfadeParameters() {
      let e = this.zoom,
        t = e - Math.floor(e),
        n = this.crossFadingFactor();
      return e > this.zoomHistory.lastIntegerZoom
        ? { fromScale: 2, toScale: 1, t: t + (1 - t) * n }
        : { fromScale: 0.5, toScale: 1, t: 1 - (1 - n) * t };
    }
  },
  _l = class {
    constructor(e, t, n, r) {
      ((this.property = e),
        (this.value = t),
        (this.expression = (function (e, t, n, r) {
          if (ps(e)) return new tc(e, t, n);
          if (ws(e)) {
            let i = (function (e, t, n, r) {
              let i = Ts(e, t, n, r);
              if (i.result === `error`) return i;
              let a = i.value.expression,
                o = as(a);
              if (!o && !us(n)) return ls([new M(``, `data expressions not supported`)]);
              let s = ss(a, [`zoom`]);
              if (!s && !(n.expression && n.expression.parameters.indexOf(`zoom`) > -1))
                return ls([new M(``, `zoom expressions not supported`)]);
              if (!ss(a, To))
                return ls([
                  new M(
                    ``,
                    `"pitch", "bearing" and "distance-from-camera" expressions are only supported in symbol layer filters.`,
                  ),
                ]);
              let c = nc(a);
              if (!c && !s)
                return ls([
                  new M(
                    ``,
                    `"zoom" expression may only be used as input to a top-level "step" or "interpolate" expression.`,
                  ),
                ]);
              if (c instanceof M) return ls([c]);
              if (c instanceof ri && !ds(n))
                return ls([
                  new M(``, `"interpolate" expressions cannot be used with this property`),
                ]);
              if (!c) return cs(new Es(o ? `constant` : `source`, i.value, r));
              let l = c instanceof ri ? c.interpolation : void 0;
              return cs(new ec(o ? `camera` : `composite`, i.value, c.labels, l, r));
            })(e, t, n, r);
            if (i.result === `error`)
              throw Error(i.value.map((e) => `${e.key}: ${e.message}`).join(`, `));
            return i.value;
          }
          {
            let t = e;
            return (
              n.type === `color` && typeof e == `string`
                ? (t = B.parse(e))
                : n.type === `padding` && (typeof e == `number` || Array.isArray(e))
                  ? (t = tr.parse(e))
                  : n.type === `numberArray` && (typeof e == `number` || Array.isArray(e))
                    ? (t = nr.parse(e))
                    : n.type === `colorArray` && (typeof e == `string` || Array.isArray(e))
                      ? (t = rr.parse(e))
                      : n.type === `variableAnchorOffsetCollection` && Array.isArray(e)
                        ? (t = ar.parse(e))
                        : n.type === `projectionDefinition` &&
                          typeof e == `string` &&
                          (t = sr.parse(e)),
              {
                globalStateRefs: /* @__PURE__ */ new Set(),
                _globalState: null,
                kind: `constant`,
                evaluate: () => t,
              }
            );
          }
        })(t === void 0 ? e.specification.default : t, n, e.specification, r)));
    }
    isDataDriven() {
      return this.expression.kind === `source` || this.expression.kind === `composite`;
    }
    getGlobalStateRefs() {
      return this.expression.globalStateRefs || /* @__PURE__ */ new Set();
    }
    readsGlobalState(e) {
      let t = this.getGlobalStateRefs();
      return e.some((e) => t.has(e));
    }
    possiblyEvaluate(e, t, n) {
      return this.property.possiblyEvaluate(this, e, t, n);
    }
  },
  vl = class {
    constructor(e, t, n) {
      ((this.property = e), (this.value = new _l(e, void 0, t, n)));
    }
    transitioned(e, t) {
      return t.value === this.value
        ? t
        : new bl(this.property, this.value, t, { ...e.transition, ...this.transition }, e.now);
    }
    untransitioned() {
      return new bl(this.property, this.value, null, {}, 0);
    }
  },
  yl = class {
    constructor(e, t, n) {
      ((this._properties = e),
        (this._values = Object.create(e.defaultTransitionablePropertyValues)),
        (this._globalState = n),
        (this._rootKey = t));
    }
    _propertyRootKey(e) {
      return `${this._rootKey}.${String(e)}`;
    }
    hasProperty(e) {
      return e in this._properties.defaultTransitionablePropertyValues;
    }
    getValue(e) {
      return b(this._values[e].value.value);
    }
    setValue(e, t) {
      (Object.hasOwn(this._values, e) ||
        (this._values[e] = new vl(
          this._values[e].property,
          this._propertyRootKey(e),
          this._globalState,
        )),
        (this._values[e].value = new _l(
          this._values[e].property,
          t === null ? void 0 : b(t),
          this._propertyRootKey(e),
          this._globalState,
        )));
    }
    setValues(e) {
      for (let t in e) {
        let n = e[t];
        t.endsWith(`-transition`)
          ? this.setTransition(t.slice(0, -11), n)
          : y(this._values[t].value.value, n) || this.setValue(t, n);
      }
    }
    getTransition(e) {
      return b(this._values[e].transition);
    }
    setTransition(e, t) {
      (Object.hasOwn(this._values, e) ||
        (this._values[e] = new vl(
          this._values[e].property,
          this._propertyRootKey(e),
          this._globalState,
        )),
        (this._values[e].transition = b(t) || void 0));
    }
    retainPriorGlobalState(e, t, n) {
      for (let r of Object.keys(n._values))
        for (let i = n._values[r]; i; i = i.prior) {
          let { value: n } = i;
          n.property.specification.transition &&
            !n.isDataDriven() &&
            n.expression._globalState === this._globalState &&
            n.readsGlobalState(e) &&
            (i.value = new _l(n.property, n.value, this._propertyRootKey(r), t));
        }
    }
    applyGlobalStateChange(e, t, n, r) {
      this.retainPriorGlobalState(e, t, n);
      let i = !1;
      for (let t of Object.keys(this._values)) {
        let { value: n } = this._values[t];
        n.readsGlobalState(e) && (this.setValue(t, n.value), (i = !0));
      }
      return i ? this.transitioned(r, n) : n;
    }
    serialize() {
      let e = {};
      for (let t of Object.keys(this._values)) {
        let n = this.getValue(t);
        n !== void 0 && (e[t] = n);
        let r = this.getTransition(t);
        r !== void 0 && (e[`${t}-transition`] = r);
      }
      return e;
    }
    transitioned(e, t) {
      let n = new xl(this._properties);
      for (let r of Object.keys(this._values))
        n._values[r] = this._values[r].transitioned(e, t._values[r]);
      return n;
    }
    untransitioned() {
      let e = new xl(this._properties);
      for (let t of Object.keys(this._values)) e._values[t] = this._values[t].untransitioned();
      return e;
    }
  },
  bl = class {
    constructor(e, t, n, r, i) {
      ((this.property = e),
        (this.value = t),
        (this.begin = i + r.delay || 0),
        (this.end = this.begin + r.duration || 0),
        e.specification.transition && (r.delay || r.duration) && (this.prior = n));
    }
    possiblyEvaluate(e, t, n) {
      let r = e.now || 0,
        i = this.value.possiblyEvaluate(e, t, n),
        a = this.prior;
      if (!a) return i;
      if (r > this.end || this.value.isDataDriven()) return ((this.prior = null), i);
      if (r < this.begin) return a.possiblyEvaluate(e, t, n);
      {
        let o = (r - this.begin) / (this.end - this.begin);
        return this.property.interpolate(
          a.possiblyEvaluate(e, t, n),
          i,
          (function (e) {
            if (e <= 0) return 0;
            if (e >= 1) return 1;
            let t = e * e,
              n = t * e;
            return 4 * (e < 0.5 ? n : 3 * (e - t) + n - 0.75);
          })(o),
        );
      }
    }
  },
  xl = class {
    constructor(e) {
      ((this._properties = e),
        (this._values = Object.create(e.defaultTransitioningPropertyValues)));
    }
    possiblyEvaluate(e, t, n) {
      let r = new wl(this._properties);
      for (let i of Object.keys(this._values))
        r._values[i] = this._values[i].possiblyEvaluate(e, t, n);
      return r;
    }
    hasTransition() {
      for (let e of Object.keys(this._values)) if (this._values[e].prior) return !0;
      return !1;
    }
  },
  Sl = class {
    constructor(e, t, n) {
      ((this._properties = e),
        (this._values = Object.create(e.defaultPropertyValues)),
        (this._globalState = n),
        (this._rootKey = t));
    }
    _propertyRootKey(e) {
      return `${this._rootKey}.${String(e)}`;
    }
    hasValue(e) {
      return this._values[e].value !== void 0;
    }
    hasProperty(e) {
      return e in this._properties.defaultPropertyValues;
    }
    getValue(e) {
      return b(this._values[e].value);
    }
    setValue(e, t) {
      this._values[e] = new _l(
        this._values[e].property,
        t === null ? void 0 : b(t),
        this._propertyRootKey(e),
        this._globalState,
      );
    }
    serialize() {
      let e = {};
      for (let t of Object.keys(this._values)) {
        let n = this.getValue(t);
        n !== void 0 && (e[t] = n);
      }
      return e;
    }
    possiblyEvaluate(e, t, n) {
      let r = new wl(this._properties);
      for (let i of Object.keys(this._values))
        r._values[i] = this._values[i].possiblyEvaluate(e, t, n);
      return r;
    }
  },
  Cl = class {
    constructor(e, t, n) {
      ((this.property = e), (this.value = t), (this.parameters = n));
    }
    isConstant() {
      return this.value.kind === `constant`;
    }
    constantOr(e) {
      return this.value.kind === `constant` ? this.value.value : e;
    }
    evaluate(e, t, n, r) {
      return this.property.evaluate(this.value, this.parameters, e, t, n, r);
    }
  },
  wl = class {
    constructor(e) {
      ((this._properties = e), (this._values = Object.create(e.defaultPossiblyEvaluatedValues)));
    }
    get(e) {
      return this._values[e];
    }
  };
function Tl(e) {
  if (Array.isArray(e)) return e.length;
  let t = e?.values;
  return Array.isArray(t) ? t.length : void 0;
}
function El(e, t) {
  let n = Tl(e),
    r = Tl(t);
  return n !== void 0 && r !== void 0 && n !== r;
}
var G = class {
    constructor(e, t) {
      ((this.specification = e), (this.name = t));
    }
    possiblyEvaluate(e, t) {
      if (e.isDataDriven()) throw Error(`Value should not be data driven`);
      return e.expression.evaluate(t);
    }
    interpolate(e, t, n) {
      if (e === void 0 || t === void 0) return;
      if (El(e, t))
        return (
          S(
            `Property "${this.name}" is trying to interpolate arrays of different lengths. Rendering may 'jump'.`,
          ),
          t
        );
      let r = this.specification.type,
        i = ai[r];
      return i ? i(e, t, n) : e;
    }
  },
  K = class {
    constructor(e, t, n) {
      ((this.specification = e), (this.name = t), (this.overrides = n));
    }
    possiblyEvaluate(e, t, n, r) {
      return e.expression.kind === `constant` || e.expression.kind === `camera`
        ? new Cl(this, { kind: `constant`, value: e.expression.evaluate(t, null, {}, n, r) }, t)
        : new Cl(this, e.expression, t);
    }
    interpolate(e, t, n) {
      if (e.value.kind !== `constant` || t.value.kind !== `constant`) return e;
      if (e.value.value === void 0 || t.value.value === void 0)
        return new Cl(this, { kind: `constant`, value: void 0 }, e.parameters);
      if (El(e.value.value, t.value.value))
        return (
          S(
            `Property "${this.name}" is trying to interpolate arrays of different lengths. Rendering may 'jump'.`,
          ),
          t
        );
      let r = this.specification.type,
        i = ai[r];
      if (i) {
        let r = i(e.value.value, t.value.value, n);
        return new Cl(this, { kind: `constant`, value: r }, e.parameters);
      }
      return e;
    }
    evaluate(e, t, n, r, i, a) {
      return e.kind === `constant` ? e.value : e.evaluate(t, n, r, i, a);
    }
  },
  eu = class extends K {
    possiblyEvaluate(e, t, n, r) {
      if (e.value === void 0) return new Cl(this, { kind: `constant`, value: void 0 }, t);
      if (e.expression.kind === `constant`) {
        let i = e.expression.evaluate(t, null, {}, n, r),
          a =
            e.property.specification.type === `resolvedImage` && typeof i != `string` ? i.name : i,
          o = this._calculate(a, a, a, t);
        return new Cl(this, { kind: `constant`, value: o }, t);
      }
      if (e.expression.kind === `camera`) {
        let n = this._calculate(
          e.expression.evaluate({ zoom: t.zoom - 1 }),
          e.expression.evaluate({ zoom: t.zoom }),
          e.expression.evaluate({ zoom: t.zoom + 1 }),
          t,
        );
        return new Cl(this, { kind: `constant`, value: n }, t);
      }
      return new Cl(this, e.expression, t);
    }
    evaluate(e, t, n, r, i, a) {
      if (e.kind === `source`) {
        let o = e.evaluate(t, n, r, i, a);
        return this._calculate(o, o, o, t);
      }
      return e.kind === `composite`
        ? this._calculate(
            e.evaluate({ zoom: Math.floor(t.zoom) - 1 }, n, r),
            e.evaluate({ zoom: Math.floor(t.zoom) }, n, r),
            e.evaluate({ zoom: Math.floor(t.zoom) + 1 }, n, r),
            t,
          )
        : e.value;
    }
    _calculate(e, t, n, r) {
      return r.zoom > r.zoomHistory.lastIntegerZoom ? { from: e, to: t } : { from: n, to: t };
    }
    interpolate(e) {
      return e;
    }
  },
  tu = class {
    constructor(e, t) {
      ((this.specification = e), (this.name = t));
    }
    possiblyEvaluate(e, t, n, r) {
      if (e.value !== void 0) {
        if (e.expression.kind === `constant`) {
          let i = e.expression.evaluate(t, null, {}, n, r);
          return this._calculate(i, i, i, t);
        }
        return this._calculate(
          e.expression.evaluate(new W(Math.floor(t.zoom - 1), t)),
          e.expression.evaluate(new W(Math.floor(t.zoom), t)),
          e.expression.evaluate(new W(Math.floor(t.zoom + 1), t)),
          t,
        );
      }
    }
    _calculate(e, t, n, r) {
      return r.zoom > r.zoomHistory.lastIntegerZoom ? { from: e, to: t } : { from: n, to: t };
    }
    interpolate(e) {
      return e;
    }
  },
  nu = class {
    constructor(e, t) {
      ((this.specification = e), (this.name = t));
    }
    possiblyEvaluate(e, t, n, r) {
      return !!e.expression.evaluate(t, null, {}, n, r);
    }
    interpolate() {
      return !1;
    }
  },
  ru = class {
    constructor(e) {
      ((this.properties = e),
        (this.defaultPropertyValues = {}),
        (this.defaultTransitionablePropertyValues = {}),
        (this.defaultTransitioningPropertyValues = {}),
        (this.defaultPossiblyEvaluatedValues = {}),
        (this.overridableProperties = []));
      for (let t in e) {
        let n = e[t];
        n.specification.overridable && this.overridableProperties.push(t);
        let r = (this.defaultPropertyValues[t] = new _l(n, void 0, n.name, void 0)),
          i = (this.defaultTransitionablePropertyValues[t] = new vl(n, n.name, void 0));
        ((this.defaultTransitioningPropertyValues[t] = i.untransitioned()),
          (this.defaultPossiblyEvaluatedValues[t] = r.possiblyEvaluate({})));
      }
    }
  };
(U(`DataDrivenProperty`, K),
  U(`DataConstantProperty`, G),
  U(`CrossFadedDataDrivenProperty`, eu),
  U(`CrossFadedProperty`, tu),
  U(`ColorRampProperty`, nu));
const iu = ` is a PAINT property not a LAYOUT property. Use get/setPaintProperty instead?`,
  au = ` is a LAYOUT property not a PAINT property. Use get/setLayoutProperty instead?`;
var ou = class extends ce {
  constructor(e, t, n) {
    if (
      (super(),
      (this.id = e.id),
      (this.type = e.type),
      (this._globalState = n),
      (this._featureFilter = {
        filter: () => !0,
        needGeometry: !1,
        needCamera: !1,
        getGlobalStateRefs: () => /* @__PURE__ */ new Set(),
      }),
      (this._visibilityExpression = (function (e, t, n) {
        return new wc(e, t, n);
      })(this.visibility, `layers[${this.id}].layout.visibility`, n)),
      e.type !== `custom` &&
        ((this.metadata = e.metadata),
        (this.minzoom = e.minzoom),
        (this.maxzoom = e.maxzoom),
        e.type !== `background` &&
          ((this.source = e.source),
          (this.sourceLayer = e[`source-layer`]),
          (this.filter = e.filter),
          (this._featureFilter = pc(e.filter, `layers[${this.id}].filter`, n))),
        t.layout && (this._unevaluatedLayout = new Sl(t.layout, `layers[${this.id}].layout`, n)),
        t.paint))
    ) {
      this._transitionablePaint = new yl(t.paint, `layers[${this.id}].paint`, n);
      for (let t in e.paint) this.setPaintProperty(t, e.paint[t]);
      for (let t in e.layout) this.setLayoutProperty(t, e.layout[t]);
      ((this._transitioningPaint = this._transitionablePaint.untransitioned()),
        (this.paint = new wl(t.paint)));
    }
  }
  setFilter(e) {
    ((this._featureFilter = pc(e, `layers[${this.id}].filter`, this._globalState)),
      (this.filter = e));
  }
  getTileFilter() {
    if (!this._featureFilter.needCamera) return this._featureFilter;
    let e = `layers[${this.id}].filter`;
    return pc(
      (function (e, t) {
        if (e == null) return;
        if (!cc(e)) return e;
        let n = Ts(e, t, fc);
        if (n.result === `error`) return e;
        let r = n.value.expression;
        if (ss(r, To)) return e;
        if (!(r instanceof Eo && r.name === `all`)) return;
        let i = e.slice(1).filter((e, t) => ss(r.args[t], To));
        return i.length > 0 ? [`all`, ...i] : void 0;
      })(this.filter, e),
      e,
      this._globalState,
    );
  }
  getCrossfadeParameters() {
    return this._crossfadeParameters;
  }
  getLayoutProperty(e) {
    if (e === `visibility`) return this.visibility;
    if (this._transitionablePaint?.hasProperty(e)) throw Error(e + iu);
    if (!this._unevaluatedLayout)
      throw Error(
        `Cannot get layout property "${e}" on layer type "${this.type}" which has no layout properties.`,
      );
    return this._unevaluatedLayout.getValue(e);
  }
  getLayoutAffectingGlobalStateRefs() {
    let e = /* @__PURE__ */ new Set();
    for (let t of this._visibilityExpression.getGlobalStateRefs()) e.add(t);
    if (this._unevaluatedLayout)
      for (let t in this._unevaluatedLayout._values) {
        let n = this._unevaluatedLayout._values[t];
        for (let t of n.getGlobalStateRefs()) e.add(t);
      }
    for (let t of this._featureFilter.getGlobalStateRefs()) e.add(t);
    return e;
  }
  getPaintAffectingGlobalStateRefs() {
    let e = new globalThis.Map();
    if (this._transitionablePaint)
      for (let t in this._transitionablePaint._values) {
        let n = this._transitionablePaint._values[t].value;
        for (let r of n.getGlobalStateRefs()) {
          let i = e.get(r) ?? [];
          (i.push({ name: t, value: n.value }), e.set(r, i));
        }
      }
    return e;
  }
  getVisibilityAffectingGlobalStateRefs() {
    return this._visibilityExpression.getGlobalStateRefs();
  }
  setLayoutProperty(e, t) {
    e === `visibility`
      ? ((this.visibility = t),
        this._visibilityExpression.setValue(t),
        this.recalculateVisibility())
      : this._transitionablePaint?.hasProperty(e)
        ? this.fire(new se(/* @__PURE__ */ Error(e + iu)))
        : this._unevaluatedLayout.setValue(e, t);
  }
  getPaintProperty(e) {
    if (e.endsWith(`-transition`)) {
      let t = e.slice(0, -11);
      if (t === `visibility` || this._unevaluatedLayout?.hasProperty(t)) throw Error(e + au);
      return this._transitionablePaint.getTransition(t);
    }
    if (e === `visibility` || this._unevaluatedLayout?.hasProperty(e)) throw Error(e + au);
    return this._transitionablePaint.getValue(e);
  }
  setPaintProperty(e, t) {
    if (e === `visibility` || this._unevaluatedLayout?.hasProperty(e))
      return (this.fire(new se(/* @__PURE__ */ Error(e + au))), !1);
    if (e.endsWith(`-transition`))
      return (this._transitionablePaint.setTransition(e.slice(0, -11), t || void 0), !1);
    {
      let n = this._transitionablePaint._values[e],
        r = n.property.specification[`property-type`] === `cross-faded-data-driven`,
        i = n.value.isDataDriven(),
        a = n.value;
      (this._transitionablePaint.setValue(e, t), this._handleSpecialPaintPropertyUpdate(e));
      let o = this._transitionablePaint._values[e].value;
      return o.isDataDriven() || i || r || this._paintPropertyRequiresRelayout(e, a, o);
    }
  }
  _handleSpecialPaintPropertyUpdate(e) {}
  _paintPropertyRequiresRelayout(e, t, n) {
    return !1;
  }
  isHidden(e = this.minzoom, t = !1) {
    return (this.minzoom && e < (t ? Math.floor(this.minzoom) : this.minzoom)) ||
      (this.maxzoom && e >= this.maxzoom)
      ? !0
      : this._evaluatedVisibility === `none`;
  }
  updateTransitions(e) {
    this._transitioningPaint = this._transitionablePaint.transitioned(e, this._transitioningPaint);
  }
  retainPriorGlobalState(e, t) {
    this._transitionablePaint?.retainPriorGlobalState(e, t, this._transitioningPaint);
  }
  hasTransition() {
    return this._transitioningPaint.hasTransition();
  }
  recalculateVisibility() {
    this._evaluatedVisibility = this._visibilityExpression.evaluate();
  }
  recalculate(e, t) {
    (e.getCrossfadeParameters && (this._crossfadeParameters = e.getCrossfadeParameters()),
      this._unevaluatedLayout &&
        (this.layout = this._unevaluatedLayout.possiblyEvaluate(e, void 0, t)),
      (this.paint = this._transitioningPaint.possiblyEvaluate(e, void 0, t)));
  }
  serialize() {
    let e = {
      id: this.id,
      type: this.type,
      source: this.source,
      'source-layer': this.sourceLayer,
      metadata: this.metadata,
      minzoom: this.minzoom,
      maxzoom: this.maxzoom,
      filter: this.filter,
      layout: this._unevaluatedLayout?.serialize(),
      paint: this._transitionablePaint?.serialize(),
    };
    return (
      this.visibility && ((e.layout ||= {}), (e.layout.visibility = this.visibility)),
      (function (e, t, n) {
        let r = {};
        for (let n in e) t.call(this, e[n], n, e) && (r[n] = e[n]);
        return r;
      })(
        e,
        (e, t) =>
          e !== void 0 &&
          !(t === `layout` && !Object.keys(e).length) &&
          !(t === `paint` && !Object.keys(e).length),
      )
    );
  }
  is3D() {
    return !1;
  }
  isTileClipped() {
    return !1;
  }
  isRenderedToTexture() {
    return !1;
  }
  hasOffscreenPass() {
    return !1;
  }
  resize() {}
  isStateDependent() {
    for (let e in this.paint._values) {
      let t = this.paint.get(e);
      if (
        t instanceof Cl &&
        us(t.property.specification) &&
        (t.value.kind === `source` || t.value.kind === `composite`) &&
        t.value.isStateDependent
      )
        return !0;
    }
    return !1;
  }
};
function su(e, t) {
  for (let n of e) if (_u(t, n)) return !0;
  for (let n of t) if (_u(e, n)) return !0;
  return fu(e, t);
}
function cu(e, t, n) {
  return _u(e, t) ? !0 : mu(t, e, n);
}
function lu(e, t) {
  if (e.length === 1) return gu(t, e[0]);
  for (let n of t) for (let t of n) if (_u(e, t)) return !0;
  for (let n of e) if (gu(t, n)) return !0;
  for (let n of t) if (fu(e, n)) return !0;
  return !1;
}
function uu(e, t, n) {
  for (let r of t) {
    if (e.length >= 3) {
      for (let t of r) if (_u(e, t)) return !0;
    }
    if (du(e, r, n)) return !0;
  }
  return !1;
}
function du(e, t, n) {
  if (e.length > 1) {
    if (fu(e, t)) return !0;
    for (let r of t) if (mu(r, e, n)) return !0;
  }
  for (let r of e) if (mu(r, t, n)) return !0;
  return !1;
}
function fu(e, t) {
  if (e.length === 0 || t.length === 0) return !1;
  for (let n = 0; n < e.length - 1; n++) {
    let r = e[n],
      i = e[n + 1];
    for (let e = 0; e < t.length - 1; e++) if (pu(r, i, t[e], t[e + 1])) return !0;
  }
  return !1;
}
function pu(e, t, n, r) {
  return C(e, n, r) !== C(t, n, r) && C(e, t, n) !== C(e, t, r);
}
function mu(e, t, n) {
  let r = n * n;
  if (t.length === 1) return e.distSqr(t[0]) < r;
  for (let n = 1; n < t.length; n++) if (hu(e, t[n - 1], t[n]) < r) return !0;
  return !1;
}
function hu(e, t, n) {
  let r = t.distSqr(n);
  if (r === 0) return e.distSqr(t);
  let i = ((e.x - t.x) * (n.x - t.x) + (e.y - t.y) * (n.y - t.y)) / r;
  return i < 0 ? e.distSqr(t) : i > 1 ? e.distSqr(n) : e.distSqr(n.sub(t)._mult(i)._add(t));
}
function gu(e, t) {
  let n = !1,
    r,
    i,
    a;
  for (let o of e) {
    r = o;
    for (let e = 0, o = r.length - 1; e < r.length; o = e++)
      ((i = r[e]),
        (a = r[o]),
        i.y > t.y != a.y > t.y &&
          t.x < ((a.x - i.x) * (t.y - i.y)) / (a.y - i.y) + i.x &&
          (n = !n));
  }
  return n;
}
function _u(e, t) {
  let n = !1;
  for (let r = 0, i = e.length - 1; r < e.length; i = r++) {
    let a = e[r],
      o = e[i];
    a.y > t.y != o.y > t.y && t.x < ((o.x - a.x) * (t.y - a.y)) / (o.y - a.y) + a.x && (n = !n);
  }
  return n;
}
function vu(e, t, n) {
  let r = n[0],
    i = n[2];
  if (
    (e.x < r.x && t.x < r.x) ||
    (e.x > i.x && t.x > i.x) ||
    (e.y < r.y && t.y < r.y) ||
    (e.y > i.y && t.y > i.y)
  )
    return !1;
  let a = C(e, t, n[0]);
  return a !== C(e, t, n[1]) || a !== C(e, t, n[2]) || a !== C(e, t, n[3]);
}
var yu = class e {
  constructor() {
    ((this.minX = 1 / 0), (this.maxX = -1 / 0), (this.minY = 1 / 0), (this.maxY = -1 / 0));
  }
  extend(e) {
    return (
      (this.minX = Math.min(this.minX, e.x)),
      (this.minY = Math.min(this.minY, e.y)),
      (this.maxX = Math.max(this.maxX, e.x)),
      (this.maxY = Math.max(this.maxY, e.y)),
      this
    );
  }
  expandBy(e) {
    return (
      (this.minX -= e),
      (this.minY -= e),
      (this.maxX += e),
      (this.maxY += e),
      (this.minX > this.maxX || this.minY > this.maxY) &&
        ((this.minX = 1 / 0), (this.maxX = -1 / 0), (this.minY = 1 / 0), (this.maxY = -1 / 0)),
      this
    );
  }
  shrinkBy(e) {
    return this.expandBy(-e);
  }
  map(t) {
    let n = new e();
    return (
      n.extend(t(new c(this.minX, this.minY))),
      n.extend(t(new c(this.maxX, this.minY))),
      n.extend(t(new c(this.minX, this.maxY))),
      n.extend(t(new c(this.maxX, this.maxY))),
      n
    );
  }
  static fromPoints(t) {
    let n = new e();
    for (let e of t) n.extend(e);
    return n;
  }
  contains(e) {
    return e.x >= this.minX && e.x <= this.maxX && e.y >= this.minY && e.y <= this.maxY;
  }
  empty() {
    return this.minX > this.maxX;
  }
  width() {
    return this.maxX - this.minX;
  }
  height() {
    return this.maxY - this.minY;
  }
  covers(e) {
    return (
      !this.empty() &&
      !e.empty() &&
      e.minX >= this.minX &&
      e.maxX <= this.maxX &&
      e.minY >= this.minY &&
      e.maxY <= this.maxY
    );
  }
  intersects(e) {
    return (
      !this.empty() &&
      !e.empty() &&
      e.minX <= this.maxX &&
      e.maxX >= this.minX &&
      e.minY <= this.maxY &&
      e.maxY >= this.minY
    );
  }
};
const bu = 6371008.8;
var xu = class e {
  constructor(e, t) {
    if (isNaN(e) || isNaN(t)) throw Error(`Invalid LngLat object: (${e}, ${t})`);
    if (((this.lng = +e), (this.lat = +t), this.lat > 90 || this.lat < -90))
      throw Error(`Invalid LngLat latitude value: must be between -90 and 90`);
  }
  wrap() {
    return new e(
      (function (e, t, n) {
        let r = ((((e - t) % 360) + 360) % 360) + t;
        return r === t ? n : r;
      })(this.lng, -180, 180),
      this.lat,
    );
  }
  toArray() {
    return [this.lng, this.lat];
  }
  toString() {
    return `LngLat(${this.lng}, ${this.lat})`;
  }
  distanceTo(e) {
    let t = Math.PI / 180,
      n = this.lat * t,
      r = e.lat * t,
      i = (e.lng - this.lng) * t,
      a = Math.sin(n),
      o = Math.cos(n),
      s = Math.sin(r),
      c = Math.cos(r),
      l = Math.cos(i),
      u = c * Math.sin(i),
      d = o * s - a * c * l,
      f = Math.sqrt(u * u + d * d),
      p = a * s + o * c * l;
    return bu * Math.atan2(f, p);
  }
  static convert(t) {
    if (t instanceof e) return t;
    if (Array.isArray(t) && (t.length === 2 || t.length === 3))
      return new e(Number(t[0]), Number(t[1]));
    if (!Array.isArray(t) && typeof t == `object` && t)
      return new e(Number(`lng` in t ? t.lng : t.lon), Number(t.lat));
    throw Error(
      '`LngLatLike` argument must be specified as a LngLat instance, an object {lng: <lng>, lat: <lat>}, an object {lon: <lng>, lat: <lat>}, or an array of [<lng>, <lat>]',
    );
  }
};
const Su = 6378137,
  Cu = { origin: [-Math.PI * Su, Math.PI * Su], extentAtZoom0: 2 * Math.PI * Su },
  wu = 2 * Math.PI * bu;
function Tu(e) {
  return wu * Math.cos((e * Math.PI) / 180);
}
function Eu(e) {
  return (180 + e) / 360;
}
function ed(e) {
  return (180 - (180 / Math.PI) * Math.log(Math.tan(Math.PI / 4 + (e * Math.PI) / 360))) / 360;
}
function td(e, t) {
  return e / Tu(t);
}
function nd(e) {
  return e * 360 - 180;
}
function rd(e) {
  let t = 180 - e * 360;
  return (360 / Math.PI) * Math.atan(Math.exp((t * Math.PI) / 180)) - 90;
}
function id(e) {
  return 1 / Math.cos((e * Math.PI) / 180);
}
var ad = class e {
  constructor(e, t, n = 0) {
    ((this.x = +e), (this.y = +t), (this.z = +n));
  }
  static fromLngLat(t, n = 0) {
    let r = xu.convert(t);
    return new e(Eu(r.lng), ed(r.lat), td(n, r.lat));
  }
  toLngLat() {
    return new xu(nd(this.x), rd(this.y));
  }
  toAltitude() {
    return (function (e, t) {
      return e * Tu(rd(t));
    })(this.z, this.y);
  }
  meterInMercatorCoordinateUnits() {
    return (1 / wu) * id(rd(this.y));
  }
};
const od = new (class {
  constructor() {
    ((this.name = `mercator`), (this.wraps = !0), (this.tileMatrixSet = Cu));
  }
  worldFromLngLat(e, t, n) {
    return new ad(Eu(e), ed(t), n === void 0 ? 0 : td(n, t));
  }
  lngLatFromWorld(e, t) {
    return new xu(nd(e), rd(t));
  }
  hasLngLat(e, t) {
    return !0;
  }
  metersPerWorldUnit(e, t) {
    return 1 / ((1 / wu) * id(rd(t)));
  }
  worldZFromAltitude(e, t) {
    return td(e, t.lat);
  }
})();
var sd = class {
    constructor(e, t, n) {
      if (e < 0 || e > 25 || n < 0 || n >= 2 ** e || t < 0 || t >= 2 ** e)
        throw Error(
          `x=${t}, y=${n}, z=${e} outside of bounds. 0<=x<${2 ** e}, 0<=y<${2 ** e} 0<=z<=25 `,
        );
      ((this.z = e), (this.x = t), (this.y = n), (this.key = ud(0, e, e, t, n)));
    }
    equals(e) {
      return this.z === e.z && this.x === e.x && this.y === e.y;
    }
    url(e, t, n, r = Cu) {
      let i = (function (e, t, n) {
        let r = ``;
        for (let i = e; i > 0; i--) {
          let e = 1 << (i - 1);
          r += (t & e ? 1 : 0) + (n & e ? 2 : 0);
        }
        return r;
      })(this.z, this.x, this.y);
      return e[(this.x + this.y) % e.length]
        .replace(/{prefix}/g, (this.x % 16).toString(16) + (this.y % 16).toString(16))
        .replace(/{z}/g, String(this.z))
        .replace(/{x}/g, String(this.x))
        .replace(/{y}/g, String(n === `tms` ? 2 ** this.z - this.y - 1 : this.y))
        .replace(/{ratio}/g, t > 1 ? `@2x` : ``)
        .replace(/{quadkey}/g, i)
        .replace(/{bbox-epsg-3857}/g, () => dd(this.x, this.y, this.z, Cu))
        .replace(/{bbox}/g, () => dd(this.x, this.y, this.z, r));
    }
    isChildOf(e) {
      let t = this.z - e.z;
      return t > 0 && e.x === this.x >> t && e.y === this.y >> t;
    }
    getTilePoint(e) {
      let t = 2 ** this.z;
      return new c((e.x * t - this.x) * m, (e.y * t - this.y) * m);
    }
    toString() {
      return `${this.z}/${this.x}/${this.y}`;
    }
  },
  cd = class {
    constructor(e, t) {
      ((this.wrap = e), (this.canonical = t), (this.key = ud(e, t.z, t.z, t.x, t.y)));
    }
  },
  ld = class e {
    constructor(e, t, n, r, i) {
      if (((this.terrainRttPosMatrix32f = null), e < n))
        throw Error(`overscaledZ should be >= z; overscaledZ = ${e}; z = ${n}`);
      ((this.overscaledZ = e),
        (this.wrap = t),
        (this.canonical = new sd(n, +r, +i)),
        (this.key = ud(t, e, n, r, i)));
    }
    clone() {
      return new e(
        this.overscaledZ,
        this.wrap,
        this.canonical.z,
        this.canonical.x,
        this.canonical.y,
      );
    }
    equals(e) {
      return (
        this.overscaledZ === e.overscaledZ &&
        this.wrap === e.wrap &&
        this.canonical.equals(e.canonical)
      );
    }
    scaledTo(t) {
      if (t > this.overscaledZ)
        throw Error(
          `targetZ > this.overscaledZ; targetZ = ${t}; overscaledZ = ${this.overscaledZ}`,
        );
      let n = this.canonical.z - t;
      return t > this.canonical.z
        ? new e(t, this.wrap, this.canonical.z, this.canonical.x, this.canonical.y)
        : new e(t, this.wrap, t, this.canonical.x >> n, this.canonical.y >> n);
    }
    isOverscaled() {
      return this.overscaledZ > this.canonical.z;
    }
    calculateScaledKey(e, t) {
      if (e > this.overscaledZ)
        throw Error(
          `targetZ > this.overscaledZ; targetZ = ${e}; overscaledZ = ${this.overscaledZ}`,
        );
      let n = this.canonical.z - e;
      return e > this.canonical.z
        ? ud(this.wrap * +t, e, this.canonical.z, this.canonical.x, this.canonical.y)
        : ud(this.wrap * +t, e, e, this.canonical.x >> n, this.canonical.y >> n);
    }
    isChildOf(e) {
      if (e.wrap !== this.wrap || this.overscaledZ - e.overscaledZ <= 0) return !1;
      if (e.overscaledZ === 0) return this.overscaledZ > 0;
      let t = this.canonical.z - e.canonical.z;
      return t < 0
        ? !1
        : e.canonical.x === this.canonical.x >> t && e.canonical.y === this.canonical.y >> t;
    }
    children(t) {
      if (this.overscaledZ >= t)
        return [
          new e(
            this.overscaledZ + 1,
            this.wrap,
            this.canonical.z,
            this.canonical.x,
            this.canonical.y,
          ),
        ];
      let n = this.canonical.z + 1,
        r = this.canonical.x * 2,
        i = this.canonical.y * 2;
      return [
        new e(n, this.wrap, n, r, i),
        new e(n, this.wrap, n, r + 1, i),
        new e(n, this.wrap, n, r, i + 1),
        new e(n, this.wrap, n, r + 1, i + 1),
      ];
    }
    isLessThan(e) {
      return this.wrap < e.wrap
        ? !0
        : this.wrap > e.wrap
          ? !1
          : this.overscaledZ < e.overscaledZ
            ? !0
            : this.overscaledZ > e.overscaledZ
              ? !1
              : this.canonical.x < e.canonical.x
                ? !0
                : this.canonical.x > e.canonical.x
                  ? !1
                  : this.canonical.y < e.canonical.y;
    }
    wrapped() {
      return new e(this.overscaledZ, 0, this.canonical.z, this.canonical.x, this.canonical.y);
    }
    unwrapTo(t) {
      return new e(this.overscaledZ, t, this.canonical.z, this.canonical.x, this.canonical.y);
    }
    overscaleFactor() {
      return 2 ** (this.overscaledZ - this.canonical.z);
    }
    toUnwrapped() {
      return new cd(this.wrap, this.canonical);
    }
    toString() {
      return `${this.overscaledZ}/${this.canonical.x}/${this.canonical.y}`;
    }
    getTilePoint(e) {
      return this.canonical.getTilePoint(new ad(e.x - this.wrap, e.y));
    }
    normalizeCoordinates(t, n, r = m) {
      if (t >= 0 && t < r && n >= 0 && n < r) return { tileID: this, x: t, y: n };
      let i = Math.floor(t / r),
        a = Math.floor(n / r),
        o = t - i * r,
        s = n - a * r,
        c = this.canonical.z,
        l = 1 << c,
        u = this.canonical.y + a;
      if (u < 0 || u >= l) return null;
      let d = this.canonical.x + i,
        f = this.wrap;
      return (
        d < 0
          ? ((f -= Math.ceil(-d / l)), (d = ((d % l) + l) % l))
          : d >= l && ((f += Math.floor(d / l)), (d %= l)),
        { tileID: new e(this.overscaledZ, f, c, d, u), x: o, y: s }
      );
    }
  };
function ud(e, t, n, r, i) {
  (e *= 2) < 0 && (e = e * -1 - 1);
  let a = 1 << n;
  return (a * a * e + a * i + r).toString(36) + n.toString(36) + t.toString(36);
}
function dd(e, t, n, r) {
  let i = 2 ** n,
    a = r.extentAtZoom0 / i,
    [o, s] = r.origin,
    c = s - r.extentAtZoom0,
    l = i - t - 1;
  return `${o + e * a},${c + l * a},${o + (e + 1) * a},${c + (l + 1) * a}`;
}
(U(`CanonicalTileID`, sd), U(`OverscaledTileID`, ld, { omit: [`terrainRttPosMatrix32f`] }));
const fd = /* @__PURE__ */ new WeakMap();
function pd(e) {
  let t = fd.get(e);
  return (
    t ||
      ((t = {
        posMatrices: /* @__PURE__ */ new Map(),
        alignedPosMatrices: /* @__PURE__ */ new Map(),
        fogMatrices: /* @__PURE__ */ new Map(),
      }),
      fd.set(e, t)),
    t
  );
}
function md(e, t, n = !1, r = !1) {
  let i = t.key ?? ud(t.wrap, t.canonical.z, t.canonical.z, t.canonical.x, t.canonical.y),
    a = n ? pd(e).alignedPosMatrices : pd(e).posMatrices;
  if (a.has(i)) {
    let e = a.get(i);
    return r ? e.f32 : e.f64;
  }
  let o = (function (e, t) {
    let n = e.canonical,
      r =
        t /
        (function (e) {
          return 2 ** e;
        })(n.z),
      i = n.x + 2 ** n.z * e.wrap,
      a = /* @__PURE__ */ new Float64Array(16);
    return (
      f(a),
      (function (e, t, n) {
        var r = n[0],
          i = n[1],
          a = n[2],
          o,
          s,
          c,
          l,
          u,
          d,
          f,
          p,
          m,
          h,
          g,
          _;
        return (
          t === e
            ? ((e[12] = t[0] * r + t[4] * i + t[8] * a + t[12]),
              (e[13] = t[1] * r + t[5] * i + t[9] * a + t[13]),
              (e[14] = t[2] * r + t[6] * i + t[10] * a + t[14]),
              (e[15] = t[3] * r + t[7] * i + t[11] * a + t[15]))
            : ((o = t[0]),
              (s = t[1]),
              (c = t[2]),
              (l = t[3]),
              (u = t[4]),
              (d = t[5]),
              (f = t[6]),
              (p = t[7]),
              (m = t[8]),
              (h = t[9]),
              (g = t[10]),
              (_ = t[11]),
              (e[0] = o),
              (e[1] = s),
              (e[2] = c),
              (e[3] = l),
              (e[4] = u),
              (e[5] = d),
              (e[6] = f),
              (e[7] = p),
              (e[8] = m),
              (e[9] = h),
              (e[10] = g),
              (e[11] = _),
              (e[12] = o * r + u * i + m * a + t[12]),
              (e[13] = s * r + d * i + h * a + t[13]),
              (e[14] = c * r + f * i + g * a + t[14]),
              (e[15] = l * r + p * i + _ * a + t[15])),
          e
        );
      })(a, a, [i * r, n.y * r, 0]),
      (function (e, t, n) {
        var r = n[0],
          i = n[1],
          a = n[2];
        return (
          (e[0] = t[0] * r),
          (e[1] = t[1] * r),
          (e[2] = t[2] * r),
          (e[3] = t[3] * r),
          (e[4] = t[4] * i),
          (e[5] = t[5] * i),
          (e[6] = t[6] * i),
          (e[7] = t[7] * i),
          (e[8] = t[8] * a),
          (e[9] = t[9] * a),
          (e[10] = t[10] * a),
          (e[11] = t[11] * a),
          (e[12] = t[12]),
          (e[13] = t[13]),
          (e[14] = t[14]),
          (e[15] = t[15]),
          e
        );
      })(a, a, [r / m, r / m, 1]),
      a
    );
  })(t, e.worldSize);
  (function (e, t, n) {
    var r = t[0],
      i = t[1],
      a = t[2],
      o = t[3],
      s = t[4],
      c = t[5],
      l = t[6],
      u = t[7],
      d = t[8],
      f = t[9],
      p = t[10],
      m = t[11],
      h = t[12],
      g = t[13],
      _ = t[14],
      v = t[15],
      y = n[0],
      b = n[1],
      x = n[2],
      S = n[3];
    return (
      (e[0] = y * r + b * s + x * d + S * h),
      (e[1] = y * i + b * c + x * f + S * g),
      (e[2] = y * a + b * l + x * p + S * _),
      (e[3] = y * o + b * u + x * m + S * v),
      (y = n[4]),
      (b = n[5]),
      (x = n[6]),
      (S = n[7]),
      (e[4] = y * r + b * s + x * d + S * h),
      (e[5] = y * i + b * c + x * f + S * g),
      (e[6] = y * a + b * l + x * p + S * _),
      (e[7] = y * o + b * u + x * m + S * v),
      (y = n[8]),
      (b = n[9]),
      (x = n[10]),
      (S = n[11]),
      (e[8] = y * r + b * s + x * d + S * h),
      (e[9] = y * i + b * c + x * f + S * g),
      (e[10] = y * a + b * l + x * p + S * _),
      (e[11] = y * o + b * u + x * m + S * v),
      (y = n[12]),
      (b = n[13]),
      (x = n[14]),
      (S = n[15]),
      (e[12] = y * r + b * s + x * d + S * h),
      (e[13] = y * i + b * c + x * f + S * g),
      (e[14] = y * a + b * l + x * p + S * _),
      (e[15] = y * o + b * u + x * m + S * v),
      e
    );
  })(o, n ? e.alignedModelViewProjectionMatrix : e.modelViewProjectionMatrix, o);
  let s = { f64: o, f32: new Float32Array(o) };
  return (a.set(i, s), r ? s.f32 : s.f64);
}
function hd(e) {
  return 1 + e / bu;
}
f(/* @__PURE__ */ new Float32Array(16));
function gd(e, t, n) {
  let r = t.paint.get(e).value;
  return r.kind === `constant` ? r.value : n.programConfigurations.get(t.id).getMaxValue(e);
}
function _d(e) {
  return Math.sqrt(e[0] * e[0] + e[1] * e[1]);
}
function vd(e, t, n, r, i) {
  if (!t[0] && !t[1]) return e;
  let a = c.convert(t)._mult(i);
  n === `viewport` && a._rotate(-r);
  let o = [];
  for (let t of e) o.push(t.sub(a));
  return o;
}
function yd(e) {
  let t = [];
  for (let n = 0; n < e.length; n++) {
    let r = e[n],
      i = t.at(-1);
    (n === 0 || (i && !r.equals(i))) && t.push(r);
  }
  return t;
}
function bd(e, t, n, r, i) {
  let a = e.projection === `globe` ? (e.globeness > 0 ? e.verticalPerspective : e.mercator) : e;
  return a.projection === `mercator`
    ? (function (e, t, n, r, i) {
        let a = md(e, r),
          o = [t, n, i ?? 0, 1];
        i == null
          ? (function (e, t, n) {
              let r = t[0],
                i = t[1];
              return (
                (e[0] = n[0] * r + n[4] * i + n[12]),
                (e[1] = n[1] * r + n[5] * i + n[13]),
                (e[3] = n[3] * r + n[7] * i + n[15]),
                e
              );
            })(o, o, a)
          : p(o, o, a);
        let s = o[3];
        return { point: new c(o[0] / s, o[1] / s), signedDistanceFromCamera: s, isOccluded: !1 };
      })(a, t, n, r, i)
    : (function (e, t, n, r, i) {
        let a = r.canonical,
          o = (function (e, t, n, r, i) {
            let a = 1 / (1 << i),
              o = (e / m) * a + n * a,
              s = (t / m) * a + r * a,
              c = (function (e, t) {
                return ((e % t) + t) % t;
              })(o * Math.PI * 2 + Math.PI, Math.PI * 2),
              l = 2 * Math.atan(Math.exp(Math.PI - s * Math.PI * 2)) - Math.PI * 0.5,
              u = Math.cos(l),
              d = /* @__PURE__ */ new Float64Array(3);
            return ((d[0] = Math.sin(c) * u), (d[1] = Math.sin(l)), (d[2] = Math.cos(c) * u), d);
          })(t, n, a.x, a.y, a.z),
          s = hd(i ?? 0),
          l = o[0] * s,
          u = o[1] * s,
          d = o[2] * s,
          f = [l, u, d, 1],
          h;
        if ((p(f, f, e.modelViewProjectionMatrix), s <= 1)) {
          let t = e.clippingPlane;
          h = t[0] * o[0] + t[1] * o[1] + t[2] * o[2] + t[3] < 0;
        } else
          h = (function (e, t, n, r) {
            let i = e.cameraPosition,
              a = t - i[0],
              o = n - i[1],
              s = r - i[2],
              c = a * a + o * o + s * s;
            if (c === 0) return !1;
            let l = v(-(i[0] * a + i[1] * o + i[2] * s) / c, 0, 1),
              u = i[0] + l * a,
              d = i[1] + l * o,
              f = i[2] + l * s,
              p = (function (e) {
                return hd(
                  (function (e) {
                    return Math.min(0, e);
                  })(e),
                );
              })(e.elevation);
            return u * u + d * d + f * f < p * p;
          })(e, l, u, d);
        return {
          point: new c(f[0] / f[3], f[1] / f[3]),
          signedDistanceFromCamera: f[3],
          isOccluded: h,
        };
      })(a, t, n, r, i);
}
function xd({ queryGeometry: e, size: t }, n) {
  return cu(e, n, t);
}
function Sd(
  { queryGeometry: e, size: t, projectedCamera: n, unwrappedTileID: r, getElevation: i },
  a,
) {
  return cu(e, a, t * (Ed(a, n, r, i).signedDistanceFromCamera / n.cameraToCenterDistance));
}
function Cd(
  { queryGeometry: e, size: t, projectedCamera: n, unwrappedTileID: r, getElevation: i },
  a,
) {
  let o = Ed(a, n, r, i),
    s = t * (n.cameraToCenterDistance / o.signedDistanceFromCamera);
  return cu(e, ef(o.point, n), s);
}
function wd(
  { queryGeometry: e, size: t, projectedCamera: n, unwrappedTileID: r, getElevation: i },
  a,
) {
  return cu(e, ef(Ed(a, n, r, i).point, n), t);
}
function Td(e, t) {
  let { pitchAlignment: n = `map`, pitchScale: r = `map` } = e,
    i = n === `map` ? (r === `map` ? xd : Sd) : r === `map` ? Cd : wd;
  for (let n of t) for (let t of n) if (i(e, t)) return !0;
  return !1;
}
function Ed(e, t, n, r) {
  return bd(t, e.x, e.y, n, r?.(e.x, e.y));
}
function ef(e, t) {
  return new c((e.x * 0.5 + 0.5) * t.width, (-e.y * 0.5 + 0.5) * t.height);
}
let tf, nf;
var rf = {
    get paint() {
      return (nf ||= new ru({
        'circle-radius': new K(j.paint_circle[`circle-radius`], `circle-radius`),
        'circle-color': new K(j.paint_circle[`circle-color`], `circle-color`),
        'circle-blur': new K(j.paint_circle[`circle-blur`], `circle-blur`),
        'circle-opacity': new K(j.paint_circle[`circle-opacity`], `circle-opacity`),
        'circle-translate': new G(j.paint_circle[`circle-translate`], `circle-translate`),
        'circle-translate-anchor': new G(
          j.paint_circle[`circle-translate-anchor`],
          `circle-translate-anchor`,
        ),
        'circle-pitch-scale': new G(j.paint_circle[`circle-pitch-scale`], `circle-pitch-scale`),
        'circle-pitch-alignment': new G(
          j.paint_circle[`circle-pitch-alignment`],
          `circle-pitch-alignment`,
        ),
        'circle-stroke-width': new K(j.paint_circle[`circle-stroke-width`], `circle-stroke-width`),
        'circle-stroke-color': new K(j.paint_circle[`circle-stroke-color`], `circle-stroke-color`),
        'circle-stroke-opacity': new K(
          j.paint_circle[`circle-stroke-opacity`],
          `circle-stroke-opacity`,
        ),
      }));
    },
    get layout() {
      return (tf ||= new ru({
        'circle-sort-key': new K(j.layout_circle[`circle-sort-key`], `circle-sort-key`),
      }));
    },
  },
  af = class extends ou {
    constructor(e, t) {
      super(e, rf, t);
    }
    queryRadius(e) {
      return (
        gd(`circle-radius`, this, e) +
        gd(`circle-stroke-width`, this, e) +
        _d(this.paint.get(`circle-translate`))
      );
    }
    queryIntersectsFeature({
      queryGeometry: e,
      feature: t,
      featureState: n,
      geometry: r,
      projectedCamera: i,
      pixelsToTileUnits: a,
      unwrappedTileID: o,
      getElevation: s,
    }) {
      let c = vd(
          e,
          this.paint.get(`circle-translate`),
          this.paint.get(`circle-translate-anchor`),
          -i.bearingInRadians,
          a,
        ),
        l =
          this.paint.get(`circle-radius`).evaluate(t, n) +
          this.paint.get(`circle-stroke-width`).evaluate(t, n),
        u = this.paint.get(`circle-pitch-scale`),
        d = this.paint.get(`circle-pitch-alignment`),
        f,
        p;
      return (
        d === `map`
          ? ((f = c), (p = l * a))
          : ((f = (function (e, t, n, r) {
              return e.map((e) => ef(Ed(e, t, n, r).point, t));
            })(c, i, o, s)),
            (p = l)),
        Td(
          {
            queryGeometry: f,
            size: p,
            projectedCamera: i,
            unwrappedTileID: o,
            getElevation: s,
            pitchAlignment: d,
            pitchScale: u,
          },
          r,
        )
      );
    }
  };
let of, sf;
var cf = {
    get paint() {
      return (sf ||= new ru({
        'fill-antialias': new G(j.paint_fill[`fill-antialias`], `fill-antialias`),
        'fill-opacity': new K(j.paint_fill[`fill-opacity`], `fill-opacity`),
        'fill-layer-opacity': new G(j.paint_fill[`fill-layer-opacity`], `fill-layer-opacity`),
        'fill-layer-blend': new G(j.paint_fill[`fill-layer-blend`], `fill-layer-blend`),
        'fill-color': new K(j.paint_fill[`fill-color`], `fill-color`),
        'fill-outline-color': new K(j.paint_fill[`fill-outline-color`], `fill-outline-color`),
        'fill-translate': new G(j.paint_fill[`fill-translate`], `fill-translate`),
        'fill-translate-anchor': new G(
          j.paint_fill[`fill-translate-anchor`],
          `fill-translate-anchor`,
        ),
        'fill-pattern': new eu(j.paint_fill[`fill-pattern`], `fill-pattern`),
        'fill-rounded-corner-distance': new G(
          j.paint_fill[`fill-rounded-corner-distance`],
          `fill-rounded-corner-distance`,
        ),
      }));
    },
    get layout() {
      return (of ||= new ru({
        'fill-sort-key': new K(j.layout_fill[`fill-sort-key`], `fill-sort-key`),
      }));
    },
  },
  lf = class extends ou {
    constructor(e, t) {
      super(e, cf, t);
    }
    recalculate(e, t) {
      super.recalculate(e, t);
      let n = this.paint._values[`fill-outline-color`];
      n.value.kind === `constant` &&
        n.value.value === void 0 &&
        (this.paint._values[`fill-outline-color`] = this.paint._values[`fill-color`]);
    }
    _paintPropertyRequiresRelayout(e) {
      return e === `fill-rounded-corner-distance`;
    }
    queryRadius() {
      return _d(this.paint.get(`fill-translate`));
    }
    queryIntersectsFeature({
      queryGeometry: e,
      geometry: t,
      projectedCamera: n,
      pixelsToTileUnits: r,
    }) {
      return lu(
        vd(
          e,
          this.paint.get(`fill-translate`),
          this.paint.get(`fill-translate-anchor`),
          -n.bearingInRadians,
          r,
        ),
        t,
      );
    }
    isTileClipped() {
      return !0;
    }
    isRenderedToTexture() {
      return !0;
    }
  };
const uf = {
  Int8: Int8Array,
  Uint8: Uint8Array,
  Int16: Int16Array,
  Uint16: Uint16Array,
  Int32: Int32Array,
  Uint32: Uint32Array,
  Float32: Float32Array,
};
var df = class {
    constructor(e, t) {
      ((this._structArray = e),
        (this._pos1 = t * this.size),
        (this._pos2 = this._pos1 / 2),
        (this._pos4 = this._pos1 / 4),
        (this._pos8 = this._pos1 / 8));
    }
  },
  q = class {
    constructor() {
      ((this.isTransferred = !1), (this.capacity = -1), this.resize(0));
    }
    static serialize(e, t) {
      return (
        e._trim(),
        t && ((e.isTransferred = !0), t.push(e.arrayBuffer)),
        { length: e.length, arrayBuffer: e.arrayBuffer }
      );
    }
    static deserialize(e) {
      let t = Object.create(this.prototype);
      return (
        (t.arrayBuffer = e.arrayBuffer),
        (t.length = e.length),
        (t.capacity = e.arrayBuffer.byteLength / t.bytesPerElement),
        t._refreshViews(),
        t
      );
    }
    _trim() {
      this.length !== this.capacity &&
        ((this.capacity = this.length),
        (this.arrayBuffer = this.arrayBuffer.slice(0, this.length * this.bytesPerElement)),
        this._refreshViews());
    }
    clear() {
      this.length = 0;
    }
    resize(e) {
      (this.reserve(e), (this.length = e));
    }
    reserve(e) {
      if (e > this.capacity) {
        ((this.capacity = Math.max(e, Math.floor(this.capacity * 5), 128)),
          (this.arrayBuffer = new ArrayBuffer(this.capacity * this.bytesPerElement)));
        let t = this.uint8;
        (this._refreshViews(), t && this.uint8.set(t));
      }
    }
    _refreshViews() {
      throw Error(`_refreshViews() must be implemented by each concrete StructArray layout`);
    }
    freeBufferAfterUpload() {
      ((this.arrayBuffer = /* @__PURE__ */ new ArrayBuffer(0)), this._refreshViews());
    }
  };
function J(e, t = 1) {
  let n = 0,
    r = 0;
  return {
    members: e.map((e) => {
      let i = (function (e) {
          return uf[e].BYTES_PER_ELEMENT;
        })(e.type),
        a = (n = ff(n, Math.max(t, i))),
        o = e.components || 1;
      return (
        (r = Math.max(r, i)),
        (n += i * o),
        { name: e.name, type: e.type, components: o, offset: a }
      );
    }),
    size: ff(n, Math.max(r, t)),
    alignment: t,
  };
}
function ff(e, t) {
  return Math.ceil(e / t) * t;
}
var pf = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.int16 = new Int16Array(this.arrayBuffer)));
  }
  emplaceBack(e, t) {
    let n = this.length;
    return (this.resize(n + 1), this.emplace(n, e, t));
  }
  emplace(e, t, n) {
    let r = e * 2;
    return ((this.int16[r + 0] = t), (this.int16[r + 1] = n), e);
  }
};
((pf.prototype.bytesPerElement = 4), U(`StructArrayLayout2i4`, pf));
var mf = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.int16 = new Int16Array(this.arrayBuffer)));
  }
  emplaceBack(e, t, n) {
    let r = this.length;
    return (this.resize(r + 1), this.emplace(r, e, t, n));
  }
  emplace(e, t, n, r) {
    let i = e * 3;
    return ((this.int16[i + 0] = t), (this.int16[i + 1] = n), (this.int16[i + 2] = r), e);
  }
};
((mf.prototype.bytesPerElement = 6), U(`StructArrayLayout3i6`, mf));
var hf = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.int16 = new Int16Array(this.arrayBuffer)));
  }
  emplaceBack(e, t, n, r) {
    let i = this.length;
    return (this.resize(i + 1), this.emplace(i, e, t, n, r));
  }
  emplace(e, t, n, r, i) {
    let a = e * 4;
    return (
      (this.int16[a + 0] = t),
      (this.int16[a + 1] = n),
      (this.int16[a + 2] = r),
      (this.int16[a + 3] = i),
      e
    );
  }
};
((hf.prototype.bytesPerElement = 8), U(`StructArrayLayout4i8`, hf));
var gf = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.int16 = new Int16Array(this.arrayBuffer)));
  }
  emplaceBack(e, t, n, r, i, a) {
    let o = this.length;
    return (this.resize(o + 1), this.emplace(o, e, t, n, r, i, a));
  }
  emplace(e, t, n, r, i, a, o) {
    let s = e * 6;
    return (
      (this.int16[s + 0] = t),
      (this.int16[s + 1] = n),
      (this.int16[s + 2] = r),
      (this.int16[s + 3] = i),
      (this.int16[s + 4] = a),
      (this.int16[s + 5] = o),
      e
    );
  }
};
((gf.prototype.bytesPerElement = 12), U(`StructArrayLayout2i4i12`, gf));
var _f = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.int16 = new Int16Array(this.arrayBuffer)));
  }
  emplaceBack(e, t, n, r, i, a) {
    let o = this.length;
    return (this.resize(o + 1), this.emplace(o, e, t, n, r, i, a));
  }
  emplace(e, t, n, r, i, a, o) {
    let s = e * 6;
    return (
      (this.int16[s + 0] = t),
      (this.int16[s + 1] = n),
      (this.int16[s + 2] = r),
      (this.int16[s + 3] = i),
      (this.int16[s + 4] = a),
      (this.int16[s + 5] = o),
      e
    );
  }
};
((_f.prototype.bytesPerElement = 12), U(`StructArrayLayout4i2i12`, _f));
var vf = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.int16 = new Int16Array(this.arrayBuffer)),
      (this.int8 = new Int8Array(this.arrayBuffer)));
  }
  emplaceBack(e, t, n, r, i, a, o, s) {
    let c = this.length;
    return (this.resize(c + 1), this.emplace(c, e, t, n, r, i, a, o, s));
  }
  emplace(e, t, n, r, i, a, o, s, c) {
    let l = e * 5,
      u = e * 10;
    return (
      (this.int16[l + 0] = t),
      (this.int16[l + 1] = n),
      (this.uint8[u + 4] = r),
      (this.uint8[u + 5] = i),
      (this.uint8[u + 6] = a),
      (this.uint8[u + 7] = o),
      (this.int8[u + 8] = s),
      (this.int8[u + 9] = c),
      e
    );
  }
};
((vf.prototype.bytesPerElement = 10), U(`StructArrayLayout2i4ub2b10`, vf));
var yf = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.float32 = new Float32Array(this.arrayBuffer)));
  }
  emplaceBack(e, t) {
    let n = this.length;
    return (this.resize(n + 1), this.emplace(n, e, t));
  }
  emplace(e, t, n) {
    let r = e * 2;
    return ((this.float32[r + 0] = t), (this.float32[r + 1] = n), e);
  }
};
((yf.prototype.bytesPerElement = 8), U(`StructArrayLayout2f8`, yf));
var bf = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.float32 = new Float32Array(this.arrayBuffer)));
  }
  emplaceBack(e) {
    let t = this.length;
    return (this.resize(t + 1), this.emplace(t, e));
  }
  emplace(e, t) {
    let n = +e;
    return ((this.float32[n + 0] = t), e);
  }
};
((bf.prototype.bytesPerElement = 4), U(`StructArrayLayout1f4`, bf));
var xf = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.uint16 = new Uint16Array(this.arrayBuffer)));
  }
  emplaceBack(e, t, n, r, i, a, o, s, c, l) {
    let u = this.length;
    return (this.resize(u + 1), this.emplace(u, e, t, n, r, i, a, o, s, c, l));
  }
  emplace(e, t, n, r, i, a, o, s, c, l, u) {
    let d = e * 10;
    return (
      (this.uint16[d + 0] = t),
      (this.uint16[d + 1] = n),
      (this.uint16[d + 2] = r),
      (this.uint16[d + 3] = i),
      (this.uint16[d + 4] = a),
      (this.uint16[d + 5] = o),
      (this.uint16[d + 6] = s),
      (this.uint16[d + 7] = c),
      (this.uint16[d + 8] = l),
      (this.uint16[d + 9] = u),
      e
    );
  }
};
((xf.prototype.bytesPerElement = 20), U(`StructArrayLayout10ui20`, xf));
var Sf = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.float32 = new Float32Array(this.arrayBuffer)));
  }
  emplaceBack(e, t, n, r, i, a, o, s) {
    let c = this.length;
    return (this.resize(c + 1), this.emplace(c, e, t, n, r, i, a, o, s));
  }
  emplace(e, t, n, r, i, a, o, s, c) {
    let l = e * 8;
    return (
      (this.float32[l + 0] = t),
      (this.float32[l + 1] = n),
      (this.float32[l + 2] = r),
      (this.float32[l + 3] = i),
      (this.float32[l + 4] = a),
      (this.float32[l + 5] = o),
      (this.float32[l + 6] = s),
      (this.float32[l + 7] = c),
      e
    );
  }
};
((Sf.prototype.bytesPerElement = 32), U(`StructArrayLayout8f32`, Sf));
var Cf = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.int16 = new Int16Array(this.arrayBuffer)),
      (this.uint16 = new Uint16Array(this.arrayBuffer)),
      (this.float32 = new Float32Array(this.arrayBuffer)));
  }
  emplaceBack(e, t, n, r, i, a, o, s, c, l, u, d, f) {
    let p = this.length;
    return (this.resize(p + 1), this.emplace(p, e, t, n, r, i, a, o, s, c, l, u, d, f));
  }
  emplace(e, t, n, r, i, a, o, s, c, l, u, d, f, p) {
    let m = e * 14,
      h = e * 7;
    return (
      (this.int16[m + 0] = t),
      (this.int16[m + 1] = n),
      (this.int16[m + 2] = r),
      (this.int16[m + 3] = i),
      (this.uint16[m + 4] = a),
      (this.uint16[m + 5] = o),
      (this.uint16[m + 6] = s),
      (this.uint16[m + 7] = c),
      (this.int16[m + 8] = l),
      (this.int16[m + 9] = u),
      (this.int16[m + 10] = d),
      (this.int16[m + 11] = f),
      (this.float32[h + 6] = p),
      e
    );
  }
};
((Cf.prototype.bytesPerElement = 28), U(`StructArrayLayout4i4ui4i1f28`, Cf));
var wf = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.float32 = new Float32Array(this.arrayBuffer)));
  }
  emplaceBack(e, t, n) {
    let r = this.length;
    return (this.resize(r + 1), this.emplace(r, e, t, n));
  }
  emplace(e, t, n, r) {
    let i = e * 3;
    return ((this.float32[i + 0] = t), (this.float32[i + 1] = n), (this.float32[i + 2] = r), e);
  }
};
((wf.prototype.bytesPerElement = 12), U(`StructArrayLayout3f12`, wf));
var Tf = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.uint32 = new Uint32Array(this.arrayBuffer)));
  }
  emplaceBack(e) {
    let t = this.length;
    return (this.resize(t + 1), this.emplace(t, e));
  }
  emplace(e, t) {
    let n = +e;
    return ((this.uint32[n + 0] = t), e);
  }
};
((Tf.prototype.bytesPerElement = 4), U(`StructArrayLayout1ul4`, Tf));
var Ef = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.int16 = new Int16Array(this.arrayBuffer)),
      (this.uint32 = new Uint32Array(this.arrayBuffer)),
      (this.uint16 = new Uint16Array(this.arrayBuffer)));
  }
  emplaceBack(e, t, n, r, i, a, o, s, c) {
    let l = this.length;
    return (this.resize(l + 1), this.emplace(l, e, t, n, r, i, a, o, s, c));
  }
  emplace(e, t, n, r, i, a, o, s, c, l) {
    let u = e * 10,
      d = e * 5;
    return (
      (this.int16[u + 0] = t),
      (this.int16[u + 1] = n),
      (this.int16[u + 2] = r),
      (this.int16[u + 3] = i),
      (this.int16[u + 4] = a),
      (this.int16[u + 5] = o),
      (this.uint32[d + 3] = s),
      (this.uint16[u + 8] = c),
      (this.uint16[u + 9] = l),
      e
    );
  }
};
((Ef.prototype.bytesPerElement = 20), U(`StructArrayLayout6i1ul2ui20`, Ef));
var ep = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.int16 = new Int16Array(this.arrayBuffer)));
  }
  emplaceBack(e, t, n, r, i, a) {
    let o = this.length;
    return (this.resize(o + 1), this.emplace(o, e, t, n, r, i, a));
  }
  emplace(e, t, n, r, i, a, o) {
    let s = e * 6;
    return (
      (this.int16[s + 0] = t),
      (this.int16[s + 1] = n),
      (this.int16[s + 2] = r),
      (this.int16[s + 3] = i),
      (this.int16[s + 4] = a),
      (this.int16[s + 5] = o),
      e
    );
  }
};
((ep.prototype.bytesPerElement = 12), U(`StructArrayLayout2i2i2i12`, ep));
var tp = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.float32 = new Float32Array(this.arrayBuffer)),
      (this.int16 = new Int16Array(this.arrayBuffer)));
  }
  emplaceBack(e, t, n, r, i) {
    let a = this.length;
    return (this.resize(a + 1), this.emplace(a, e, t, n, r, i));
  }
  emplace(e, t, n, r, i, a) {
    let o = e * 4,
      s = e * 8;
    return (
      (this.float32[o + 0] = t),
      (this.float32[o + 1] = n),
      (this.float32[o + 2] = r),
      (this.int16[s + 6] = i),
      (this.int16[s + 7] = a),
      e
    );
  }
};
((tp.prototype.bytesPerElement = 16), U(`StructArrayLayout2f1f2i16`, tp));
var np = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.float32 = new Float32Array(this.arrayBuffer)),
      (this.int16 = new Int16Array(this.arrayBuffer)));
  }
  emplaceBack(e, t, n, r, i, a) {
    let o = this.length;
    return (this.resize(o + 1), this.emplace(o, e, t, n, r, i, a));
  }
  emplace(e, t, n, r, i, a, o) {
    let s = e * 16,
      c = e * 4,
      l = e * 8;
    return (
      (this.uint8[s + 0] = t),
      (this.uint8[s + 1] = n),
      (this.float32[c + 1] = r),
      (this.float32[c + 2] = i),
      (this.int16[l + 6] = a),
      (this.int16[l + 7] = o),
      e
    );
  }
};
((np.prototype.bytesPerElement = 16), U(`StructArrayLayout2ub2f2i16`, np));
var rp = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.uint16 = new Uint16Array(this.arrayBuffer)));
  }
  emplaceBack(e, t, n) {
    let r = this.length;
    return (this.resize(r + 1), this.emplace(r, e, t, n));
  }
  emplace(e, t, n, r) {
    let i = e * 3;
    return ((this.uint16[i + 0] = t), (this.uint16[i + 1] = n), (this.uint16[i + 2] = r), e);
  }
};
((rp.prototype.bytesPerElement = 6), U(`StructArrayLayout3ui6`, rp));
var ip = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.int16 = new Int16Array(this.arrayBuffer)),
      (this.uint32 = new Uint32Array(this.arrayBuffer)),
      (this.uint16 = new Uint16Array(this.arrayBuffer)),
      (this.float32 = new Float32Array(this.arrayBuffer)));
  }
  emplaceBack(e, t, n, r, i, a, o, s, c, l, u, d, f, p, m, h, g, _) {
    let v = this.length;
    return (
      this.resize(v + 1),
      this.emplace(v, e, t, n, r, i, a, o, s, c, l, u, d, f, p, m, h, g, _)
    );
  }
  emplace(e, t, n, r, i, a, o, s, c, l, u, d, f, p, m, h, g, _, v) {
    let y = e * 28,
      b = e * 14,
      x = e * 56;
    return (
      (this.int16[y + 0] = t),
      (this.int16[y + 1] = n),
      (this.uint32[b + 1] = r),
      (this.uint16[y + 4] = i),
      (this.uint32[b + 3] = a),
      (this.uint32[b + 4] = o),
      (this.uint32[b + 5] = s),
      (this.uint16[y + 12] = c),
      (this.uint16[y + 13] = l),
      (this.uint16[y + 14] = u),
      (this.float32[b + 8] = d),
      (this.float32[b + 9] = f),
      (this.uint8[x + 40] = p),
      (this.uint8[x + 41] = m),
      (this.uint8[x + 42] = h),
      (this.uint32[b + 11] = g),
      (this.int16[y + 24] = _),
      (this.float32[b + 13] = v),
      e
    );
  }
};
((ip.prototype.bytesPerElement = 56), U(`StructArrayLayout2i1ul1ui3ul3ui2f3ub1ul1i1f56`, ip));
var ap = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.int16 = new Int16Array(this.arrayBuffer)),
      (this.uint16 = new Uint16Array(this.arrayBuffer)),
      (this.uint32 = new Uint32Array(this.arrayBuffer)),
      (this.float32 = new Float32Array(this.arrayBuffer)));
  }
  emplaceBack(
    e,
    t,
    n,
    r,
    i,
    a,
    o,
    s,
    c,
    l,
    u,
    d,
    f,
    p,
    m,
    h,
    g,
    _,
    v,
    y,
    b,
    x,
    S,
    C,
    w,
    T,
    E,
    D,
    ee,
  ) {
    let O = this.length;
    return (
      this.resize(O + 1),
      this.emplace(
        O,
        e,
        t,
        n,
        r,
        i,
        a,
        o,
        s,
        c,
        l,
        u,
        d,
        f,
        p,
        m,
        h,
        g,
        _,
        v,
        y,
        b,
        x,
        S,
        C,
        w,
        T,
        E,
        D,
        ee,
      )
    );
  }
  emplace(
    e,
    t,
    n,
    r,
    i,
    a,
    o,
    s,
    c,
    l,
    u,
    d,
    f,
    p,
    m,
    h,
    g,
    _,
    v,
    y,
    b,
    x,
    S,
    C,
    w,
    T,
    E,
    D,
    ee,
    O,
  ) {
    let k = e * 34,
      A = e * 17;
    return (
      (this.int16[k + 0] = t),
      (this.int16[k + 1] = n),
      (this.int16[k + 2] = r),
      (this.int16[k + 3] = i),
      (this.int16[k + 4] = a),
      (this.int16[k + 5] = o),
      (this.int16[k + 6] = s),
      (this.int16[k + 7] = c),
      (this.uint16[k + 8] = l),
      (this.uint16[k + 9] = u),
      (this.uint16[k + 10] = d),
      (this.uint16[k + 11] = f),
      (this.uint16[k + 12] = p),
      (this.uint16[k + 13] = m),
      (this.uint16[k + 14] = h),
      (this.uint16[k + 15] = g),
      (this.uint16[k + 16] = _),
      (this.uint16[k + 17] = v),
      (this.uint16[k + 18] = y),
      (this.uint16[k + 19] = b),
      (this.uint16[k + 20] = x),
      (this.uint16[k + 21] = S),
      (this.uint16[k + 22] = C),
      (this.uint32[A + 12] = w),
      (this.float32[A + 13] = T),
      (this.float32[A + 14] = E),
      (this.uint16[k + 30] = D),
      (this.uint16[k + 31] = ee),
      (this.float32[A + 16] = O),
      e
    );
  }
};
((ap.prototype.bytesPerElement = 68), U(`StructArrayLayout8i15ui1ul2f2ui1f68`, ap));
var op = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.uint16 = new Uint16Array(this.arrayBuffer)),
      (this.float32 = new Float32Array(this.arrayBuffer)));
  }
  emplaceBack(e, t, n) {
    let r = this.length;
    return (this.resize(r + 1), this.emplace(r, e, t, n));
  }
  emplace(e, t, n, r) {
    let i = e * 6,
      a = e * 3;
    return ((this.uint16[i + 0] = t), (this.float32[a + 1] = n), (this.float32[a + 2] = r), e);
  }
};
((op.prototype.bytesPerElement = 12), U(`StructArrayLayout1ui2f12`, op));
var sp = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.uint32 = new Uint32Array(this.arrayBuffer)),
      (this.uint16 = new Uint16Array(this.arrayBuffer)));
  }
  emplaceBack(e, t, n) {
    let r = this.length;
    return (this.resize(r + 1), this.emplace(r, e, t, n));
  }
  emplace(e, t, n, r) {
    let i = e * 2,
      a = e * 4;
    return ((this.uint32[i + 0] = t), (this.uint16[a + 2] = n), (this.uint16[a + 3] = r), e);
  }
};
((sp.prototype.bytesPerElement = 8), U(`StructArrayLayout1ul2ui8`, sp));
var cp = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.uint16 = new Uint16Array(this.arrayBuffer)));
  }
  emplaceBack(e, t) {
    let n = this.length;
    return (this.resize(n + 1), this.emplace(n, e, t));
  }
  emplace(e, t, n) {
    let r = e * 2;
    return ((this.uint16[r + 0] = t), (this.uint16[r + 1] = n), e);
  }
};
((cp.prototype.bytesPerElement = 4), U(`StructArrayLayout2ui4`, cp));
var lp = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.uint16 = new Uint16Array(this.arrayBuffer)));
  }
  emplaceBack(e) {
    let t = this.length;
    return (this.resize(t + 1), this.emplace(t, e));
  }
  emplace(e, t) {
    let n = +e;
    return ((this.uint16[n + 0] = t), e);
  }
};
((lp.prototype.bytesPerElement = 2), U(`StructArrayLayout1ui2`, lp));
var up = class extends q {
  _refreshViews() {
    ((this.uint8 = new Uint8Array(this.arrayBuffer)),
      (this.float32 = new Float32Array(this.arrayBuffer)));
  }
  emplaceBack(e, t, n, r) {
    let i = this.length;
    return (this.resize(i + 1), this.emplace(i, e, t, n, r));
  }
  emplace(e, t, n, r, i) {
    let a = e * 4;
    return (
      (this.float32[a + 0] = t),
      (this.float32[a + 1] = n),
      (this.float32[a + 2] = r),
      (this.float32[a + 3] = i),
      e
    );
  }
};
((up.prototype.bytesPerElement = 16), U(`StructArrayLayout4f16`, up));
var dp = class extends df {
  get anchorPointX() {
    return this._structArray.int16[this._pos2 + 0];
  }
  get anchorPointY() {
    return this._structArray.int16[this._pos2 + 1];
  }
  get x1() {
    return this._structArray.int16[this._pos2 + 2];
  }
  get y1() {
    return this._structArray.int16[this._pos2 + 3];
  }
  get x2() {
    return this._structArray.int16[this._pos2 + 4];
  }
  get y2() {
    return this._structArray.int16[this._pos2 + 5];
  }
  get featureIndex() {
    return this._structArray.uint32[this._pos4 + 3];
  }
  get sourceLayerIndex() {
    return this._structArray.uint16[this._pos2 + 8];
  }
  get bucketIndex() {
    return this._structArray.uint16[this._pos2 + 9];
  }
  get anchorPoint() {
    return new c(this.anchorPointX, this.anchorPointY);
  }
};
dp.prototype.size = 20;
var fp = class extends Ef {
  get(e) {
    return new dp(this, e);
  }
};
U(`CollisionBoxArray`, fp);
var pp = class extends df {
  get anchorX() {
    return this._structArray.int16[this._pos2 + 0];
  }
  get anchorY() {
    return this._structArray.int16[this._pos2 + 1];
  }
  get glyphStartIndex() {
    return this._structArray.uint32[this._pos4 + 1];
  }
  get numGlyphs() {
    return this._structArray.uint16[this._pos2 + 4];
  }
  get vertexStartIndex() {
    return this._structArray.uint32[this._pos4 + 3];
  }
  get lineStartIndex() {
    return this._structArray.uint32[this._pos4 + 4];
  }
  get lineLength() {
    return this._structArray.uint32[this._pos4 + 5];
  }
  get segment() {
    return this._structArray.uint16[this._pos2 + 12];
  }
  get lowerSize() {
    return this._structArray.uint16[this._pos2 + 13];
  }
  get upperSize() {
    return this._structArray.uint16[this._pos2 + 14];
  }
  get lineOffsetX() {
    return this._structArray.float32[this._pos4 + 8];
  }
  get lineOffsetY() {
    return this._structArray.float32[this._pos4 + 9];
  }
  get writingMode() {
    return this._structArray.uint8[this._pos1 + 40];
  }
  get placedOrientation() {
    return this._structArray.uint8[this._pos1 + 41];
  }
  set placedOrientation(e) {
    this._structArray.uint8[this._pos1 + 41] = e;
  }
  get hidden() {
    return this._structArray.uint8[this._pos1 + 42];
  }
  set hidden(e) {
    this._structArray.uint8[this._pos1 + 42] = e;
  }
  get crossTileID() {
    return this._structArray.uint32[this._pos4 + 11];
  }
  set crossTileID(e) {
    this._structArray.uint32[this._pos4 + 11] = e;
  }
  get associatedIconIndex() {
    return this._structArray.int16[this._pos2 + 24];
  }
  get heightOffset() {
    return this._structArray.float32[this._pos4 + 13];
  }
};
pp.prototype.size = 56;
var mp = class extends ip {
  get(e) {
    return new pp(this, e);
  }
};
U(`PlacedSymbolArray`, mp);
var hp = class extends df {
  get anchorX() {
    return this._structArray.int16[this._pos2 + 0];
  }
  get anchorY() {
    return this._structArray.int16[this._pos2 + 1];
  }
  get rightJustifiedTextSymbolIndex() {
    return this._structArray.int16[this._pos2 + 2];
  }
  get centerJustifiedTextSymbolIndex() {
    return this._structArray.int16[this._pos2 + 3];
  }
  get leftJustifiedTextSymbolIndex() {
    return this._structArray.int16[this._pos2 + 4];
  }
  get verticalPlacedTextSymbolIndex() {
    return this._structArray.int16[this._pos2 + 5];
  }
  get placedIconSymbolIndex() {
    return this._structArray.int16[this._pos2 + 6];
  }
  get verticalPlacedIconSymbolIndex() {
    return this._structArray.int16[this._pos2 + 7];
  }
  get key() {
    return this._structArray.uint16[this._pos2 + 8];
  }
  get textBoxStartIndex() {
    return this._structArray.uint16[this._pos2 + 9];
  }
  get textBoxEndIndex() {
    return this._structArray.uint16[this._pos2 + 10];
  }
  get verticalTextBoxStartIndex() {
    return this._structArray.uint16[this._pos2 + 11];
  }
  get verticalTextBoxEndIndex() {
    return this._structArray.uint16[this._pos2 + 12];
  }
  get iconBoxStartIndex() {
    return this._structArray.uint16[this._pos2 + 13];
  }
  get iconBoxEndIndex() {
    return this._structArray.uint16[this._pos2 + 14];
  }
  get verticalIconBoxStartIndex() {
    return this._structArray.uint16[this._pos2 + 15];
  }
  get verticalIconBoxEndIndex() {
    return this._structArray.uint16[this._pos2 + 16];
  }
  get featureIndex() {
    return this._structArray.uint16[this._pos2 + 17];
  }
  get numHorizontalGlyphVertices() {
    return this._structArray.uint16[this._pos2 + 18];
  }
  get numVerticalGlyphVertices() {
    return this._structArray.uint16[this._pos2 + 19];
  }
  get numIconVertices() {
    return this._structArray.uint16[this._pos2 + 20];
  }
  get numVerticalIconVertices() {
    return this._structArray.uint16[this._pos2 + 21];
  }
  get useRuntimeCollisionCircles() {
    return this._structArray.uint16[this._pos2 + 22];
  }
  get crossTileID() {
    return this._structArray.uint32[this._pos4 + 12];
  }
  set crossTileID(e) {
    this._structArray.uint32[this._pos4 + 12] = e;
  }
  get textBoxScale() {
    return this._structArray.float32[this._pos4 + 13];
  }
  get collisionCircleDiameter() {
    return this._structArray.float32[this._pos4 + 14];
  }
  get textAnchorOffsetStartIndex() {
    return this._structArray.uint16[this._pos2 + 30];
  }
  get textAnchorOffsetEndIndex() {
    return this._structArray.uint16[this._pos2 + 31];
  }
  get heightOffset() {
    return this._structArray.float32[this._pos4 + 16];
  }
};
hp.prototype.size = 68;
var gp = class extends ap {
  get(e) {
    return new hp(this, e);
  }
};
U(`SymbolInstanceArray`, gp);
var _p = class extends bf {
  getoffsetX(e) {
    return this.float32[+e + 0];
  }
};
U(`GlyphOffsetArray`, _p);
var vp = class extends mf {
  getx(e) {
    return this.int16[e * 3 + 0];
  }
  gety(e) {
    return this.int16[e * 3 + 1];
  }
  gettileUnitDistanceFromAnchor(e) {
    return this.int16[e * 3 + 2];
  }
};
U(`SymbolLineVertexArray`, vp);
var yp = class extends df {
  get textAnchor() {
    return this._structArray.uint16[this._pos2 + 0];
  }
  get textOffset0() {
    return this._structArray.float32[this._pos4 + 1];
  }
  get textOffset1() {
    return this._structArray.float32[this._pos4 + 2];
  }
};
yp.prototype.size = 12;
var bp = class extends op {
  get(e) {
    return new yp(this, e);
  }
};
U(`TextAnchorOffsetArray`, bp);
var xp = class extends df {
  get featureIndex() {
    return this._structArray.uint32[this._pos4 + 0];
  }
  get sourceLayerIndex() {
    return this._structArray.uint16[this._pos2 + 2];
  }
  get bucketIndex() {
    return this._structArray.uint16[this._pos2 + 3];
  }
};
xp.prototype.size = 8;
var Sp = class extends sp {
  get(e) {
    return new xp(this, e);
  }
};
U(`FeatureIndexArray`, Sp);
var Cp = class extends pf {},
  wp = class extends pf {},
  Tp = class extends pf {},
  Ep = class extends gf {},
  em = class extends _f {},
  tm = class extends vf {},
  nm = class extends yf {},
  rm = class extends bf {},
  im = class extends bf {},
  am = class extends xf {},
  om = class extends Sf {},
  sm = class extends Cf {},
  cm = class extends wf {},
  lm = class extends Tf {},
  um = class extends ep {},
  dm = class extends np {},
  fm = class extends rp {},
  pm = class extends cp {};
const mm = J(
    [
      { name: `a_pos`, components: 2, type: `Int16` },
      { name: `a_normal_ed`, components: 4, type: `Int16` },
    ],
    4,
  ),
  hm = J([{ name: `a_centroid`, components: 2, type: `Int16` }], 4),
  gm = mm.members;
(mm.size, mm.alignment);
var _m = class e {
  constructor(e = []) {
    ((this._forceNewSegmentOnNextPrepare = !1), (this.segments = e));
  }
  prepareSegment(t, n, r, i) {
    let a = this.segments[this.segments.length - 1];
    return (
      t > e.MAX_VERTEX_ARRAY_LENGTH &&
        S(
          `Max vertices per segment is ${e.MAX_VERTEX_ARRAY_LENGTH}: bucket requested ${t}. Consider using the \`fillLargeMeshArrays\` function if you require meshes with more than ${e.MAX_VERTEX_ARRAY_LENGTH} vertices.`,
        ),
      this._forceNewSegmentOnNextPrepare ||
      !a ||
      a.vertexLength + t > e.MAX_VERTEX_ARRAY_LENGTH ||
      a.sortKey !== i
        ? this.createNewSegment(n, r, i)
        : a
    );
  }
  createNewSegment(e, t, n) {
    let r = {
      vertexOffset: e.length,
      primitiveOffset: t.length,
      vertexLength: 0,
      primitiveLength: 0,
      vaos: {},
    };
    return (
      n !== void 0 && (r.sortKey = n),
      (this._forceNewSegmentOnNextPrepare = !1),
      this.segments.push(r),
      r
    );
  }
  getOrCreateLatestSegment(e, t, n) {
    return this.prepareSegment(0, e, t, n);
  }
  forceNewSegmentOnNextPrepare() {
    this._forceNewSegmentOnNextPrepare = !0;
  }
  get() {
    return this.segments;
  }
  destroy() {
    for (let e of this.segments) for (let t in e.vaos) e.vaos[t].destroy();
  }
  static simpleSegment(t, n, r, i) {
    return new e([
      {
        vertexOffset: t,
        primitiveOffset: n,
        vertexLength: r,
        primitiveLength: i,
        vaos: {},
        sortKey: 0,
      },
    ]);
  }
};
((_m.MAX_VERTEX_ARRAY_LENGTH = 2 ** 16 - 1), U(`SegmentVector`, _m));
function vm(e, t) {
  return ((e = v(Math.floor(e), 0, 255)), (t = v(Math.floor(t), 0, 255)), 256 * e + t);
}
const ym = J([
    { name: `a_pattern_from`, components: 4, type: `Uint16` },
    { name: `a_pattern_to`, components: 4, type: `Uint16` },
    { name: `a_pixel_ratio_from`, components: 1, type: `Uint16` },
    { name: `a_pixel_ratio_to`, components: 1, type: `Uint16` },
  ]),
  bm = J([
    { name: `a_dasharray_from`, components: 4, type: `Float32` },
    { name: `a_dasharray_to`, components: 4, type: `Float32` },
  ]);
var xm = /* @__PURE__ */ e((e, t) => {
    t !== void 0 &&
      (t.exports = function (e, t) {
        for (
          var n = e.length & 3, r = e.length - n, i = t, a, o = 0xcc9e2d51, s = 461845907, c, l = 0;
          l < r;
        )
          ((c =
            (e.charCodeAt(l) & 255) |
            ((e.charCodeAt(++l) & 255) << 8) |
            ((e.charCodeAt(++l) & 255) << 16) |
            ((e.charCodeAt(++l) & 255) << 24)),
            ++l,
            (c = ((c & 65535) * o + ((((c >>> 16) * o) & 65535) << 16)) | 0),
            (c = (c << 15) | (c >>> 17)),
            (c = ((c & 65535) * s + ((((c >>> 16) * s) & 65535) << 16)) | 0),
            (i ^= c),
            (i = (i << 13) | (i >>> 19)),
            (a = ((i & 65535) * 5 + ((((i >>> 16) * 5) & 65535) << 16)) | 0),
            (i = (a & 65535) + 27492 + ((((a >>> 16) + 58964) & 65535) << 16)));
        switch (((c = 0), n)) {
          case 3:
            c ^= (e.charCodeAt(l + 2) & 255) << 16;
          case 2:
            c ^= (e.charCodeAt(l + 1) & 255) << 8;
          case 1:
            ((c ^= e.charCodeAt(l) & 255),
              (c = ((c & 65535) * o + ((((c >>> 16) * o) & 65535) << 16)) | 0),
              (c = (c << 15) | (c >>> 17)),
              (c = ((c & 65535) * s + ((((c >>> 16) * s) & 65535) << 16)) | 0),
              (i ^= c));
        }
        return (
          (i ^= e.length),
          (i ^= i >>> 16),
          (i = ((i & 65535) * 0x85ebca6b + ((((i >>> 16) * 0x85ebca6b) & 65535) << 16)) | 0),
          (i ^= i >>> 13),
          (i = ((i & 65535) * 0xc2b2ae35 + ((((i >>> 16) * 0xc2b2ae35) & 65535) << 16)) | 0),
          (i ^= i >>> 16) >>> 0
        );
      });
  }),
  Sm = /* @__PURE__ */ e((e, t) => {
    t.exports = function (e, t) {
      for (var n = e.length, r = t ^ n, i = 0, a; n >= 4;)
        ((a =
          (e.charCodeAt(i) & 255) |
          ((e.charCodeAt(++i) & 255) << 8) |
          ((e.charCodeAt(++i) & 255) << 16) |
          ((e.charCodeAt(++i) & 255) << 24)),
          (a = (a & 65535) * 0x5bd1e995 + ((((a >>> 16) * 0x5bd1e995) & 65535) << 16)),
          (a ^= a >>> 24),
          (a = (a & 65535) * 0x5bd1e995 + ((((a >>> 16) * 0x5bd1e995) & 65535) << 16)),
          (r = ((r & 65535) * 0x5bd1e995 + ((((r >>> 16) * 0x5bd1e995) & 65535) << 16)) ^ a),
          (n -= 4),
          ++i);
      switch (n) {
        case 3:
          r ^= (e.charCodeAt(i + 2) & 255) << 16;
        case 2:
          r ^= (e.charCodeAt(i + 1) & 255) << 8;
        case 1:
          ((r ^= e.charCodeAt(i) & 255),
            (r = (r & 65535) * 0x5bd1e995 + ((((r >>> 16) * 0x5bd1e995) & 65535) << 16)));
      }
      return (
        (r ^= r >>> 13),
        (r = (r & 65535) * 0x5bd1e995 + ((((r >>> 16) * 0x5bd1e995) & 65535) << 16)),
        (r ^= r >>> 15) >>> 0
      );
    };
  }),
  Cm = /* @__PURE__ */ ((e, t, n) => (
    (n = e == null ? {} : o(i(e))),
    s(ve(n, `default`, { value: e, enumerable: !0 }), e)
  ))(
    /* @__PURE__ */ e((e, t) => {
      var n = xm(),
        r = Sm();
      ((t.exports = n), (t.exports.murmur3 = n), (t.exports.murmur2 = r));
    })(),
    1,
  ),
  wm = class e {
    constructor() {
      ((this.ids = []), (this.positions = []), (this.indexed = !1));
    }
    add(e, t, n, r) {
      (this.ids.push(Tm(e)), this.positions.push(t, n, r));
    }
    getPositions(e) {
      if (!this.indexed) throw Error(`Trying to get index, but feature positions are not indexed`);
      let t = Tm(e),
        n = 0,
        r = this.ids.length - 1;
      for (; n < r;) {
        let e = (n + r) >> 1;
        this.ids[e] >= t ? (r = e) : (n = e + 1);
      }
      let i = [];
      for (; this.ids[n] === t;) {
        let e = this.positions[3 * n],
          t = this.positions[3 * n + 1],
          r = this.positions[3 * n + 2];
        (i.push({ index: e, start: t, end: r }), n++);
      }
      return i;
    }
    static serialize(e, t) {
      let n = new Float64Array(e.ids),
        r = new Uint32Array(e.positions);
      return (Em(n, r, 0, n.length - 1), t && t.push(n.buffer, r.buffer), { ids: n, positions: r });
    }
    static deserialize(t) {
      let n = new e();
      return ((n.ids = t.ids), (n.positions = t.positions), (n.indexed = !0), n);
    }
  };
function Tm(e) {
  let t = +e;
  return !isNaN(t) && t <= 2 ** 53 - 1 ? t : (0, Cm.default)(String(e));
}
function Em(e, t, n, r) {
  let i = !1;
  for (; n < r;) {
    let a = e[i ? n + Math.floor(Math.random() * (r - n)) : (n + r) >> 1],
      o = n - 1,
      s = r + 1;
    for (;;) {
      do o++;
      while (e[o] < a);
      do s--;
      while (e[s] > a);
      if (o >= s) break;
      (eh(e, o, s), eh(t, 3 * o, 3 * s), eh(t, 3 * o + 1, 3 * s + 1), eh(t, 3 * o + 2, 3 * s + 2));
    }
    ((i = Math.min(s - n, r - s) < (r - n) >> 3),
      s - n < r - s ? (Em(e, t, n, s), (n = s + 1)) : (Em(e, t, s + 1, r), (r = s)));
  }
}
function eh(e, t, n) {
  let r = e[t];
  ((e[t] = e[n]), (e[n] = r));
}
U(`FeaturePositionMap`, wm);
var th = class {
    constructor(e, t) {
      ((this.gl = e.gl), (this.location = t));
    }
  },
  nh = class extends th {
    constructor(e, t) {
      (super(e, t), (this.current = 0));
    }
    set(e) {
      this.current !== e && ((this.current = e), this.gl.uniform1f(this.location, e));
    }
  },
  rh = class extends th {
    constructor(e, t) {
      (super(e, t), (this.current = [0, 0, 0, 0]));
    }
    set(e) {
      (e[0] !== this.current[0] ||
        e[1] !== this.current[1] ||
        e[2] !== this.current[2] ||
        e[3] !== this.current[3]) &&
        ((this.current = e), this.gl.uniform4f(this.location, e[0], e[1], e[2], e[3]));
    }
  },
  ih = class extends th {
    constructor(e, t) {
      (super(e, t), (this.current = B.transparent));
    }
    set(e) {
      (e.r !== this.current.r ||
        e.g !== this.current.g ||
        e.b !== this.current.b ||
        e.a !== this.current.a) &&
        ((this.current = e), this.gl.uniform4f(this.location, e.r, e.g, e.b, e.a));
    }
  };
function ah(e) {
  return [vm(255 * e.r, 255 * e.g), vm(255 * e.b, 255 * e.a)];
}
var oh = class {
    constructor(e, t, n) {
      ((this.value = e), (this.uniformNames = t.map((e) => `u_${e}`)), (this.type = n));
    }
    setUniform(e, t, n) {
      e.set(n.constantOr(this.value));
    }
    getBinding(e, t, n) {
      return this.type === `color` ? new ih(e, t) : new nh(e, t);
    }
  },
  sh = class {
    constructor(e, t) {
      ((this.uniformNames = t.map((e) => `u_${e}`)),
        (this.patternFrom = null),
        (this.patternTo = null),
        (this.dashFrom = null),
        (this.dashTo = null),
        (this.pixelRatioFrom = 1),
        (this.pixelRatioTo = 1));
    }
    setConstantPatternPositions(e, t) {
      ((this.pixelRatioFrom = t.pixelRatio),
        (this.pixelRatioTo = e.pixelRatio),
        (this.patternFrom = t.tlbr),
        (this.patternTo = e.tlbr));
    }
    setConstantDashPositions(e, t) {
      ((this.dashTo = [0, e.y, e.height, e.width]), (this.dashFrom = [0, t.y, t.height, t.width]));
    }
    setUniform(e, t, n, r) {
      let i = null;
      (r === `u_pattern_to`
        ? (i = this.patternTo)
        : r === `u_pattern_from`
          ? (i = this.patternFrom)
          : r === `u_dasharray_to`
            ? (i = this.dashTo)
            : r === `u_dasharray_from`
              ? (i = this.dashFrom)
              : r === `u_pixel_ratio_to`
                ? (i = this.pixelRatioTo)
                : r === `u_pixel_ratio_from` && (i = this.pixelRatioFrom),
        i !== null && e.set(i));
    }
    getBinding(e, t, n) {
      return n.startsWith(`u_pattern`) || n.startsWith(`u_dasharray_`)
        ? new rh(e, t)
        : new nh(e, t);
    }
  },
  ch = class {
    constructor(e, t, n, r) {
      ((this.expression = e),
        (this.type = n),
        (this.maxValue = 0),
        (this.paintVertexAttributes = t.map((e) => ({
          name: `a_${e}`,
          type: `Float32`,
          components: n === `color` ? 2 : 1,
          offset: 0,
        }))),
        (this.paintVertexArray = new r()));
    }
    populatePaintArray(e, t, n) {
      let r = this.paintVertexArray.length,
        i = this.expression.evaluate(new W(0, n), t, {}, n.canonical, [], n.formattedSection);
      (this.paintVertexArray.resize(e), this._setPaintValue(r, e, i));
    }
    updatePaintArray(e, t, n, r, i) {
      let a = this.expression.evaluate(new W(0, i), n, r);
      this._setPaintValue(e, t, a);
    }
    _setPaintValue(e, t, n) {
      if (this.type === `color`) {
        let r = ah(n);
        for (let n = e; n < t; n++) this.paintVertexArray.emplace(n, r[0], r[1]);
      } else {
        for (let r = e; r < t; r++) this.paintVertexArray.emplace(r, n);
        this.maxValue = Math.max(this.maxValue, Math.abs(n));
      }
    }
    upload(e) {
      this.paintVertexArray?.arrayBuffer.byteLength &&
        (this.paintVertexBuffer?.buffer
          ? this.paintVertexBuffer.updateData(this.paintVertexArray)
          : (this.paintVertexBuffer = e.createVertexBuffer(
              this.paintVertexArray,
              this.paintVertexAttributes,
              this.expression.isStateDependent,
            )));
    }
    destroy() {
      this.paintVertexBuffer && this.paintVertexBuffer.destroy();
    }
  },
  lh = class {
    constructor(e, t, n, r, i, a) {
      ((this.expression = e),
        (this.uniformNames = t.map((e) => `u_${e}_t`)),
        (this.type = n),
        (this.useIntegerZoom = r),
        (this.zoom = i),
        (this.maxValue = 0),
        (this.paintVertexAttributes = t.map((e) => ({
          name: `a_${e}`,
          type: `Float32`,
          components: n === `color` ? 4 : 2,
          offset: 0,
        }))),
        (this.paintVertexArray = new a()));
    }
    populatePaintArray(e, t, n) {
      let r = this.expression.evaluate(
          new W(this.zoom, n),
          t,
          {},
          n.canonical,
          [],
          n.formattedSection,
        ),
        i = this.expression.evaluate(
          new W(this.zoom + 1, n),
          t,
          {},
          n.canonical,
          [],
          n.formattedSection,
        ),
        a = this.paintVertexArray.length;
      (this.paintVertexArray.resize(e), this._setPaintValue(a, e, r, i));
    }
    updatePaintArray(e, t, n, r, i) {
      let a = this.expression.evaluate(new W(this.zoom, i), n, r),
        o = this.expression.evaluate(new W(this.zoom + 1, i), n, r);
      this._setPaintValue(e, t, a, o);
    }
    _setPaintValue(e, t, n, r) {
      if (this.type === `color`) {
        let i = ah(n),
          a = ah(r);
        for (let n = e; n < t; n++) this.paintVertexArray.emplace(n, i[0], i[1], a[0], a[1]);
      } else {
        for (let i = e; i < t; i++) this.paintVertexArray.emplace(i, n, r);
        this.maxValue = Math.max(this.maxValue, Math.abs(n), Math.abs(r));
      }
    }
    upload(e) {
      this.paintVertexArray?.arrayBuffer.byteLength &&
        (this.paintVertexBuffer?.buffer
          ? this.paintVertexBuffer.updateData(this.paintVertexArray)
          : (this.paintVertexBuffer = e.createVertexBuffer(
              this.paintVertexArray,
              this.paintVertexAttributes,
              this.expression.isStateDependent,
            )));
    }
    destroy() {
      this.paintVertexBuffer && this.paintVertexBuffer.destroy();
    }
    setUniform(e, t) {
      let n = this.useIntegerZoom ? Math.floor(t.zoom) : t.zoom,
        r = v(this.expression.interpolationFactor(n, this.zoom, this.zoom + 1), 0, 1);
      e.set(r);
    }
    getBinding(e, t, n) {
      return new nh(e, t);
    }
  },
  uh = class {
    constructor(e, t, n, r, i, a) {
      ((this.expression = e),
        (this.type = t),
        (this.useIntegerZoom = n),
        (this.zoom = r),
        (this.layerId = a),
        (this.zoomInPaintVertexArray = new i()),
        (this.zoomOutPaintVertexArray = new i()));
    }
    populatePaintArray(e, t, n) {
      let r = this.zoomInPaintVertexArray.length;
      (this.zoomInPaintVertexArray.resize(e),
        this.zoomOutPaintVertexArray.resize(e),
        this._setPaintValues(r, e, this.getPositionIds(t), n));
    }
    updatePaintArray(e, t, n, r, i) {
      this._setPaintValues(e, t, this.getPositionIds(n), i);
    }
    _setPaintValues(e, t, n, r) {
      let i = this.getPositions(r);
      if (!i || !n) return;
      let a = i[n.min],
        o = i[n.mid],
        s = i[n.max];
      if (a && o && s)
        for (let n = e; n < t; n++)
          (this.emplace(this.zoomInPaintVertexArray, n, a, o),
            this.emplace(this.zoomOutPaintVertexArray, n, s, o));
    }
    upload(e) {
      if (
        this.zoomInPaintVertexArray?.arrayBuffer.byteLength &&
        this.zoomOutPaintVertexArray?.arrayBuffer.byteLength
      ) {
        let t = this.getVertexAttributes();
        ((this.zoomInPaintVertexBuffer = e.createVertexBuffer(
          this.zoomInPaintVertexArray,
          t,
          this.expression.isStateDependent,
        )),
          (this.zoomOutPaintVertexBuffer = e.createVertexBuffer(
            this.zoomOutPaintVertexArray,
            t,
            this.expression.isStateDependent,
          )));
      }
    }
    destroy() {
      (this.zoomOutPaintVertexBuffer && this.zoomOutPaintVertexBuffer.destroy(),
        this.zoomInPaintVertexBuffer && this.zoomInPaintVertexBuffer.destroy());
    }
  },
  dh = class extends uh {
    getPositions(e) {
      return e.imagePositions;
    }
    getPositionIds(e) {
      return e.patterns?.[this.layerId];
    }
    getVertexAttributes() {
      return ym.members;
    }
    emplace(e, t, n, r) {
      e.emplace(
        t,
        n.tlbr[0],
        n.tlbr[1],
        n.tlbr[2],
        n.tlbr[3],
        r.tlbr[0],
        r.tlbr[1],
        r.tlbr[2],
        r.tlbr[3],
        n.pixelRatio,
        r.pixelRatio,
      );
    }
  },
  fh = class extends uh {
    getPositions(e) {
      return e.dashPositions;
    }
    getPositionIds(e) {
      return e.dashes?.[this.layerId];
    }
    getVertexAttributes() {
      return bm.members;
    }
    emplace(e, t, n, r) {
      e.emplace(t, 0, n.y, n.height, n.width, 0, r.y, r.height, r.width);
    }
  },
  ph = class {
    constructor(e, t, n) {
      ((this.binders = {}), (this._buffers = []));
      let r = [];
      for (let i in e.paint._values) {
        if (!n(i)) continue;
        let a = e.paint.get(i);
        if (!(a instanceof Cl) || !us(a.property.specification)) continue;
        let o = hh(i, e.type),
          s = a.value,
          c = a.property.specification.type,
          l = a.property.useIntegerZoom,
          u = a.property.specification[`property-type`],
          d = u === `cross-faded` || u === `cross-faded-data-driven`;
        if (s.kind === `constant`)
          ((this.binders[i] = d ? new sh(s.value, o) : new oh(s.value, o, c)), r.push(`/u_${i}`));
        else if (s.kind === `source` || d) {
          let n = gh(i, c, `source`);
          ((this.binders[i] = d
            ? i === `line-dasharray`
              ? new fh(s, c, l, t, n, e.id)
              : new dh(s, c, l, t, n, e.id)
            : new ch(s, o, c, n)),
            r.push(`/a_${i}`));
        } else {
          let e = gh(i, c, `composite`);
          ((this.binders[i] = new lh(s, o, c, l, t, e)), r.push(`/z_${i}`));
        }
      }
      this.cacheKey = r.sort().join(``);
    }
    getMaxValue(e) {
      let t = this.binders[e];
      return t instanceof ch || t instanceof lh ? t.maxValue : 0;
    }
    populatePaintArrays(e, t, n) {
      for (let r in this.binders) {
        let i = this.binders[r];
        (i instanceof ch || i instanceof lh || i instanceof uh) && i.populatePaintArray(e, t, n);
      }
    }
    setConstantPatternPositions(e, t) {
      for (let n in this.binders) {
        let r = this.binders[n];
        r instanceof sh && r.setConstantPatternPositions(e, t);
      }
    }
    setConstantDashPositions(e, t) {
      for (let n in this.binders) {
        let r = this.binders[n];
        r instanceof sh && r.setConstantDashPositions(e, t);
      }
    }
    updatePaintArrays(e, t, n, r, i) {
      let a = !1;
      for (let o of e) {
        let e = t.getPositions(o.id);
        for (let t of e) {
          let e = n.feature(t.index);
          for (let n in this.binders) {
            let s = this.binders[n];
            (s instanceof ch || s instanceof lh || s instanceof uh) &&
              s.expression.isStateDependent === !0 &&
              ((s.expression = r.paint.get(n).value),
              s.updatePaintArray(t.start, t.end, e, o.state, i),
              (a = !0));
          }
        }
      }
      return a;
    }
    defines() {
      let e = [];
      for (let t in this.binders) {
        let n = this.binders[t];
        (n instanceof oh || n instanceof sh) &&
          e.push(...n.uniformNames.map((e) => `#define HAS_UNIFORM_${e}`));
      }
      return e;
    }
    getBinderAttributes() {
      let e = [];
      for (let t in this.binders) {
        let n = this.binders[t];
        if (n instanceof ch || n instanceof lh)
          for (let t of n.paintVertexAttributes) e.push(t.name);
        else if (n instanceof uh) {
          let t = n.getVertexAttributes();
          for (let n of t) e.push(n.name);
        }
      }
      return e;
    }
    getBinderUniforms() {
      let e = [];
      for (let t in this.binders) {
        let n = this.binders[t];
        if (n instanceof oh || n instanceof sh || n instanceof lh)
          for (let t of n.uniformNames) e.push(t);
      }
      return e;
    }
    getPaintVertexBuffers() {
      return this._buffers;
    }
    getUniforms(e) {
      let t = [];
      for (let n in this.binders) {
        let r = this.binders[n];
        if (r instanceof oh || r instanceof sh || r instanceof lh)
          for (let i of r.uniformNames) {
            let a = e(r, i);
            a && t.push({ name: i, property: n, binding: a });
          }
      }
      return t;
    }
    setUniforms(e, t, n) {
      for (let { name: r, property: i, binding: a } of e)
        this.binders[i].setUniform(a, n, t.get(i), r);
    }
    updatePaintBuffers(e) {
      this._buffers = [];
      for (let t in this.binders) {
        let n = this.binders[t];
        if (e && n instanceof uh) {
          let t = e.fromScale === 2 ? n.zoomInPaintVertexBuffer : n.zoomOutPaintVertexBuffer;
          t && this._buffers.push(t);
        } else
          (n instanceof ch || n instanceof lh) &&
            n.paintVertexBuffer &&
            this._buffers.push(n.paintVertexBuffer);
      }
    }
    upload(e) {
      for (let t in this.binders) {
        let n = this.binders[t];
        (n instanceof ch || n instanceof lh || n instanceof uh) && n.upload(e);
      }
      this.updatePaintBuffers();
    }
    destroy() {
      for (let e in this.binders) {
        let t = this.binders[e];
        (t instanceof ch || t instanceof lh || t instanceof uh) && t.destroy();
      }
    }
  },
  mh = class {
    constructor(e, t, n = () => !0) {
      this.programConfigurations = {};
      for (let r of e) this.programConfigurations[r.id] = new ph(r, t, n);
      ((this.needsUpload = !1), (this._featureMap = new wm()), (this._bufferOffset = 0));
    }
    populatePaintArrays(e, t, n, r) {
      for (let n in this.programConfigurations)
        this.programConfigurations[n].populatePaintArrays(e, t, r);
      (t.id !== void 0 && this._featureMap.add(t.id, n, this._bufferOffset, e),
        (this._bufferOffset = e),
        (this.needsUpload = !0));
    }
    updatePaintArrays(e, t, n, r) {
      for (let i of n)
        this.needsUpload =
          this.programConfigurations[i.id].updatePaintArrays(e, this._featureMap, t, i, r) ||
          this.needsUpload;
    }
    get(e) {
      return this.programConfigurations[e];
    }
    upload(e) {
      if (this.needsUpload) {
        for (let t in this.programConfigurations) this.programConfigurations[t].upload(e);
        this.needsUpload = !1;
      }
    }
    destroy() {
      for (let e in this.programConfigurations) this.programConfigurations[e].destroy();
    }
  };
function hh(e, t) {
  return (
    {
      'text-opacity': [`opacity`],
      'icon-opacity': [`opacity`],
      'text-color': [`fill_color`],
      'icon-color': [`fill_color`],
      'text-halo-color': [`halo_color`],
      'icon-halo-color': [`halo_color`],
      'text-halo-blur': [`halo_blur`],
      'icon-halo-blur': [`halo_blur`],
      'text-halo-width': [`halo_width`],
      'icon-halo-width': [`halo_width`],
      'line-gap-width': [`gapwidth`],
      'line-dasharray': [`dasharray_to`, `dasharray_from`],
      'line-pattern': [`pattern_to`, `pattern_from`, `pixel_ratio_to`, `pixel_ratio_from`],
      'fill-pattern': [`pattern_to`, `pattern_from`, `pixel_ratio_to`, `pixel_ratio_from`],
      'fill-extrusion-pattern': [
        `pattern_to`,
        `pattern_from`,
        `pixel_ratio_to`,
        `pixel_ratio_from`,
      ],
    }[e] || [e.replace(`${t}-`, ``).replace(/-/g, `_`)]
  );
}
function gh(e, t, n) {
  let r = { color: { source: yf, composite: up }, number: { source: bf, composite: yf } };
  return (
    (function (e) {
      return {
        'line-pattern': { source: am, composite: am },
        'fill-pattern': { source: am, composite: am },
        'fill-extrusion-pattern': { source: am, composite: am },
        'line-dasharray': { source: om, composite: om },
      }[e];
    })(e)?.[n] || r[t][n]
  );
}
(U(`ConstantBinder`, oh),
  U(`CrossFadedConstantBinder`, sh),
  U(`SourceExpressionBinder`, ch),
  U(`CrossFadedPatternBinder`, dh),
  U(`CrossFadedDasharrayBinder`, fh),
  U(`CompositeExpressionBinder`, lh),
  U(`ProgramConfiguration`, ph, { omit: [`_buffers`] }),
  U(`ProgramConfigurationSet`, mh));
var _h = class {
  constructor(e) {
    ((this.zoom = e.zoom),
      (this.overscaling = e.overscaling),
      (this.layers = e.layers),
      (this.layerIds = this.layers.map((e) => e.id)),
      (this.index = e.index),
      (this.layoutVertexArray = new Ep()),
      (this.centroidVertexArray = new Cp()),
      (this.indexArray = new fm()),
      (this.programConfigurations = new mh(e.layers, e.zoom)),
      (this.segments = new _m()),
      (this.stateDependentLayerIds = this.layers
        .filter((e) => e.isStateDependent())
        .map((e) => e.id)));
  }
  update(e, t, n) {
    this.stateDependentLayers.length &&
      this.programConfigurations.updatePaintArrays(e, t, this.stateDependentLayers, {
        imagePositions: n,
      });
  }
  isEmpty() {
    return this.layoutVertexArray.length === 0 && this.centroidVertexArray.length === 0;
  }
  uploadPending() {
    return !this.uploaded || this.programConfigurations.needsUpload;
  }
  upload(e) {
    (this.uploaded ||
      ((this.layoutVertexBuffer = e.createVertexBuffer(this.layoutVertexArray, gm)),
      (this.centroidVertexBuffer = e.createVertexBuffer(this.centroidVertexArray, hm.members, !0)),
      (this.indexBuffer = e.createIndexBuffer(this.indexArray))),
      this.programConfigurations.upload(e),
      (this.uploaded = !0));
  }
  destroy() {
    this.layoutVertexBuffer &&
      (this.layoutVertexBuffer.destroy(),
      this.indexBuffer.destroy(),
      this.programConfigurations.destroy(),
      this.segments.destroy(),
      this.centroidVertexBuffer.destroy());
  }
};
function vh(e) {
  let t = { x: 0, y: 0, sampleCount: 0 };
  for (let n of e) n.length !== 0 && yh(t, n);
  return t.sampleCount === 0
    ? { x: 0, y: 0 }
    : { x: Math.floor(t.x / t.sampleCount), y: Math.floor(t.y / t.sampleCount) };
}
function yh(e, t) {
  for (let n = 0; n < t.length; n++) {
    let r = t[n];
    (n !== t.length - 1 || t[0].x !== r.x || t[0].y !== r.y) &&
      ((e.x += r.x), (e.y += r.y), e.sampleCount++);
  }
}
let bh, xh;
var Sh = {
    get paint() {
      return (xh ||= new ru({
        'fill-extrusion-opacity': new K(
          j[`paint_fill-extrusion`][`fill-extrusion-opacity`],
          `fill-extrusion-opacity`,
        ),
        'fill-extrusion-color': new K(
          j[`paint_fill-extrusion`][`fill-extrusion-color`],
          `fill-extrusion-color`,
        ),
        'fill-extrusion-roof-color': new K(
          j[`paint_fill-extrusion`][`fill-extrusion-roof-color`],
          `fill-extrusion-roof-color`,
        ),
        'fill-extrusion-roof-height': new K(
          j[`paint_fill-extrusion`][`fill-extrusion-roof-height`],
          `fill-extrusion-roof-height`,
        ),
        'fill-extrusion-translate': new G(
          j[`paint_fill-extrusion`][`fill-extrusion-translate`],
          `fill-extrusion-translate`,
        ),
        'fill-extrusion-translate-anchor': new G(
          j[`paint_fill-extrusion`][`fill-extrusion-translate-anchor`],
          `fill-extrusion-translate-anchor`,
        ),
        'fill-extrusion-pattern': new eu(
          j[`paint_fill-extrusion`][`fill-extrusion-pattern`],
          `fill-extrusion-pattern`,
        ),
        'fill-extrusion-height': new K(
          j[`paint_fill-extrusion`][`fill-extrusion-height`],
          `fill-extrusion-height`,
        ),
        'fill-extrusion-base': new K(
          j[`paint_fill-extrusion`][`fill-extrusion-base`],
          `fill-extrusion-base`,
        ),
        'fill-extrusion-vertical-gradient': new G(
          j[`paint_fill-extrusion`][`fill-extrusion-vertical-gradient`],
          `fill-extrusion-vertical-gradient`,
        ),
        'fill-extrusion-ambient-occlusion-wall-intensity': new G(
          j[`paint_fill-extrusion`][`fill-extrusion-ambient-occlusion-wall-intensity`],
          `fill-extrusion-ambient-occlusion-wall-intensity`,
        ),
        'fill-extrusion-ambient-occlusion-wall-radius': new G(
          j[`paint_fill-extrusion`][`fill-extrusion-ambient-occlusion-wall-radius`],
          `fill-extrusion-ambient-occlusion-wall-radius`,
        ),
        'fill-extrusion-ambient-occlusion-ground-intensity': new G(
          j[`paint_fill-extrusion`][`fill-extrusion-ambient-occlusion-ground-intensity`],
          `fill-extrusion-ambient-occlusion-ground-intensity`,
        ),
        'fill-extrusion-ambient-occlusion-ground-radius': new G(
          j[`paint_fill-extrusion`][`fill-extrusion-ambient-occlusion-ground-radius`],
          `fill-extrusion-ambient-occlusion-ground-radius`,
        ),
      }));
    },
    get layout() {
      return (bh ||= new ru({
        'fill-extrusion-rounded-corner-distance': new G(
          j[`layout_fill-extrusion`][`fill-extrusion-rounded-corner-distance`],
          `fill-extrusion-rounded-corner-distance`,
        ),
        'fill-extrusion-roof-shape': new K(
          j[`layout_fill-extrusion`][`fill-extrusion-roof-shape`],
          `fill-extrusion-roof-shape`,
        ),
        'fill-extrusion-roof-direction': new K(
          j[`layout_fill-extrusion`][`fill-extrusion-roof-direction`],
          `fill-extrusion-roof-direction`,
        ),
      }));
    },
  },
  Ch = class extends ou {
    constructor(e, t) {
      super(e, Sh, t);
    }
    queryRadius() {
      return _d(this.paint.get(`fill-extrusion-translate`));
    }
    is3D() {
      return !0;
    }
    queryIntersectsFeature({
      queryGeometry: e,
      feature: t,
      featureState: n,
      geometry: r,
      projectedCamera: i,
      pixelsToTileUnits: a,
      unwrappedTileID: o,
      getElevation: s,
    }) {
      let c = vd(
          e,
          this.paint.get(`fill-extrusion-translate`),
          this.paint.get(`fill-extrusion-translate-anchor`),
          -i.bearingInRadians,
          a,
        ),
        l = this.paint.get(`fill-extrusion-height`).evaluate(t, n),
        u = this.paint.get(`fill-extrusion-base`).evaluate(t, n),
        d = c.map((e) => wh(e, s ? s(e.x, e.y) : 0, i, o)),
        f = s
          ? (function (e, t) {
              let n = /* @__PURE__ */ new Map();
              for (let r of Sa(e, 500)) {
                let e = vh(r),
                  i = t(e.x, e.y);
                for (let e of r) n.set(e, i);
              }
              return n;
            })(r, s)
          : void 0,
        p = [],
        m = [];
      for (let e of r) {
        let t = f?.get(e) ?? 0,
          n = Math.max(0, u) + t - (s && !(u > 0) ? 10 : 0),
          r = Math.max(0, l) + t;
        (p.push(e.map((e) => wh(e, n, i, o))), m.push(e.map((e) => wh(e, r, i, o))));
      }
      return (function (e, t, n) {
        let r = 1 / 0;
        lu(n, t) && (r = Eh(n, t[0]));
        for (let i = 0; i < t.length; i++) {
          let a = t[i],
            o = e[i];
          for (let e = 0; e < a.length - 1; e++) {
            let t = a[e],
              i = a[e + 1],
              s = o[e],
              c = [t, i, o[e + 1], s, t];
            su(n, c) && (r = Math.min(r, Eh(n, c)));
          }
        }
        return r !== 1 / 0 && r;
      })(p, m, d);
    }
  };
function wh(e, t, n, r) {
  let { point: i, signedDistanceFromCamera: a } = bd(n, e.x, e.y, r, t),
    o = i;
  return ((o.z = a), o);
}
function Th(e, t) {
  return e.x * t.x + e.y * t.y;
}
function Eh(e, t) {
  if (e.length === 1) {
    let n = 0,
      r = t[n++],
      i;
    for (; !i || r.equals(i);) if (!(i = t[n++])) return 1 / 0;
    for (; n < t.length; n++) {
      let a = t[n],
        o = e[0],
        s = i.sub(r),
        c = a.sub(r),
        l = o.sub(r),
        u = Th(s, s),
        d = Th(s, c),
        f = Th(c, c),
        p = Th(l, s),
        m = Th(l, c),
        h = u * f - d * d,
        g = (f * p - d * m) / h,
        _ = (u * m - d * p) / h,
        v = 1 - g - _,
        y = r.z * v + i.z * g + a.z * _;
      if (isFinite(y)) return y;
    }
    return 1 / 0;
  }
  {
    let e = 1 / 0;
    for (let n of t) e = Math.min(e, n.z);
    return e;
  }
}
let eg, tg;
var ng = {
  get paint() {
    return (tg ||= new ru({
      'heatmap-radius': new K(j.paint_heatmap[`heatmap-radius`], `heatmap-radius`),
      'heatmap-weight': new K(j.paint_heatmap[`heatmap-weight`], `heatmap-weight`),
      'heatmap-intensity': new G(j.paint_heatmap[`heatmap-intensity`], `heatmap-intensity`),
      'heatmap-color': new nu(j.paint_heatmap[`heatmap-color`], `heatmap-color`),
      'heatmap-opacity': new G(j.paint_heatmap[`heatmap-opacity`], `heatmap-opacity`),
    }));
  },
  get layout() {
    return (eg ||= new ru({
      'heatmap-geometry-mode': new G(
        j.layout_heatmap[`heatmap-geometry-mode`],
        `heatmap-geometry-mode`,
      ),
    }));
  },
};
function rg(e, { width: t, height: n }, r, i) {
  if (!i) i = new Uint8Array(t * n * r);
  else if (i instanceof Uint8ClampedArray) i = new Uint8Array(i.buffer);
  else if (i.length !== t * n * r)
    throw RangeError(`mismatched image size. expected: ${i.length} but got: ${t * n * r}`);
  return ((e.width = t), (e.height = n), (e.data = i), e);
}
function ig(e, { width: t, height: n }, r) {
  if (t === e.width && n === e.height) return;
  let i = rg({}, { width: t, height: n }, r);
  (ag(
    e,
    i,
    { x: 0, y: 0 },
    { x: 0, y: 0 },
    { width: Math.min(e.width, t), height: Math.min(e.height, n) },
    r,
  ),
    (e.width = t),
    (e.height = n),
    (e.data = i.data));
}
function ag(e, t, n, r, i, a) {
  if (i.width === 0 || i.height === 0) return t;
  if (
    i.width > e.width ||
    i.height > e.height ||
    n.x > e.width - i.width ||
    n.y > e.height - i.height
  )
    throw RangeError(`out of range source coordinates for image copy`);
  if (
    i.width > t.width ||
    i.height > t.height ||
    r.x > t.width - i.width ||
    r.y > t.height - i.height
  )
    throw RangeError(`out of range destination coordinates for image copy`);
  let o = e.data,
    s = t.data;
  if (o === s) throw Error(`srcData equals dstData, so image is already copied`);
  for (let c = 0; c < i.height; c++) {
    let l = ((n.y + c) * e.width + n.x) * a,
      u = ((r.y + c) * t.width + r.x) * a;
    for (let e = 0; e < i.width * a; e++) s[u + e] = o[l + e];
  }
  return t;
}
var og = class e {
    constructor(e, t) {
      rg(this, e, 1, t);
    }
    resize(e) {
      ig(this, e, 1);
    }
    clone() {
      return new e({ width: this.width, height: this.height }, new Uint8Array(this.data));
    }
    static copy(e, t, n, r, i) {
      ag(e, t, n, r, i, 1);
    }
  },
  sg = class e {
    constructor(e, t) {
      rg(this, e, 4, t);
    }
    resize(e) {
      ig(this, e, 4);
    }
    replace(e, t) {
      t
        ? this.data.set(e)
        : (this.data = e instanceof Uint8ClampedArray ? new Uint8Array(e.buffer) : e);
    }
    clone() {
      return new e({ width: this.width, height: this.height }, new Uint8Array(this.data));
    }
    static copy(e, t, n, r, i) {
      ag(e, t, n, r, i, 4);
    }
    setPixel(e, t, n) {
      let r = (e * this.width + t) * 4;
      ((this.data[r + 0] = Math.round((n.r * 255) / n.a)),
        (this.data[r + 1] = Math.round((n.g * 255) / n.a)),
        (this.data[r + 2] = Math.round((n.b * 255) / n.a)),
        (this.data[r + 3] = Math.round(n.a * 255)));
    }
  };
(U(`AlphaImage`, og), U(`RGBAImage`, sg));
var cg = class extends ou {
  constructor(e, t) {
    (super(e, ng, t), (this.heatmapFbos = /* @__PURE__ */ new Map()), this._updateColorRamp());
  }
  _handleSpecialPaintPropertyUpdate(e) {
    e === `heatmap-color` && this._updateColorRamp();
  }
  _updateColorRamp() {
    let e = this._transitionablePaint._values[`heatmap-color`].value.expression;
    ((this.colorRamp = (function (e) {
      let t = {},
        n = e.resolution || 256,
        r = e.clips ? e.clips.length : 1,
        i = e.image || new sg({ width: n, height: r });
      if (
        !(function (e) {
          return (Math.log(e) / Math.LN2) % 1 == 0;
        })(n)
      )
        throw Error(`width is not a power of 2 - ${n}`);
      let a = (r, a, o) => {
        t[e.evaluationKey] = o;
        let s = e.expression.evaluate(t);
        i.setPixel(r / 4 / n, a / 4, s);
      };
      if (e.clips)
        for (let t = 0, i = 0; t < r; ++t, i += n * 4)
          for (let r = 0, o = 0; r < n; r++, o += 4) {
            let s = r / (n - 1),
              { start: c, end: l } = e.clips[t],
              u = c * (1 - s) + l * s;
            a(i, o, u);
          }
      else
        for (let e = 0, t = 0; e < n; e++, t += 4) {
          let r = e / (n - 1);
          a(0, t, r);
        }
      return i;
    })({ expression: e, evaluationKey: `heatmapDensity`, image: this.colorRamp })),
      this.colorRampTexture?.destroy(),
      (this.colorRampTexture = null));
  }
  releaseGPUResources() {
    for (let e of this.heatmapFbos.values()) e.destroy();
    (this.heatmapFbos.clear(), this.colorRampTexture?.destroy(), (this.colorRampTexture = null));
  }
  resize() {
    for (let e of this.heatmapFbos.values()) e.destroy();
    this.heatmapFbos.clear();
  }
  isSpreadingLines() {
    let e = this.layout.get(`heatmap-geometry-mode`);
    return e === `line` || e === `polygon`;
  }
  isFillingPolygons() {
    return this.layout.get(`heatmap-geometry-mode`) === `polygon`;
  }
  queryRadius(e) {
    return Math.max(...[e.points, e.lines, e.fills].map((e) => gd(`heatmap-radius`, this, e)));
  }
  queryIntersectsFeature({
    queryGeometry: e,
    feature: t,
    featureState: n,
    geometry: r,
    projectedCamera: i,
    pixelsToTileUnits: a,
    unwrappedTileID: o,
    getElevation: s,
  }) {
    let c = this.paint.get(`heatmap-radius`).evaluate(t, n) * a;
    return this.isFillingPolygons() && t.type === 3 && lu(e, r)
      ? !0
      : this.isSpreadingLines() && t.type !== 1
        ? uu(e, t.type === 3 ? r.map(T) : r, c)
        : Td(
            { queryGeometry: e, size: c, projectedCamera: i, unwrappedTileID: o, getElevation: s },
            r,
          );
  }
  hasOffscreenPass() {
    return this.paint.get(`heatmap-opacity`) !== 0 && !this.isHidden();
  }
};
let lg, ug;
var dg = {
    get paint() {
      return (ug ||= new ru({
        'line-opacity': new K(j.paint_line[`line-opacity`], `line-opacity`),
        'line-layer-opacity': new G(j.paint_line[`line-layer-opacity`], `line-layer-opacity`),
        'line-layer-blend': new G(j.paint_line[`line-layer-blend`], `line-layer-blend`),
        'line-color': new K(j.paint_line[`line-color`], `line-color`),
        'line-translate': new G(j.paint_line[`line-translate`], `line-translate`),
        'line-translate-anchor': new G(
          j.paint_line[`line-translate-anchor`],
          `line-translate-anchor`,
        ),
        'line-width': new K(j.paint_line[`line-width`], `line-width`),
        'line-gap-width': new K(j.paint_line[`line-gap-width`], `line-gap-width`),
        'line-offset': new K(j.paint_line[`line-offset`], `line-offset`),
        'line-blur': new K(j.paint_line[`line-blur`], `line-blur`),
        'line-dasharray': new eu(j.paint_line[`line-dasharray`], `line-dasharray`),
        'line-pattern': new eu(j.paint_line[`line-pattern`], `line-pattern`),
        'line-gradient': new nu(j.paint_line[`line-gradient`], `line-gradient`),
      }));
    },
    get layout() {
      return (lg ||= new ru({
        'line-cap': new K(j.layout_line[`line-cap`], `line-cap`),
        'line-join': new K(j.layout_line[`line-join`], `line-join`),
        'line-miter-limit': new K(j.layout_line[`line-miter-limit`], `line-miter-limit`),
        'line-round-limit': new K(j.layout_line[`line-round-limit`], `line-round-limit`),
        'line-sort-key': new K(j.layout_line[`line-sort-key`], `line-sort-key`),
      }));
    },
  },
  fg = class extends K {
    possiblyEvaluate(e, t) {
      return (
        (t = new W(Math.floor(t.zoom), {
          now: t.now,
          fadeDuration: t.fadeDuration,
          zoomHistory: t.zoomHistory,
          transition: t.transition,
        })),
        super.possiblyEvaluate(e, t)
      );
    }
    evaluate(e, t, n, r) {
      return ((t = new W(Math.floor(t.zoom), t)), super.evaluate(e, t, n, r));
    }
  };
let pg;
var mg = class extends ou {
  constructor(e, t, n = `none`) {
    (super(e, dg, t),
      (this.gradientVersion = 0),
      (this.heightMode = n),
      pg ||
        ((pg = new fg(dg.paint.properties[`line-width`].specification, `line-floorwidth`)),
        (pg.useIntegerZoom = !0)));
  }
  _handleSpecialPaintPropertyUpdate(e) {
    if (e === `line-gradient`) {
      let e = this.gradientExpression();
      ((this.stepInterpolant =
        e._styleExpression !== void 0 && e._styleExpression.expression instanceof ti),
        (this.gradientVersion = (this.gradientVersion + 1) % (2 ** 53 - 1)));
    }
  }
  gradientExpression() {
    return this._transitionablePaint._values[`line-gradient`].value.expression;
  }
  recalculate(e, t) {
    (super.recalculate(e, t),
      (this.paint._values[`line-floorwidth`] = pg.possiblyEvaluate(
        this._transitioningPaint._values[`line-width`].value,
        e,
      )));
  }
  is3D() {
    if (this.heightMode === `none`) return !1;
    let e = this.paint.get(`line-dasharray`).value,
      t = this.paint.get(`line-pattern`).value;
    return (
      e.kind === `constant` &&
      !e.value &&
      t.kind === `constant` &&
      !t.value &&
      !this.paint.get(`line-gradient`) &&
      this.paint.get(`line-layer-opacity`) === 1 &&
      this.paint.get(`line-layer-blend`) === `normal`
    );
  }
  queryRadius(e) {
    let t = hg(gd(`line-width`, this, e), gd(`line-gap-width`, this, e)),
      n = gd(`line-offset`, this, e);
    return t / 2 + Math.abs(n) + _d(this.paint.get(`line-translate`));
  }
  queryIntersectsFeature({
    queryGeometry: e,
    feature: t,
    featureState: n,
    geometry: r,
    projectedCamera: i,
    pixelsToTileUnits: a,
  }) {
    let o = vd(
        e,
        this.paint.get(`line-translate`),
        this.paint.get(`line-translate-anchor`),
        -i.bearingInRadians,
        a,
      ),
      s =
        (a / 2) *
        hg(
          this.paint.get(`line-width`).evaluate(t, n),
          this.paint.get(`line-gap-width`).evaluate(t, n),
        ),
      l = this.paint.get(`line-offset`).evaluate(t, n);
    return (
      l &&
        (r = (function (e, t) {
          let n = [];
          for (let r of e) {
            let e = yd(r),
              i = [];
            for (let n = 0; n < e.length; n++) {
              let r = e[n],
                a = e[n - 1],
                o = e[n + 1],
                s = n === 0 ? new c(0, 0) : r.sub(a)._unit()._perp(),
                l = n === e.length - 1 ? new c(0, 0) : o.sub(r)._unit()._perp(),
                u = s._add(l)._unit(),
                d = u.x * l.x + u.y * l.y;
              (d !== 0 && u._mult(1 / d), i.push(u._mult(t)._add(r)));
            }
            n.push(i);
          }
          return n;
        })(r, l * a)),
      uu(o, r, s)
    );
  }
  isTileClipped() {
    return !this.is3D();
  }
  isRenderedToTexture() {
    return !this.is3D();
  }
};
function hg(e, t) {
  return t > 0 ? t + 2 * e : e;
}
let gg, _g;
var vg = {
    get paint() {
      return (_g ||= new ru({
        'icon-opacity': new K(j.paint_symbol[`icon-opacity`], `icon-opacity`),
        'icon-color': new K(j.paint_symbol[`icon-color`], `icon-color`),
        'icon-halo-color': new K(j.paint_symbol[`icon-halo-color`], `icon-halo-color`),
        'icon-halo-width': new K(j.paint_symbol[`icon-halo-width`], `icon-halo-width`),
        'icon-halo-blur': new K(j.paint_symbol[`icon-halo-blur`], `icon-halo-blur`),
        'icon-translate': new G(j.paint_symbol[`icon-translate`], `icon-translate`),
        'icon-translate-anchor': new G(
          j.paint_symbol[`icon-translate-anchor`],
          `icon-translate-anchor`,
        ),
        'text-opacity': new K(j.paint_symbol[`text-opacity`], `text-opacity`),
        'text-color': new K(j.paint_symbol[`text-color`], `text-color`, {
          runtimeType: I,
          getOverride: (e) => e.textColor,
          hasOverride: (e) => !!e.textColor,
        }),
        'text-halo-color': new K(j.paint_symbol[`text-halo-color`], `text-halo-color`),
        'text-halo-width': new K(j.paint_symbol[`text-halo-width`], `text-halo-width`),
        'text-halo-blur': new K(j.paint_symbol[`text-halo-blur`], `text-halo-blur`),
        'text-translate': new G(j.paint_symbol[`text-translate`], `text-translate`),
        'text-translate-anchor': new G(
          j.paint_symbol[`text-translate-anchor`],
          `text-translate-anchor`,
        ),
      }));
    },
    get layout() {
      return (gg ||= new ru({
        'symbol-placement': new G(j.layout_symbol[`symbol-placement`], `symbol-placement`),
        'symbol-spacing': new G(j.layout_symbol[`symbol-spacing`], `symbol-spacing`),
        'symbol-avoid-edges': new G(j.layout_symbol[`symbol-avoid-edges`], `symbol-avoid-edges`),
        'symbol-sort-key': new K(j.layout_symbol[`symbol-sort-key`], `symbol-sort-key`),
        'symbol-z-order': new G(j.layout_symbol[`symbol-z-order`], `symbol-z-order`),
        'icon-allow-overlap': new G(j.layout_symbol[`icon-allow-overlap`], `icon-allow-overlap`),
        'icon-overlap': new G(j.layout_symbol[`icon-overlap`], `icon-overlap`),
        'icon-ignore-placement': new G(
          j.layout_symbol[`icon-ignore-placement`],
          `icon-ignore-placement`,
        ),
        'icon-optional': new G(j.layout_symbol[`icon-optional`], `icon-optional`),
        'icon-rotation-alignment': new K(
          j.layout_symbol[`icon-rotation-alignment`],
          `icon-rotation-alignment`,
        ),
        'icon-size': new K(j.layout_symbol[`icon-size`], `icon-size`),
        'icon-text-fit': new G(j.layout_symbol[`icon-text-fit`], `icon-text-fit`),
        'icon-text-fit-padding': new G(
          j.layout_symbol[`icon-text-fit-padding`],
          `icon-text-fit-padding`,
        ),
        'icon-image': new K(j.layout_symbol[`icon-image`], `icon-image`),
        'icon-rotate': new K(j.layout_symbol[`icon-rotate`], `icon-rotate`),
        'icon-padding': new K(j.layout_symbol[`icon-padding`], `icon-padding`),
        'icon-keep-upright': new G(j.layout_symbol[`icon-keep-upright`], `icon-keep-upright`),
        'icon-offset': new K(j.layout_symbol[`icon-offset`], `icon-offset`),
        'icon-anchor': new K(j.layout_symbol[`icon-anchor`], `icon-anchor`),
        'icon-pitch-alignment': new G(
          j.layout_symbol[`icon-pitch-alignment`],
          `icon-pitch-alignment`,
        ),
        'text-pitch-alignment': new G(
          j.layout_symbol[`text-pitch-alignment`],
          `text-pitch-alignment`,
        ),
        'text-rotation-alignment': new G(
          j.layout_symbol[`text-rotation-alignment`],
          `text-rotation-alignment`,
        ),
        'text-field': new K(j.layout_symbol[`text-field`], `text-field`),
        'text-font': new K(j.layout_symbol[`text-font`], `text-font`),
        'text-size': new K(j.layout_symbol[`text-size`], `text-size`),
        'text-max-width': new K(j.layout_symbol[`text-max-width`], `text-max-width`),
        'text-line-height': new G(j.layout_symbol[`text-line-height`], `text-line-height`),
        'text-letter-spacing': new K(j.layout_symbol[`text-letter-spacing`], `text-letter-spacing`),
        'text-justify': new K(j.layout_symbol[`text-justify`], `text-justify`),
        'text-radial-offset': new K(j.layout_symbol[`text-radial-offset`], `text-radial-offset`),
        'text-variable-anchor': new G(
          j.layout_symbol[`text-variable-anchor`],
          `text-variable-anchor`,
        ),
        'text-variable-anchor-offset': new K(
          j.layout_symbol[`text-variable-anchor-offset`],
          `text-variable-anchor-offset`,
        ),
        'text-anchor': new K(j.layout_symbol[`text-anchor`], `text-anchor`),
        'text-max-angle': new G(j.layout_symbol[`text-max-angle`], `text-max-angle`),
        'text-writing-mode': new G(j.layout_symbol[`text-writing-mode`], `text-writing-mode`),
        'text-rotate': new K(j.layout_symbol[`text-rotate`], `text-rotate`),
        'text-padding': new G(j.layout_symbol[`text-padding`], `text-padding`),
        'text-keep-upright': new G(j.layout_symbol[`text-keep-upright`], `text-keep-upright`),
        'text-transform': new K(j.layout_symbol[`text-transform`], `text-transform`),
        'text-offset': new K(j.layout_symbol[`text-offset`], `text-offset`),
        'text-allow-overlap': new G(j.layout_symbol[`text-allow-overlap`], `text-allow-overlap`),
        'text-overlap': new G(j.layout_symbol[`text-overlap`], `text-overlap`),
        'text-ignore-placement': new G(
          j.layout_symbol[`text-ignore-placement`],
          `text-ignore-placement`,
        ),
        'text-optional': new G(j.layout_symbol[`text-optional`], `text-optional`),
        'symbol-height-offset': new K(
          j.layout_symbol[`symbol-height-offset`],
          `symbol-height-offset`,
        ),
        'symbol-height-anchor': new G(
          j.layout_symbol[`symbol-height-anchor`],
          `symbol-height-anchor`,
        ),
      }));
    },
  },
  yg = class {
    constructor(e) {
      if (e.property.overrides === void 0)
        throw Error(`overrides must be provided to instantiate FormatSectionOverride class`);
      ((this.type = e.property.overrides ? e.property.overrides.runtimeType : he),
        (this.defaultValue = e));
    }
    evaluate(e) {
      if (e.formattedSection) {
        let t = this.defaultValue.property.overrides;
        if (t?.hasOverride(e.formattedSection)) return t.getOverride(e.formattedSection);
      }
      return e.feature && e.featureState
        ? this.defaultValue.evaluate(e.feature, e.featureState)
        : this.defaultValue.property.specification.default;
    }
    eachChild(e) {
      this.defaultValue.isConstant() || e(this.defaultValue.value._styleExpression.expression);
    }
    outputDefined() {
      return !1;
    }
    serialize() {
      return null;
    }
  };
U(`FormatSectionOverride`, yg, { omit: [`defaultValue`] });
var bg = class e extends ou {
  constructor(e, t) {
    super(e, vg, t);
  }
  recalculate(e, t) {
    super.recalculate(e, t);
    let n = this.layout.get(`icon-rotation-alignment`);
    if (
      ((n.value.kind !== `constant` || n.value.value === `auto`) &&
        (this.layout._values[`icon-rotation-alignment`] = new Cl(
          n.property,
          {
            kind: `constant`,
            value: this.layout.get(`symbol-placement`) === `point` ? `viewport` : `map`,
          },
          n.parameters,
        )),
      this.layout.get(`text-rotation-alignment`) === `auto` &&
        (this.layout.get(`symbol-placement`) === `point`
          ? (this.layout._values[`text-rotation-alignment`] = `viewport`)
          : (this.layout._values[`text-rotation-alignment`] = `map`)),
      this.layout.get(`text-pitch-alignment`) === `auto` &&
        (this.layout._values[`text-pitch-alignment`] =
          this.layout.get(`text-rotation-alignment`) === `map` ? `map` : `viewport`),
      this.layout.get(`icon-pitch-alignment`) === `auto` &&
        (this.layout._values[`icon-pitch-alignment`] = this.layout
          .get(`icon-rotation-alignment`)
          .constantOr(`viewport`)),
      this.layout.get(`symbol-placement`) === `point`)
    ) {
      let e = this.layout.get(`text-writing-mode`);
      if (e) {
        let t = [];
        for (let n of e) t.includes(n) || t.push(n);
        this.layout._values[`text-writing-mode`] = t;
      } else this.layout._values[`text-writing-mode`] = [`horizontal`];
    }
    this._setPaintOverrides();
  }
  getValueAndResolveTokens(e, t, n, r) {
    let i = this.layout.get(e).evaluate(t, {}, n, r),
      a = this._unevaluatedLayout._values[e];
    return !a.isDataDriven() && !ws(a.value) && i
      ? (function (e, t) {
          return t.replace(/{([^{}]+)}/g, (t, n) => (e && n in e ? String(e[n]) : ``));
        })(t.properties, i)
      : i;
  }
  queryRadius() {
    return 0;
  }
  queryIntersectsFeature() {
    throw Error(`Should take a different path in FeatureIndex`);
  }
  _setPaintOverrides() {
    for (let t of vg.paint.overridableProperties) {
      if (!e.hasPaintOverride(this.layout, t)) continue;
      let n = this.paint.get(t),
        r = new xs(
          new yg(n),
          `layers[${this.id}].paint.${n.property.name}`,
          n.property.specification,
        ),
        i = null;
      ((i =
        n.value.kind === `constant` || n.value.kind === `source`
          ? new Es(`source`, r)
          : new ec(`composite`, r, n.value.zoomStops)),
        (this.paint._values[t] = new Cl(n.property, i, n.parameters)));
    }
  }
  _paintPropertyRequiresRelayout(t, n, r) {
    return !this.layout || n.isDataDriven() || r.isDataDriven()
      ? !1
      : e.hasPaintOverride(this.layout, t);
  }
  static hasPaintOverride(e, t) {
    let n = e.get(`text-field`),
      r = vg.paint.properties[t],
      i = !1,
      a = (e) => {
        for (let t of e)
          if (r.overrides?.hasOverride(t)) {
            i = !0;
            return;
          }
      };
    if (n.value.kind === `constant` && n.value.value instanceof er) a(n.value.value.sections);
    else if (n.value.kind === `source` || n.value.kind === `composite`) {
      let e = (t) => {
          if (!i) {
            if (t instanceof dr && H(t.value) === be) {
              let e = t.value;
              a(e.sections);
            } else t instanceof vi ? a(t.sections) : t.eachChild(e);
          }
        },
        t = n.value;
      t._styleExpression && e(t._styleExpression.expression);
    }
    return i;
  }
};
function xg(e, t, n, r = 1) {
  let i = e.get(`icon-padding`).evaluate(t, {}, n)?.values;
  return [i[0] * r, i[1] * r, i[2] * r, i[3] * r];
}
function Sg(e, t, n) {
  switch (e.type) {
    case `circle`:
      return new af(e, t);
    case `fill`:
      return new lf(e, t);
    case `fill-extrusion`:
      return new Ch(e, t);
    case `heatmap`:
      return new cg(e, t);
    case `line`:
      return new mg(e, t, n);
    case `symbol`:
      return new bg(e, t);
    default:
      return null;
  }
}
const Cg = 4294967296,
  wg = 1 / Cg,
  Tg = new TextDecoder();
var Eg = class {
    constructor(e) {
      ((this.buf = ArrayBuffer.isView(e) ? e : new Uint8Array(e)),
        (this.dataView = new DataView(this.buf.buffer, this.buf.byteOffset, this.buf.byteLength)),
        (this.pos = 0),
        (this.type = 0),
        (this._valueStart = -1),
        (this.length = this.buf.length));
    }
    readFields(e, t, n = this.length) {
      let r;
      for (; (r = this.nextField(n));) e(r, t, this);
      return t;
    }
    readMessage(e, t) {
      return this.readFields(e, t, this.readVarint() + this.pos);
    }
    readFixed32() {
      let e = this.dataView.getUint32(this.pos, !0);
      return ((this.pos += 4), e);
    }
    readSFixed32() {
      let e = this.dataView.getInt32(this.pos, !0);
      return ((this.pos += 4), e);
    }
    readFixed64() {
      let e =
        this.dataView.getUint32(this.pos, !0) + this.dataView.getUint32(this.pos + 4, !0) * Cg;
      return ((this.pos += 8), e);
    }
    readSFixed64() {
      let e = this.dataView.getUint32(this.pos, !0) + this.dataView.getInt32(this.pos + 4, !0) * Cg;
      return ((this.pos += 8), e);
    }
    readFloat() {
      let e = this.dataView.getFloat32(this.pos, !0);
      return ((this.pos += 4), e);
    }
    readDouble() {
      let e = this.dataView.getFloat64(this.pos, !0);
      return ((this.pos += 8), e);
    }
    readVarint(e) {
      let t = this.buf,
        n = t[this.pos++];
      if (n < 128) return n;
      let r = n & 127,
        i;
      return (
        (i = t[this.pos++]),
        (r |= (i & 127) << 7),
        i < 128 ||
        ((i = t[this.pos++]), (r |= (i & 127) << 14), i < 128) ||
        ((i = t[this.pos++]), (r |= (i & 127) << 21), i < 128)
          ? r
          : ((i = t[this.pos]),
            (r |= (i & 15) << 28),
            (function (e, t, n) {
              let r = n.buf,
                i,
                a;
              if (
                ((a = r[n.pos++]),
                (i = (a & 112) >> 4),
                a < 128 ||
                  ((a = r[n.pos++]), (i |= (a & 127) << 3), a < 128) ||
                  ((a = r[n.pos++]), (i |= (a & 127) << 10), a < 128) ||
                  ((a = r[n.pos++]), (i |= (a & 127) << 17), a < 128) ||
                  ((a = r[n.pos++]), (i |= (a & 127) << 24), a < 128) ||
                  ((a = r[n.pos++]), (i |= (a & 1) << 31), a < 128))
              )
                return (function (e, t, n) {
                  return n ? t * 4294967296 + (e >>> 0) : (t >>> 0) * 4294967296 + (e >>> 0);
                })(e, i, t);
              throw Error(`Expected varint not more than 10 bytes`);
            })(r, e, this))
      );
    }
    readSVarint() {
      let e = this.readVarint();
      return e < 4294967296 ? (e >>> 1) ^ -(e & 1) : e % 2 == 1 ? (e + 1) / -2 : e / 2;
    }
    readBoolean() {
      return !!this.readVarint();
    }
    readString() {
      let e = this.readVarint() + this.pos,
        t = this.pos;
      return (
        (this.pos = e),
        e - t >= (this.buf[t] < 128 ? 12 : 32)
          ? Tg.decode(this.buf.subarray(t, e))
          : (function (e, t, n) {
              let r = ``;
              for (let i = t; i < n; i++) {
                let a = e[i];
                if (a > 127) {
                  let r = e[i + 1] ^ 128,
                    o = e[i + 2] ^ 128;
                  if (a >= 194 && a < 224 && r < 64 && i + 1 < n) ((a = ((a & 31) << 6) | r), i++);
                  else if (
                    (a & 240) == 224 &&
                    r < 64 &&
                    o < 64 &&
                    i + 2 < n &&
                    (a = ((a & 15) << 12) | (r << 6) | o) >= 2048 &&
                    (a < 55296 || a > 57343)
                  )
                    i += 2;
                  else return Tg.decode(e.subarray(t, n));
                }
                r += String.fromCharCode(a);
              }
              return r;
            })(this.buf, t, e)
      );
    }
    readBytes() {
      let e = this.readVarint() + this.pos,
        t = this.buf.subarray(this.pos, e);
      return ((this.pos = e), t);
    }
    readPackedVarint(e = [], t) {
      let n = this.readPackedEnd(),
        r = this.buf,
        i = this.pos;
      for (; i < n;) {
        let n = r[i];
        if (n < 128) {
          (e.push(n), i++);
          continue;
        }
        let a = r[i + 1];
        a < 128
          ? (e.push((n & 127) | (a << 7)), (i += 2))
          : ((this.pos = i), e.push(this.readVarint(t)), (i = this.pos));
      }
      return ((this.pos = i), e);
    }
    readPackedSVarint(e = []) {
      let t = this.readPackedEnd();
      for (; this.pos < t;) e.push(this.readSVarint());
      return e;
    }
    readPackedBoolean(e = []) {
      let t = this.readPackedEnd();
      for (; this.pos < t;) e.push(this.readBoolean());
      return e;
    }
    readPackedFloat(e = []) {
      let t = this.readPackedEnd();
      for (; this.pos < t;) e.push(this.readFloat());
      return e;
    }
    readPackedDouble(e = []) {
      let t = this.readPackedEnd();
      for (; this.pos < t;) e.push(this.readDouble());
      return e;
    }
    readPackedFixed32(e = []) {
      let t = this.readPackedEnd();
      for (; this.pos < t;) e.push(this.readFixed32());
      return e;
    }
    readPackedSFixed32(e = []) {
      let t = this.readPackedEnd();
      for (; this.pos < t;) e.push(this.readSFixed32());
      return e;
    }
    readPackedFixed64(e = []) {
      let t = this.readPackedEnd();
      for (; this.pos < t;) e.push(this.readFixed64());
      return e;
    }
    readPackedSFixed64(e = []) {
      let t = this.readPackedEnd();
      for (; this.pos < t;) e.push(this.readSFixed64());
      return e;
    }
    readPackedEnd() {
      return this.type === 2 ? this.readVarint() + this.pos : this.pos + 1;
    }
    nextField(e = this.length) {
      if ((this.pos === this._valueStart && this.skip(this.type), this.pos >= e)) return 0;
      let t = this.readVarint();
      return ((this.type = t & 7), (this._valueStart = this.pos), t >>> 3);
    }
    skip(e) {
      let t = e & 7;
      if (t === 0) for (; this.buf[this.pos++] > 127;);
      else if (t === 2) this.pos = this.readVarint() + this.pos;
      else if (t === 5) this.pos += 4;
      else if (t === 1) this.pos += 8;
      else throw Error(`Unimplemented type: ${t}`);
    }
  },
  e_ = class {
    constructor(e = /* @__PURE__ */ new Uint8Array(16)) {
      ((this.buf = ArrayBuffer.isView(e) ? e : new Uint8Array(e)),
        (this.dataView = new DataView(this.buf.buffer, this.buf.byteOffset, this.buf.byteLength)),
        (this.pos = 0),
        (this.length = this.buf.length));
    }
    writeTag(e, t) {
      this.writeVarint((e << 3) | t);
    }
    realloc(e) {
      let t = this.length || 16;
      for (; t < this.pos + e;) t *= 2;
      if (t !== this.length) {
        let e = new Uint8Array(t);
        (e.set(this.buf),
          (this.buf = e),
          (this.dataView = new DataView(e.buffer)),
          (this.length = t));
      }
    }
    finish() {
      return ((this.length = this.pos), (this.pos = 0), this.buf.subarray(0, this.length));
    }
    writeFixed32(e) {
      (this.realloc(4), this.dataView.setInt32(this.pos, e, !0), (this.pos += 4));
    }
    writeSFixed32(e) {
      (this.realloc(4), this.dataView.setInt32(this.pos, e, !0), (this.pos += 4));
    }
    writeFixed64(e) {
      (this.realloc(8),
        this.dataView.setInt32(this.pos, e & -1, !0),
        this.dataView.setInt32(this.pos + 4, Math.floor(e * wg), !0),
        (this.pos += 8));
    }
    writeSFixed64(e) {
      (this.realloc(8),
        this.dataView.setInt32(this.pos, e & -1, !0),
        this.dataView.setInt32(this.pos + 4, Math.floor(e * wg), !0),
        (this.pos += 8));
    }
    writeVarint(e) {
      if ((e = +e || 0) >= 0 && e < 128)
        (this.pos >= this.length && this.realloc(1), (this.buf[this.pos++] = e));
      else if (e > 0xfffffff || e < 0) {
        let t = e,
          n = this,
          r,
          i;
        if (
          (t >= 0
            ? ((r = (t % 4294967296) | 0), (i = (t / 4294967296) | 0))
            : ((r = ~(-t % 4294967296)),
              (i = ~(-t / 4294967296)),
              r ^ 0xffffffff ? (r = (r + 1) | 0) : ((r = 0), (i = (i + 1) | 0))),
          t >= 0x10000000000000000 || t < -0x10000000000000000)
        )
          throw Error(`Given varint doesn't fit into 10 bytes`);
        (n.realloc(10),
          (function (e, t, n) {
            ((n.buf[n.pos++] = (e & 127) | 128),
              (e >>>= 7),
              (n.buf[n.pos++] = (e & 127) | 128),
              (e >>>= 7),
              (n.buf[n.pos++] = (e & 127) | 128),
              (e >>>= 7),
              (n.buf[n.pos++] = (e & 127) | 128),
              (e >>>= 7),
              (n.buf[n.pos] = e & 127));
          })(r, i, n),
          (function (e, t) {
            let n = (e & 7) << 4;
            ((t.buf[t.pos++] |= n | ((e >>>= 3) ? 128 : 0)),
              e &&
                ((t.buf[t.pos++] = (e & 127) | ((e >>>= 7) ? 128 : 0)),
                e &&
                  ((t.buf[t.pos++] = (e & 127) | ((e >>>= 7) ? 128 : 0)),
                  e &&
                    ((t.buf[t.pos++] = (e & 127) | ((e >>>= 7) ? 128 : 0)),
                    e &&
                      ((t.buf[t.pos++] = (e & 127) | ((e >>>= 7) ? 128 : 0)),
                      e && (t.buf[t.pos++] = e & 127))))));
          })(i, n));
      } else {
        for (this.realloc(4); e > 127;) ((this.buf[this.pos++] = (e & 127) | 128), (e >>>= 7));
        this.buf[this.pos++] = e;
      }
    }
    writeSVarint(e) {
      this.writeVarint(e < 0 ? -e * 2 - 1 : e * 2);
    }
    writeBoolean(e) {
      this.writeVarint(+e);
    }
    writeString(e) {
      ((e = String(e)), this.realloc(e.length * 4), this.pos++);
      let t = this.pos;
      this.pos = (function (e, t, n) {
        for (let r = 0; r < t.length; r++) {
          let i = t.charCodeAt(r);
          if (i >= 128) return d_(e, t, n, r);
          e[n++] = i;
        }
        return n;
      })(this.buf, e, this.pos);
      let n = this.pos - t;
      (n >= 128 && t_(t, n, this), (this.pos = t - 1), this.writeVarint(n), (this.pos += n));
    }
    writeFloat(e) {
      (this.realloc(4), this.dataView.setFloat32(this.pos, e, !0), (this.pos += 4));
    }
    writeDouble(e) {
      (this.realloc(8), this.dataView.setFloat64(this.pos, e, !0), (this.pos += 8));
    }
    writeBytes(e) {
      let t = e.length;
      (this.writeVarint(t), this.realloc(t), this.buf.set(e, this.pos), (this.pos += t));
    }
    writeRawMessage(e, t) {
      this.pos++;
      let n = this.pos;
      e(t, this);
      let r = this.pos - n;
      (r >= 128 && t_(n, r, this), (this.pos = n - 1), this.writeVarint(r), (this.pos += r));
    }
    writeMessage(e, t, n) {
      (this.writeTag(e, 2), this.writeRawMessage(t, n));
    }
    writePackedVarint(e, t) {
      t.length && this.writeMessage(e, n_, t);
    }
    writePackedSVarint(e, t) {
      t.length && this.writeMessage(e, r_, t);
    }
    writePackedBoolean(e, t) {
      t.length && this.writeMessage(e, o_, t);
    }
    writePackedFloat(e, t) {
      t.length && this.writeMessage(e, i_, t);
    }
    writePackedDouble(e, t) {
      t.length && this.writeMessage(e, a_, t);
    }
    writePackedFixed32(e, t) {
      t.length && this.writeMessage(e, s_, t);
    }
    writePackedSFixed32(e, t) {
      t.length && this.writeMessage(e, c_, t);
    }
    writePackedFixed64(e, t) {
      t.length && this.writeMessage(e, l_, t);
    }
    writePackedSFixed64(e, t) {
      t.length && this.writeMessage(e, u_, t);
    }
    writeBytesField(e, t) {
      (this.writeTag(e, 2), this.writeBytes(t));
    }
    writeFixed32Field(e, t) {
      (this.writeTag(e, 5), this.writeFixed32(t));
    }
    writeSFixed32Field(e, t) {
      (this.writeTag(e, 5), this.writeSFixed32(t));
    }
    writeFixed64Field(e, t) {
      (this.writeTag(e, 1), this.writeFixed64(t));
    }
    writeSFixed64Field(e, t) {
      (this.writeTag(e, 1), this.writeSFixed64(t));
    }
    writeVarintField(e, t) {
      (this.writeTag(e, 0), this.writeVarint(t));
    }
    writeSVarintField(e, t) {
      (this.writeTag(e, 0), this.writeSVarint(t));
    }
    writeStringField(e, t) {
      (this.writeTag(e, 2), this.writeString(t));
    }
    writeFloatField(e, t) {
      (this.writeTag(e, 5), this.writeFloat(t));
    }
    writeDoubleField(e, t) {
      (this.writeTag(e, 1), this.writeDouble(t));
    }
    writeBooleanField(e, t) {
      this.writeVarintField(e, +t);
    }
  };
function t_(e, t, n) {
  let r = t <= 16383 ? 1 : t <= 2097151 ? 2 : t <= 0xfffffff ? 3 : 4;
  (n.realloc(r), n.buf.copyWithin(e + r, e, n.pos));
}
function n_(e, t) {
  let n = e.length,
    r = t.buf,
    i = t.pos,
    a = t.length;
  for (let o = 0; o < n; o++) {
    let n = e[o];
    if (n < 0 || i + 10 > a)
      ((t.pos = i), t.writeVarint(n), (r = t.buf), (i = t.pos), (a = t.length));
    else {
      for (; n > 127;) ((r[i++] = (n % 128) | 128), (n = Math.floor(n / 128)));
      r[i++] = n;
    }
  }
  t.pos = i;
}
function r_(e, t) {
  for (let n = 0; n < e.length; n++) t.writeSVarint(e[n]);
}
function i_(e, t) {
  for (let n = 0; n < e.length; n++) t.writeFloat(e[n]);
}
function a_(e, t) {
  for (let n = 0; n < e.length; n++) t.writeDouble(e[n]);
}
function o_(e, t) {
  for (let n = 0; n < e.length; n++) t.writeBoolean(e[n]);
}
function s_(e, t) {
  for (let n = 0; n < e.length; n++) t.writeFixed32(e[n]);
}
function c_(e, t) {
  for (let n = 0; n < e.length; n++) t.writeSFixed32(e[n]);
}
function l_(e, t) {
  for (let n = 0; n < e.length; n++) t.writeFixed64(e[n]);
}
function u_(e, t) {
  for (let n = 0; n < e.length; n++) t.writeSFixed64(e[n]);
}
function d_(e, t, n, r) {
  let i;
  for (let a; r < t.length; r++) {
    if ((a = t.charCodeAt(r)) > 55295 && a < 57344) {
      if (i) {
        if (a < 56320) {
          ((e[n++] = 239), (e[n++] = 191), (e[n++] = 189), (i = a));
          continue;
        }
        ((a = (((i - 55296) << 10) | (a - 56320)) + 65536), (i = null));
      } else {
        a > 56319 ? ((e[n++] = 239), (e[n++] = 191), (e[n++] = 189)) : (i = a);
        continue;
      }
    } else i &&= ((e[n++] = 239), (e[n++] = 191), (e[n++] = 189), null);
    a < 128
      ? (e[n++] = a)
      : (a < 2048
          ? (e[n++] = (a >> 6) | 192)
          : (a < 65536
              ? (e[n++] = (a >> 12) | 224)
              : ((e[n++] = (a >> 18) | 240), (e[n++] = ((a >> 12) & 63) | 128)),
            (e[n++] = ((a >> 6) & 63) | 128)),
        (e[n++] = (a & 63) | 128));
  }
  return (i && ((e[n++] = 239), (e[n++] = 191), (e[n++] = 189)), n);
}
const f_ = `_geojsonTileLayer`;
function p_(e, t = ``) {
  let n = new e_();
  return (m_(e, n, t), n.finish());
}
function m_(e, t, n = ``) {
  for (let r in e.layers) t.writeMessage(3, (e, t) => h_(e, t, n), e.layers[r]);
}
function h_(e, t, n = ``) {
  (t.writeVarintField(15, e.version || 1),
    t.writeStringField(1, e.name || ``),
    t.writeVarintField(5, e.extent || 4096));
  let r = { jsonPrefix: n, keys: [], values: [], keycache: {}, valuecache: {} };
  for (let n = 0; n < e.length; n++) ((r.feature = e.feature(n)), t.writeMessage(2, g_, r));
  let i = r.keys;
  for (let e of i) t.writeStringField(3, e);
  let a = r.values;
  for (let e of a) t.writeMessage(4, x_, e);
}
function g_(e, t) {
  if (!e.feature) return;
  let n = e.feature;
  (n.id !== void 0 && t.writeVarintField(1, n.id),
    t.writeMessage(2, __, e),
    t.writeVarintField(3, n.type),
    t.writeMessage(4, b_, n));
}
function __(e, t) {
  for (let n in e.feature?.properties) {
    let r = e.feature.properties[n],
      i = r instanceof Date ? r.toJSON() : r,
      a = e.keycache[n];
    if (i == null) continue;
    (a === void 0 && (e.keys.push(n), (a = e.keys.length - 1), (e.keycache[n] = a)),
      t.writeVarint(a),
      typeof i != `string` &&
        typeof i != `boolean` &&
        typeof i != `number` &&
        (i = e.jsonPrefix + JSON.stringify(i)));
    let o = typeof i + `:` + i,
      s = e.valuecache[o];
    (s === void 0 && (e.values.push(i), (s = e.values.length - 1), (e.valuecache[o] = s)),
      t.writeVarint(s));
  }
}
function v_(e, t) {
  return (t << 3) + (e & 7);
}
function y_(e) {
  return (e << 1) ^ (e >> 31);
}
function b_(e, t) {
  let n = e.loadGeometry(),
    r = e.type,
    i = 0,
    a = 0;
  for (let o of n) {
    let n = 1;
    (r === 1 && (n = o.length), t.writeVarint(v_(1, n)));
    let s = o[o.length - 1],
      c = r === 3 && o.length > 1 && s.x === o[0].x && s.y === o[0].y ? o.length - 1 : o.length;
    for (let e = 0; e < c; e++) {
      e === 1 && r !== 1 && t.writeVarint(v_(2, c - 1));
      let n = o[e].x - i,
        s = o[e].y - a;
      (t.writeVarint(y_(n)), t.writeVarint(y_(s)), (i += n), (a += s));
    }
    e.type === 3 && t.writeVarint(v_(7, 1));
  }
}
function x_(e, t) {
  let n = typeof e;
  n === `string`
    ? t.writeStringField(1, e)
    : n === `boolean`
      ? t.writeBooleanField(7, e)
      : n === `number` &&
        (e % 1 == 0
          ? e < 0
            ? t.writeSVarintField(6, e)
            : t.writeVarintField(5, e)
          : t.writeDoubleField(3, e));
}
const S_ = 2 ** 14 - 1,
  C_ = -S_ - 1;
function w_(e) {
  let t = m / e.extent,
    n = e.loadGeometry();
  for (let e of n)
    for (let n of e) {
      let e = Math.round(n.x * t),
        r = Math.round(n.y * t);
      ((n.x = v(e, C_, S_)),
        (n.y = v(r, C_, S_)),
        (e < n.x || e > n.x + 1 || r < n.y || r > n.y + 1) &&
          S(`Geometry exceeds allowed extent, reduce your vector tile buffer size`));
    }
  return n;
}
function T_(e, t) {
  return { type: e.type, id: e.id, properties: e.properties, geometry: t ? w_(e) : [] };
}
var E_ = class {
    constructor(e) {
      ((this._stringToNumber = {}), (this._numberToString = []));
      for (let t = 0; t < e.length; t++) {
        let n = e[t];
        ((this._stringToNumber[n] = t), (this._numberToString[t] = n));
      }
    }
    encode(e) {
      return this._stringToNumber[e];
    }
    decode(e) {
      if (e >= this._numberToString.length)
        throw Error(
          `Out of bounds. Index requested n=${e} can't be >= this._numberToString.length ${this._numberToString.length}`,
        );
      return this._numberToString[e];
    }
  },
  e1 = class {
    constructor(e, t, n, r, i) {
      for (
        this.properties = Object.create(null),
          this.extent = n,
          this.type = 0,
          this.id = void 0,
          this._pbf = e,
          this._geometry = -1,
          this._keys = r,
          this._values = i;
        e.pos < t;
      ) {
        let t = e.readVarint();
        if (t === 8) this.id = e.readVarint();
        else if (t === 18) {
          let t = e.readVarint() + e.pos;
          for (; e.pos < t;) {
            let t = r[e.readVarint()],
              n = i[e.readVarint()];
            this.properties[t] = n;
          }
        } else
          t === 24
            ? (this.type = e.readVarint())
            : (t === 34 && (this._geometry = e.pos), e.skip(t));
      }
    }
    loadGeometry() {
      if (this._geometry < 0) throw Error(`feature has no geometry`);
      let e = this._pbf;
      e.pos = this._geometry;
      let t = e.readVarint() + e.pos,
        n = [],
        r,
        i = 1,
        a = 0,
        o = 0,
        s = 0;
      for (; e.pos < t;) {
        if (a <= 0) {
          let t = e.readVarint();
          if (((i = t & 7), (a = t >> 3) == 0)) continue;
        }
        if ((a--, i === 1))
          ((o += e.readSVarint()), (s += e.readSVarint()), r && n.push(r), (r = [new c(o, s)]));
        else if (i === 2)
          ((o += e.readSVarint()), (s += e.readSVarint()), r && r.push(new c(o, s)));
        else if (i === 7) r && r.push(r[0].clone());
        else throw Error(`unknown command ${i}`);
      }
      return (r && n.push(r), n);
    }
    bbox() {
      if (this._geometry < 0) throw Error(`feature has no geometry`);
      let e = this._pbf;
      e.pos = this._geometry;
      let t = e.readVarint() + e.pos,
        n = 1,
        r = 0,
        i = 0,
        a = 0,
        o = 1 / 0,
        s = -1 / 0,
        c = 1 / 0,
        l = -1 / 0;
      for (; e.pos < t;) {
        if (r <= 0) {
          let t = e.readVarint();
          if (((n = t & 7), (r = t >> 3) == 0)) continue;
        }
        if ((r--, n === 1 || n === 2))
          ((i += e.readSVarint()),
            (a += e.readSVarint()),
            i < o && (o = i),
            i > s && (s = i),
            a < c && (c = a),
            a > l && (l = a));
        else if (n !== 7) throw Error(`unknown command ${n}`);
      }
      return [o, c, s, l];
    }
    toGeoJSON(e, t, n) {
      let r = this.extent * 2 ** n,
        i = this.extent * e,
        a = this.extent * t,
        o = this.loadGeometry(),
        s;
      function c(e) {
        return [
          ((e.x + i) * 360) / r - 180,
          (360 / Math.PI) * Math.atan(Math.exp((1 - ((e.y + a) * 2) / r) * Math.PI)) - 90,
        ];
      }
      function l(e) {
        return e.map(c);
      }
      if (this.type === 1) {
        let e = [];
        for (let t of o) e.push(t[0]);
        let t = l(e);
        s =
          e.length === 1
            ? { type: `Point`, coordinates: t[0] }
            : { type: `MultiPoint`, coordinates: t };
      } else if (this.type === 2) {
        let e = o.map(l);
        s =
          e.length === 1
            ? { type: `LineString`, coordinates: e[0] }
            : { type: `MultiLineString`, coordinates: e };
      } else if (this.type === 3) {
        let e = t1(o),
          t = [];
        for (let n of e) t.push(n.map(l));
        s =
          t.length === 1
            ? { type: `Polygon`, coordinates: t[0] }
            : { type: `MultiPolygon`, coordinates: t };
      } else throw Error(`unknown feature type`);
      let u = { type: `Feature`, geometry: s, properties: this.properties };
      return (this.id != null && (u.id = this.id), u);
    }
  };
e1.types = [`Unknown`, `Point`, `LineString`, `Polygon`];
function t1(e) {
  let t = e.length;
  if (t <= 1) return [e];
  let n = [],
    r,
    i;
  for (let a = 0; a < t; a++) {
    let t = n1(e[a]);
    t !== 0 &&
      (i === void 0 && (i = t < 0),
      i === t < 0 ? (r && n.push(r), (r = [e[a]])) : r && r.push(e[a]));
  }
  return (r && n.push(r), n);
}
function n1(e) {
  let t = 0;
  for (let n = 0, r = e.length, i = r - 1, a, o; n < r; i = n++)
    ((a = e[n]), (o = e[i]), (t += (o.x - a.x) * (a.y + o.y)));
  return t;
}
var r1 = class {
  constructor(e, t) {
    for (
      this.version = 1,
        this.name = ``,
        this.extent = 4096,
        this.length = 0,
        this._pbf = e,
        this._keys = [],
        this._values = [],
        this._features = [],
        t === void 0 && (t = e.length);
      e.pos < t;
    ) {
      let t = e.readVarint();
      t === 10
        ? (this.name = e.readString())
        : t === 18
          ? (this._features.push(e.pos), e.skip(t))
          : t === 26
            ? this._keys.push(e.readString())
            : t === 34
              ? this._values.push(i1(e))
              : t === 40
                ? (this.extent = e.readVarint())
                : t === 120
                  ? (this.version = e.readVarint())
                  : e.skip(t);
    }
    this.length = this._features.length;
  }
  feature(e) {
    if (e < 0 || e >= this._features.length) throw Error(`feature index out of bounds`);
    this._pbf.pos = this._features[e];
    let t = this._pbf.readVarint() + this._pbf.pos;
    return new e1(this._pbf, t, this.extent, this._keys, this._values);
  }
};
function i1(e) {
  let t = null,
    n = e.readVarint() + e.pos;
  for (; e.pos < n;) {
    let n = e.readVarint();
    t =
      n === 10
        ? e.readString()
        : n === 21
          ? e.readFloat()
          : n === 25
            ? e.readDouble()
            : n === 32
              ? e.readVarint(!0)
              : n === 40
                ? e.readVarint()
                : n === 48
                  ? e.readSVarint()
                  : n === 56
                    ? e.readBoolean()
                    : (e.skip(n), null);
  }
  if (t == null) throw Error(`unknown feature value`);
  return t;
}
var a1 = class {
    constructor(e, t = e.length) {
      let n = Object.create(null);
      for (; e.pos < t;) {
        let t = e.readVarint();
        if (t === 26) {
          let t = new r1(e, e.readVarint() + e.pos);
          t.length && (n[t.name] = t);
        } else e.skip(t);
      }
      this.layers = n;
    }
  },
  o1 = class e {
    static {
      this.worldCoordinateHelpers = /* @__PURE__ */ new WeakMap();
    }
    constructor(t, n, r, i, a, o) {
      ((this.type = `Feature`),
        (this._vectorTileFeature = t),
        (this._x = r),
        (this._y = i),
        (this._z = n),
        o !== od && e.worldCoordinateHelpers.set(this, o));
      for (let e in t.properties)
        typeof t.properties[e] == `string` &&
          t.properties[e].startsWith(`__$json__:`) &&
          (t.properties[e] = JSON.parse(t.properties[e].slice(10)));
      ((this.properties = t.properties), (this.id = a));
    }
    projectPoint(e, t, n, r, i) {
      if (i) {
        let a = i.lngLatFromWorld((e.x + t) / r, (e.y + n) / r);
        return [a.lng, a.lat];
      }
      return [
        ((e.x + t) * 360) / r - 180,
        (360 / Math.PI) * Math.atan(Math.exp((1 - ((e.y + n) * 2) / r) * Math.PI)) - 90,
      ];
    }
    projectLine(e, t, n, r, i) {
      return e.map((e) => this.projectPoint(e, t, n, r, i));
    }
    get geometry() {
      if (this._geometry) return this._geometry;
      let t = this._vectorTileFeature,
        n = e.worldCoordinateHelpers.get(this),
        r = t.extent * 2 ** this._z,
        i = t.extent * this._x,
        a = t.extent * this._y,
        o = t.loadGeometry();
      switch (t.type) {
        case 1: {
          let e = [];
          for (let t of o) e.push(t[0]);
          let t = this.projectLine(e, i, a, r, n);
          this._geometry =
            e.length === 1
              ? { type: `Point`, coordinates: t[0] }
              : { type: `MultiPoint`, coordinates: t };
          break;
        }
        case 2: {
          let e = o.map((e) => this.projectLine(e, i, a, r, n));
          this._geometry =
            e.length === 1
              ? { type: `LineString`, coordinates: e[0] }
              : { type: `MultiLineString`, coordinates: e };
          break;
        }
        case 3: {
          let e = t1(o),
            t = [];
          for (let o of e) t.push(o.map((e) => this.projectLine(e, i, a, r, n)));
          this._geometry =
            t.length === 1
              ? { type: `Polygon`, coordinates: t[0] }
              : { type: `MultiPolygon`, coordinates: t };
          break;
        }
        default:
          throw Error(`unknown feature type: ${t.type}`);
      }
      return this._geometry;
    }
    set geometry(e) {
      this._geometry = e;
    }
    toJSON() {
      let e = { geometry: this.geometry };
      for (let t in this)
        t !== `_geometry` &&
          t !== `_vectorTileFeature` &&
          t !== `_x` &&
          t !== `_y` &&
          t !== `_z` &&
          (e[t] = this[t]);
      return e;
    }
  },
  s1 = class {
    constructor(e, t, n) {
      ((this._name = e),
        (this.dataBuffer = t),
        typeof n == `number`
          ? (this._size = n)
          : ((this.nullabilityBuffer = n), (this._size = n.size())));
    }
    getValue(e) {
      return this.nullabilityBuffer && !this.nullabilityBuffer.get(e)
        ? null
        : this.getValueFromBuffer(e);
    }
    has(e) {
      return this.nullabilityBuffer?.get(e) || !this.nullabilityBuffer;
    }
    get name() {
      return this._name;
    }
    get size() {
      return this._size;
    }
  },
  c1 = class extends s1 {},
  l1 = class extends c1 {
    getValueFromBuffer(e) {
      return this.dataBuffer[e];
    }
  },
  u1 = class extends c1 {
    getValueFromBuffer(e) {
      return this.dataBuffer[e];
    }
  },
  d1 = class extends s1 {
    constructor(e, t, n, r) {
      (super(e, t, r), (this.delta = n));
    }
  },
  f1 = class extends d1 {
    constructor(e, t, n, r, i) {
      super(e, i ? Int32Array.of(t) : Uint32Array.of(t), n, r);
    }
    getValueFromBuffer(e) {
      return this.dataBuffer[0] + e * this.delta;
    }
  },
  p1 = class extends s1 {
    constructor(e, t, n, r) {
      super(e, r ? Int32Array.of(t) : Uint32Array.of(t), n);
    }
    getValueFromBuffer(e) {
      return this.dataBuffer[0];
    }
  };
function m1(e) {
  return typeof e == `bigint`
    ? Number(e)
    : Array.isArray(e)
      ? e.map(m1)
      : typeof e == `object` && e
        ? Object.fromEntries(Object.entries(e).map(([e, t]) => [e, m1(t)]))
        : e;
}
var h1 = class {
  constructor(e, t, n, r, i = 4096, a = !1) {
    if (
      ((this._name = e),
      (this._geometryVector = t),
      (this._idVector = n),
      (this._propertyVectors = r),
      (this._extent = i),
      (this._integersAsNumbers = a),
      e.length === 0)
    )
      throw Error(`Missing layer name`);
  }
  get name() {
    return this._name;
  }
  get idVector() {
    return this._idVector;
  }
  get geometryVector() {
    return this._geometryVector;
  }
  get propertyVectors() {
    return this._propertyVectors ?? [];
  }
  getPropertyVector(e) {
    return (
      (this.propertyVectorsMap ||= new Map(this.propertyVectors.map((e) => [e.name, e]))),
      this.propertyVectorsMap.get(e)
    );
  }
  get numFeatures() {
    return this.geometryVector.numGeometries;
  }
  get extent() {
    return this._extent;
  }
  getFeatures() {
    return this.geometryVector
      .getGeometries()
      .map((e, t) => ({
        id: this.getId(t),
        geometry: { coordinates: e, type: this.geometryVector.geometryType(t) },
        properties: this.getProperties(t),
      }));
  }
  getFeature(e) {
    if (!Number.isInteger(e) || e < 0 || e >= this.numFeatures)
      throw RangeError(`Feature index ${e} is out of range for ${this.numFeatures} features`);
    return {
      id: this.getId(e),
      geometry: {
        coordinates: this.geometryVector.getGeometry(e),
        type: this.geometryVector.geometryType(e),
      },
      properties: this.getProperties(e),
    };
  }
  getId(e) {
    let t = this.idVector?.getValue(e);
    if (t != null) return this.containsMaxSafeIntegerValues(this.idVector) ? Number(t) : t;
  }
  getProperties(e) {
    let t = {};
    for (let n of this.propertyVectors) {
      if (!n) continue;
      let r = n.getValue(e);
      r !== null && (t[n.name] = this._integersAsNumbers ? m1(r) : r);
    }
    return t;
  }
  containsMaxSafeIntegerValues(e) {
    return e instanceof l1 || e instanceof p1 || e instanceof f1 || e instanceof u1;
  }
};
const g1 = { FEATURE: 0, VERTEX: 1 },
  Y = {
    BOOLEAN: 0,
    INT_8: 1,
    UINT_8: 2,
    INT_32: 3,
    UINT_32: 4,
    INT_64: 5,
    UINT_64: 6,
    FLOAT: 7,
    DOUBLE: 8,
    STRING: 9,
  },
  _1 = { GEOMETRY: 0, STRUCT: 1, MAP: 2 },
  v1 = { ID: 0 };
var y1 = class {
  constructor(e) {
    this.value = e;
  }
  get() {
    return this.value;
  }
  set(e) {
    this.value = e;
  }
  increment() {
    return this.value++;
  }
  add(e) {
    this.value += e;
  }
};
function X(e) {
  return (e >>> 1) ^ -(e & 1);
}
function b1(e) {
  return (e >> 1n) ^ -(e & 1n);
}
function x1(e) {
  return e % 2 == 1 ? (e + 1) / -2 : e / 2;
}
function S1(e) {
  let t = new Int32Array(e.length);
  for (let n = 0; n < e.length; n++) t[n] = X(e[n]);
  return t;
}
function C1(e) {
  let t = new BigInt64Array(e.length);
  for (let n = 0; n < e.length; n++) t[n] = b1(e[n]);
  return t;
}
function w1(e, t, n) {
  let r = new Uint32Array(n),
    i = 0,
    a = t.get();
  for (let t = 0; t < r.length; t++) {
    let t = e[a++],
      n = t & 127;
    (t < 128 ||
      ((t = e[a++]),
      (n |= (t & 127) << 7),
      t < 128 ||
        ((t = e[a++]),
        (n |= (t & 127) << 14),
        t < 128 ||
          ((t = e[a++]),
          (n |= (t & 127) << 21),
          t < 128 || ((t = e[a++]), (n |= (t & 15) << 28))))),
      (r[i++] = n));
  }
  return (t.set(a), r);
}
function T1(e, t, n) {
  let r = new BigUint64Array(n);
  for (let n = 0; n < r.length; n++) r[n] = E1(e, t);
  return r;
}
function E1(e, t) {
  let n = 0n,
    r = 0,
    i = t.get();
  for (; i < e.length;) {
    let t = e[i++];
    if (((n |= BigInt(t & 127) << BigInt(r)), !(t & 128))) break;
    if ((r += 7) >= 64) throw Error(`Varint too long`);
  }
  return (t.set(i), n);
}
function e0(e, t) {
  return /* @__PURE__ */ Error(
    `Unexpected end of buffer while decoding varints (expected ${t} values, buffer length ${e.length})`,
  );
}
BigInt(2 ** 53 - 1);
const t0 = [`PRESENT`, `DATA`, `OFFSET`, `LENGTH`],
  n0 = [`NONE`, `DELTA`, `COMPONENTWISE_DELTA`, `RLE`, `MORTON`],
  r0 = [`NONE`, `FAST_PFOR`, `VARINT`],
  i0 = [`NONE`, `SINGLE`, `SHARED`, `VERTEX`, `MORTON`, `FSST`],
  a0 = [`VERTEX`, `INDEX`, `STRING`, `KEY`],
  o0 = [`VAR_BINARY`, `GEOMETRIES`, `PARTS`, `RINGS`, `TRIANGLES`, `SYMBOL`, `DICTIONARY`];
function Z(e, t) {
  let n = (function (e, t) {
    let n = e[t.get()],
      r = t0[n >> 4],
      i = {};
    switch (r) {
      case `DATA`:
        i = { dictionaryType: i0[n & 15] };
        break;
      case `OFFSET`:
        i = { offsetType: a0[n & 15] };
        break;
      case `LENGTH`:
        i = { lengthType: o0[n & 15] };
    }
    t.increment();
    let a = e[t.get()],
      o = n0[a >> 5],
      s = n0[(a >> 2) & 7],
      c = r0[a & 3];
    t.increment();
    let l = w1(e, t, 2),
      u = l[0],
      d = l[1];
    return {
      physicalStreamType: r,
      logicalStreamType: i,
      logicalLevelTechnique1: o,
      logicalLevelTechnique2: s,
      physicalLevelTechnique: c,
      numValues: u,
      byteLength: d,
      decompressedCount: u,
    };
  })(e, t);
  return n.logicalLevelTechnique1 === `MORTON`
    ? (function (e, t, n) {
        let r = w1(t, n, 2);
        return {
          physicalStreamType: e.physicalStreamType,
          logicalStreamType: e.logicalStreamType,
          logicalLevelTechnique1: e.logicalLevelTechnique1,
          logicalLevelTechnique2: e.logicalLevelTechnique2,
          physicalLevelTechnique: e.physicalLevelTechnique,
          numValues: e.numValues,
          byteLength: e.byteLength,
          decompressedCount: e.decompressedCount,
          numBits: r[0],
          coordinateShift: r[1],
        };
      })(n, e, t)
    : (n.logicalLevelTechnique1 === `RLE` || n.logicalLevelTechnique2 === `RLE`) &&
        n.physicalLevelTechnique !== `NONE`
      ? (function (e, t, n) {
          let r = w1(t, n, 2);
          return {
            physicalStreamType: e.physicalStreamType,
            logicalStreamType: e.logicalStreamType,
            logicalLevelTechnique1: e.logicalLevelTechnique1,
            logicalLevelTechnique2: e.logicalLevelTechnique2,
            physicalLevelTechnique: e.physicalLevelTechnique,
            numValues: e.numValues,
            byteLength: e.byteLength,
            decompressedCount: r[1],
            runs: r[0],
            numRleValues: r[1],
          };
        })(n, e, t)
      : n;
}
var s0 = class {
  constructor(e, t) {
    ((this.values = e), (this._size = t));
  }
  get(e) {
    let t = Math.floor(e / 8),
      n = e % 8;
    return ((this.values[t] >> n) & 1) == 1;
  }
  set(e, t) {
    let n = Math.floor(e / 8),
      r = e % 8;
    this.values[n] = this.values[n] | (+!!t << r);
  }
  getInt(e) {
    let t = Math.floor(e / 8),
      n = e % 8;
    return (this.values[t] >> n) & 1;
  }
  size() {
    return this._size;
  }
  getBuffer() {
    return this.values;
  }
};
function c0(e, t, n) {
  if (!t) return e;
  let r = t.size(),
    i = new e.constructor(r);
  n !== 0 && n !== 0n && i.fill(n);
  let a = t.getBuffer(),
    o = (r + 7) >> 3,
    s = 255 >> ((o << 3) - r),
    c = 0;
  for (let t = 0; t < o; t++) {
    let n = t << 3,
      r = a[t] & (t === o - 1 ? s : 255);
    for (; r !== 0;) {
      let t = 31 - Math.clz32(r & -r);
      ((i[n + t] = e[c++]), (r &= r - 1));
    }
  }
  return i;
}
function l0(e, t, n) {
  for (let r = 0; r < e; r++) {
    let e = Z(t, n);
    n.add(e.byteLength);
  }
}
function u0(e, t, n, r, i) {
  let a = (function (e, t, n, r) {
    let i = new Uint8Array(t),
      a = 0,
      o = r.get() + n;
    for (; a < t && !(r.get() >= o);) {
      let n = e[r.increment()];
      if (n <= 127) {
        let o = n + 3,
          s = e[r.increment()],
          c = Math.min(a + o, t);
        (i.fill(s, a, c), (a = c));
      } else {
        let o = 256 - n;
        for (let n = 0; n < o && a < t; n++) i[a++] = e[r.increment()];
      }
    }
    return (r.set(o), i);
  })(e, Math.ceil(t / 8), n, r);
  return i
    ? (function (e, t, n) {
        if (!n) return e;
        let r = n.size(),
          i = new s0(e, t),
          a = new s0(new Uint8Array(Math.ceil(r / 8)), r),
          o = 0;
        for (let e = 0; e < r; e++) {
          let t = n.get(e) ? i.get(o++) : !1;
          a.set(e, t);
        }
        return a.getBuffer();
      })(a, t, i)
    : a;
}
function d0(e, t, n, r) {
  let i = t.get(),
    a = i + n * Float32Array.BYTES_PER_ELEMENT,
    o = new Uint8Array(e.subarray(i, a)).buffer,
    s = new Float32Array(o);
  return (t.set(a), r ? c0(s, r, 0) : s);
}
function f0(e, t, n, r) {
  let i = t.get(),
    a = i + n * Float64Array.BYTES_PER_ELEMENT,
    o = new Uint8Array(e.subarray(i, a)).buffer,
    s = new Float64Array(o);
  return (t.set(a), r ? c0(s, r, 0) : s);
}
function p0(e, t, n) {
  let r = t.get(),
    i = n * Uint32Array.BYTES_PER_ELEMENT,
    a = new DataView(e.buffer, e.byteOffset, e.byteLength),
    o = new Uint32Array(n);
  for (let e = 0; e < n; e++) o[e] = a.getUint32(r + e * Uint32Array.BYTES_PER_ELEMENT, !0);
  return (t.add(i), o);
}
function m0(e, t, n) {
  let r = t.get(),
    i = n * BigUint64Array.BYTES_PER_ELEMENT,
    a = new DataView(e.buffer, e.byteOffset, e.byteLength),
    o = new BigUint64Array(n);
  for (let e = 0; e < n; e++) o[e] = a.getBigUint64(r + e * BigUint64Array.BYTES_PER_ELEMENT, !0);
  return (t.add(i), o);
}
const h0 = new TextDecoder(`utf-8`, { ignoreBOM: !0 });
function g0(e, t, n) {
  return n - t >= 12
    ? h0.decode(e.subarray(t, n))
    : (function (e, t, n) {
        let r = ``,
          i = t;
        for (; i < n;) {
          let t = e[i],
            a = null,
            o = t > 239 ? 4 : t > 223 ? 3 : t > 191 ? 2 : 1,
            s,
            c,
            l;
          if (i + o > n) break;
          (o === 1
            ? t < 128 && (a = t)
            : o === 2
              ? ((s = e[i + 1]) & 192) == 128 &&
                (a = ((t & 31) << 6) | (s & 63)) <= 127 &&
                (a = null)
              : o === 3
                ? ((s = e[i + 1]),
                  (c = e[i + 2]),
                  (s & 192) == 128 &&
                    (c & 192) == 128 &&
                    ((a = ((t & 15) << 12) | ((s & 63) << 6) | (c & 63)) <= 2047 ||
                      (a >= 55296 && a <= 57343)) &&
                    (a = null))
                : o === 4 &&
                  ((s = e[i + 1]),
                  (c = e[i + 2]),
                  (l = e[i + 3]),
                  (s & 192) == 128 &&
                    (c & 192) == 128 &&
                    (l & 192) == 128 &&
                    ((a = ((t & 15) << 18) | ((s & 63) << 12) | ((c & 63) << 6) | (l & 63)) <=
                      65535 ||
                      a >= 1114112) &&
                    (a = null)),
            a === null
              ? ((a = 65533), (o = 1))
              : a > 65535 &&
                ((a -= 65536),
                (r += String.fromCharCode(((a >>> 10) & 1023) | 55296)),
                (a = 56320 | (a & 1023))),
            (r += String.fromCharCode(a)),
            (i += o));
        }
        return r;
      })(e, t, n);
}
function _0(e) {
  let t = new Int32Array(e.length);
  t[0] = X(e[0]);
  let n = (e.length / 4) * 4,
    r = 1;
  if (n >= 4)
    for (; r < n - 4; r += 4) {
      let n = e[r],
        i = e[r + 1],
        a = e[r + 2],
        o = e[r + 3];
      ((t[r] = X(n) + t[r - 1]),
        (t[r + 1] = X(i) + t[r]),
        (t[r + 2] = X(a) + t[r + 1]),
        (t[r + 3] = X(o) + t[r + 2]));
    }
  for (; r !== e.length; ++r) t[r] = X(e[r]) + t[r - 1];
  return t;
}
function v0(e) {
  let t = new BigInt64Array(e.length);
  t[0] = b1(e[0]);
  let n = (e.length / 4) * 4,
    r = 1;
  if (n >= 4)
    for (; r < n - 4; r += 4) {
      let n = e[r],
        i = e[r + 1],
        a = e[r + 2],
        o = e[r + 3];
      ((t[r] = b1(n) + t[r - 1]),
        (t[r + 1] = b1(i) + t[r]),
        (t[r + 2] = b1(a) + t[r + 1]),
        (t[r + 3] = b1(o) + t[r + 2]));
    }
  for (; r !== t.length; ++r) t[r] = b1(e[r]) + t[r - 1];
  return t;
}
function y0(e) {
  e[0] = x1(e[0]);
  let t = (e.length / 4) * 4,
    n = 1;
  if (t >= 4)
    for (; n < t - 4; n += 4) {
      let t = e[n],
        r = e[n + 1],
        i = e[n + 2],
        a = e[n + 3];
      ((e[n] = x1(t) + e[n - 1]),
        (e[n + 1] = x1(r) + e[n]),
        (e[n + 2] = x1(i) + e[n + 1]),
        (e[n + 3] = x1(a) + e[n + 2]));
    }
  for (; n !== e.length; ++n) e[n] = x1(e[n]) + e[n - 1];
}
function b0(e) {
  let t = (e.length / 4) * 4,
    n = 1;
  if (t >= 4)
    for (let r = e[0]; n < t - 4; n += 4)
      ((r = e[n] += r), (r = e[n + 1] += r), (r = e[n + 2] += r), (r = e[n + 3] += r));
  for (; n !== e.length;) ((e[n] += e[n - 1]), ++n);
}
function x0(e, t, n) {
  let r = new Int32Array(n),
    i = 0,
    a = 0;
  for (let n = 0; n < t; n++) {
    let o = e[n],
      s = X(e[n + t]);
    for (let e = 0; e < o; e++) ((a += s), (r[i++] = a));
  }
  return r;
}
function S0(e, t, n) {
  let r = new BigInt64Array(n),
    i = 0,
    a = 0n;
  for (let n = 0; n < t; n++) {
    let o = Number(e[n]),
      s = b1(e[n + t]);
    for (let e = 0; e < o; e++) ((a += s), (r[i++] = a));
  }
  return r;
}
function C0(e) {
  let t = new Uint32Array(e.length);
  t[0] = X(e[0]) >>> 0;
  for (let n = 1; n < e.length; n++) t[n] = (t[n - 1] + X(e[n])) >>> 0;
  return t;
}
function w0(e) {
  let t = new BigUint64Array(e.length);
  t[0] = BigInt.asUintN(64, b1(e[0]));
  for (let n = 1; n < e.length; n++) t[n] = BigInt.asUintN(64, t[n - 1] + b1(e[n]));
  return t;
}
function T0(e) {
  if (e.length < 2) return new Int32Array(e);
  let t = new Int32Array(e.length);
  ((t[0] = X(e[0])), (t[1] = X(e[1])));
  let n = (e.length / 4) * 4,
    r = 2;
  if (n >= 4)
    for (; r < n - 4; r += 4) {
      let n = e[r],
        i = e[r + 1],
        a = e[r + 2],
        o = e[r + 3];
      ((t[r] = X(n) + t[r - 2]),
        (t[r + 1] = X(i) + t[r - 1]),
        (t[r + 2] = X(a) + t[r]),
        (t[r + 3] = X(o) + t[r + 1]));
    }
  for (; r !== e.length; r += 2) ((t[r] = X(e[r]) + t[r - 2]), (t[r + 1] = X(e[r + 1]) + t[r - 1]));
  return t;
}
function E0(e, t, n, r) {
  if (e.length < 2) return new Int32Array(e);
  let i = new Int32Array(e.length),
    a = X(e[0]),
    o = X(e[1]);
  ((i[0] = ev(Math.round(a * t), n, r)), (i[1] = ev(Math.round(o * t), n, r)));
  let s = e.length / 16,
    c = 2;
  if (s >= 4)
    for (; c < s - 4; c += 4) {
      let s = e[c],
        l = e[c + 1],
        u = X(s) + a,
        d = X(l) + o;
      ((i[c] = ev(Math.round(u * t), n, r)), (i[c + 1] = ev(Math.round(d * t), n, r)));
      let f = e[c + 2],
        p = e[c + 3];
      ((a = X(f) + u),
        (o = X(p) + d),
        (i[c + 2] = ev(Math.round(a * t), n, r)),
        (i[c + 3] = ev(Math.round(o * t), n, r)));
    }
  for (; c !== e.length; c += 2)
    ((a += X(e[c])),
      (o += X(e[c + 1])),
      (i[c] = ev(Math.round(a * t), n, r)),
      (i[c + 1] = ev(Math.round(o * t), n, r)));
  return i;
}
function ev(e, t, n) {
  return Math.min(n, Math.max(t, e));
}
function tv(e) {
  if (e.length < 2) return new Uint32Array(e);
  let t = new Uint32Array(e.length);
  ((t[0] = X(e[0]) >>> 0), (t[1] = X(e[1]) >>> 0));
  for (let n = 2; n < e.length; n += 2)
    ((t[n] = (t[n - 2] + X(e[n])) >>> 0), (t[n + 1] = (t[n - 1] + X(e[n + 1])) >>> 0));
  return t;
}
function nv(e, t, n, r) {
  let i = E0(e, t, n, r);
  return new Uint32Array(i);
}
function rv(e, t, n) {
  if (n === void 0) {
    n = 0;
    for (let r = 0; r < t; r++) n += e[r];
  }
  let r = new Uint32Array(n),
    i = 0;
  for (let n = 0; n < t; n++) {
    let a = e[n],
      o = e[n + t];
    (r.fill(o, i, i + a), (i += a));
  }
  return r;
}
function iv(e, t, n) {
  if (n === void 0) {
    n = 0;
    for (let r = 0; r < t; r++) n += Number(e[r]);
  }
  let r = new BigUint64Array(n),
    i = 0;
  for (let n = 0; n < t; n++) {
    let a = Number(e[n]),
      o = e[n + t];
    (r.fill(o, i, i + a), (i += a));
  }
  return r;
}
function av(e, t, n) {
  let r = new Float64Array(n),
    i = 0;
  for (let n = 0; n < t; n++) {
    let a = e[n],
      o = e[n + t];
    (r.fill(o, i, i + a), (i += a));
  }
  return r;
}
function ov(e, t, n) {
  if (n === void 0) {
    n = 0;
    for (let r = 0; r < t; r++) n += e[r];
  }
  let r = new Int32Array(n),
    i = 0;
  for (let n = 0; n < t; n++) {
    let a = e[n],
      o = e[n + t];
    ((o = X(o)), r.fill(o, i, i + a), (i += a));
  }
  return r;
}
function sv(e, t, n) {
  if (n === void 0) {
    n = 0;
    for (let r = 0; r < t; r++) n += Number(e[r]);
  }
  let r = new BigInt64Array(n),
    i = 0;
  for (let n = 0; n < t; n++) {
    let a = Number(e[n]),
      o = e[n + t];
    ((o = b1(o)), r.fill(o, i, i + a), (i += a));
  }
  return r;
}
const cv = /* @__PURE__ */ new Uint32Array(33);
cv[0] = 0;
for (let e = 1; e <= 32; e++) cv[e] = e === 32 ? 0xffffffff : 0xffffffff >>> (32 - e);
const lv = cv;
function uv(e, t) {
  return e - (e % t);
}
function dv(e) {
  return uv(e + 31, 32);
}
function fv(e) {
  let t = e >>> 0;
  return (((t & 255) << 24) | ((t & 65280) << 8) | ((t >>> 8) & 65280) | ((t >>> 24) & 255)) >>> 0;
}
function pv(e, t, n, r) {
  let i = r,
    a = e[t] >>> 0,
    o = e[t + 1] >>> 0;
  ((n[i++] = (a >>> 0) & 3),
    (n[i++] = (a >>> 2) & 3),
    (n[i++] = (a >>> 4) & 3),
    (n[i++] = (a >>> 6) & 3),
    (n[i++] = (a >>> 8) & 3),
    (n[i++] = (a >>> 10) & 3),
    (n[i++] = (a >>> 12) & 3),
    (n[i++] = (a >>> 14) & 3),
    (n[i++] = (a >>> 16) & 3),
    (n[i++] = (a >>> 18) & 3),
    (n[i++] = (a >>> 20) & 3),
    (n[i++] = (a >>> 22) & 3),
    (n[i++] = (a >>> 24) & 3),
    (n[i++] = (a >>> 26) & 3),
    (n[i++] = (a >>> 28) & 3),
    (n[i++] = (a >>> 30) & 3),
    (n[i++] = (o >>> 0) & 3),
    (n[i++] = (o >>> 2) & 3),
    (n[i++] = (o >>> 4) & 3),
    (n[i++] = (o >>> 6) & 3),
    (n[i++] = (o >>> 8) & 3),
    (n[i++] = (o >>> 10) & 3),
    (n[i++] = (o >>> 12) & 3),
    (n[i++] = (o >>> 14) & 3),
    (n[i++] = (o >>> 16) & 3),
    (n[i++] = (o >>> 18) & 3),
    (n[i++] = (o >>> 20) & 3),
    (n[i++] = (o >>> 22) & 3),
    (n[i++] = (o >>> 24) & 3),
    (n[i++] = (o >>> 26) & 3),
    (n[i++] = (o >>> 28) & 3),
    (n[i] = (o >>> 30) & 3));
}
function mv(e, t, n, r) {
  let i = r,
    a = e[t] >>> 0,
    o = e[t + 1] >>> 0,
    s = e[t + 2] >>> 0;
  ((n[i++] = (a >>> 0) & 7),
    (n[i++] = (a >>> 3) & 7),
    (n[i++] = (a >>> 6) & 7),
    (n[i++] = (a >>> 9) & 7),
    (n[i++] = (a >>> 12) & 7),
    (n[i++] = (a >>> 15) & 7),
    (n[i++] = (a >>> 18) & 7),
    (n[i++] = (a >>> 21) & 7),
    (n[i++] = (a >>> 24) & 7),
    (n[i++] = (a >>> 27) & 7),
    (n[i++] = ((a >>> 30) | ((o & 1) << 2)) & 7),
    (n[i++] = (o >>> 1) & 7),
    (n[i++] = (o >>> 4) & 7),
    (n[i++] = (o >>> 7) & 7),
    (n[i++] = (o >>> 10) & 7),
    (n[i++] = (o >>> 13) & 7),
    (n[i++] = (o >>> 16) & 7),
    (n[i++] = (o >>> 19) & 7),
    (n[i++] = (o >>> 22) & 7),
    (n[i++] = (o >>> 25) & 7),
    (n[i++] = (o >>> 28) & 7),
    (n[i++] = ((o >>> 31) | ((s & 3) << 1)) & 7),
    (n[i++] = (s >>> 2) & 7),
    (n[i++] = (s >>> 5) & 7),
    (n[i++] = (s >>> 8) & 7),
    (n[i++] = (s >>> 11) & 7),
    (n[i++] = (s >>> 14) & 7),
    (n[i++] = (s >>> 17) & 7),
    (n[i++] = (s >>> 20) & 7),
    (n[i++] = (s >>> 23) & 7),
    (n[i++] = (s >>> 26) & 7),
    (n[i] = (s >>> 29) & 7));
}
function hv(e, t, n, r) {
  let i = r,
    a = e[t] >>> 0,
    o = e[t + 1] >>> 0,
    s = e[t + 2] >>> 0,
    c = e[t + 3] >>> 0;
  ((n[i++] = (a >>> 0) & 15),
    (n[i++] = (a >>> 4) & 15),
    (n[i++] = (a >>> 8) & 15),
    (n[i++] = (a >>> 12) & 15),
    (n[i++] = (a >>> 16) & 15),
    (n[i++] = (a >>> 20) & 15),
    (n[i++] = (a >>> 24) & 15),
    (n[i++] = (a >>> 28) & 15),
    (n[i++] = (o >>> 0) & 15),
    (n[i++] = (o >>> 4) & 15),
    (n[i++] = (o >>> 8) & 15),
    (n[i++] = (o >>> 12) & 15),
    (n[i++] = (o >>> 16) & 15),
    (n[i++] = (o >>> 20) & 15),
    (n[i++] = (o >>> 24) & 15),
    (n[i++] = (o >>> 28) & 15),
    (n[i++] = (s >>> 0) & 15),
    (n[i++] = (s >>> 4) & 15),
    (n[i++] = (s >>> 8) & 15),
    (n[i++] = (s >>> 12) & 15),
    (n[i++] = (s >>> 16) & 15),
    (n[i++] = (s >>> 20) & 15),
    (n[i++] = (s >>> 24) & 15),
    (n[i++] = (s >>> 28) & 15),
    (n[i++] = (c >>> 0) & 15),
    (n[i++] = (c >>> 4) & 15),
    (n[i++] = (c >>> 8) & 15),
    (n[i++] = (c >>> 12) & 15),
    (n[i++] = (c >>> 16) & 15),
    (n[i++] = (c >>> 20) & 15),
    (n[i++] = (c >>> 24) & 15),
    (n[i] = (c >>> 28) & 15));
}
function gv(e, t, n, r) {
  let i = r,
    a = e[t] >>> 0,
    o = e[t + 1] >>> 0,
    s = e[t + 2] >>> 0,
    c = e[t + 3] >>> 0,
    l = e[t + 4] >>> 0;
  ((n[i++] = (a >>> 0) & 31),
    (n[i++] = (a >>> 5) & 31),
    (n[i++] = (a >>> 10) & 31),
    (n[i++] = (a >>> 15) & 31),
    (n[i++] = (a >>> 20) & 31),
    (n[i++] = (a >>> 25) & 31),
    (n[i++] = ((a >>> 30) | ((o & 7) << 2)) & 31),
    (n[i++] = (o >>> 3) & 31),
    (n[i++] = (o >>> 8) & 31),
    (n[i++] = (o >>> 13) & 31),
    (n[i++] = (o >>> 18) & 31),
    (n[i++] = (o >>> 23) & 31),
    (n[i++] = ((o >>> 28) | ((s & 1) << 4)) & 31),
    (n[i++] = (s >>> 1) & 31),
    (n[i++] = (s >>> 6) & 31),
    (n[i++] = (s >>> 11) & 31),
    (n[i++] = (s >>> 16) & 31),
    (n[i++] = (s >>> 21) & 31),
    (n[i++] = (s >>> 26) & 31),
    (n[i++] = ((s >>> 31) | ((c & 15) << 1)) & 31),
    (n[i++] = (c >>> 4) & 31),
    (n[i++] = (c >>> 9) & 31),
    (n[i++] = (c >>> 14) & 31),
    (n[i++] = (c >>> 19) & 31),
    (n[i++] = (c >>> 24) & 31),
    (n[i++] = ((c >>> 29) | ((l & 3) << 3)) & 31),
    (n[i++] = (l >>> 2) & 31),
    (n[i++] = (l >>> 7) & 31),
    (n[i++] = (l >>> 12) & 31),
    (n[i++] = (l >>> 17) & 31),
    (n[i++] = (l >>> 22) & 31),
    (n[i] = (l >>> 27) & 31));
}
function _v(e, t, n, r) {
  let i = r,
    a = e[t] >>> 0,
    o = e[t + 1] >>> 0,
    s = e[t + 2] >>> 0,
    c = e[t + 3] >>> 0,
    l = e[t + 4] >>> 0,
    u = e[t + 5] >>> 0;
  ((n[i++] = (a >>> 0) & 63),
    (n[i++] = (a >>> 6) & 63),
    (n[i++] = (a >>> 12) & 63),
    (n[i++] = (a >>> 18) & 63),
    (n[i++] = (a >>> 24) & 63),
    (n[i++] = ((a >>> 30) | ((o & 15) << 2)) & 63),
    (n[i++] = (o >>> 4) & 63),
    (n[i++] = (o >>> 10) & 63),
    (n[i++] = (o >>> 16) & 63),
    (n[i++] = (o >>> 22) & 63),
    (n[i++] = ((o >>> 28) | ((s & 3) << 4)) & 63),
    (n[i++] = (s >>> 2) & 63),
    (n[i++] = (s >>> 8) & 63),
    (n[i++] = (s >>> 14) & 63),
    (n[i++] = (s >>> 20) & 63),
    (n[i++] = (s >>> 26) & 63),
    (n[i++] = (c >>> 0) & 63),
    (n[i++] = (c >>> 6) & 63),
    (n[i++] = (c >>> 12) & 63),
    (n[i++] = (c >>> 18) & 63),
    (n[i++] = (c >>> 24) & 63),
    (n[i++] = ((c >>> 30) | ((l & 15) << 2)) & 63),
    (n[i++] = (l >>> 4) & 63),
    (n[i++] = (l >>> 10) & 63),
    (n[i++] = (l >>> 16) & 63),
    (n[i++] = (l >>> 22) & 63),
    (n[i++] = ((l >>> 28) | ((u & 3) << 4)) & 63),
    (n[i++] = (u >>> 2) & 63),
    (n[i++] = (u >>> 8) & 63),
    (n[i++] = (u >>> 14) & 63),
    (n[i++] = (u >>> 20) & 63),
    (n[i] = (u >>> 26) & 63));
}
function vv(e, t, n, r) {
  let i = r,
    a = e[t] >>> 0,
    o = e[t + 1] >>> 0,
    s = e[t + 2] >>> 0,
    c = e[t + 3] >>> 0,
    l = e[t + 4] >>> 0,
    u = e[t + 5] >>> 0,
    d = e[t + 6] >>> 0;
  ((n[i++] = (a >>> 0) & 127),
    (n[i++] = (a >>> 7) & 127),
    (n[i++] = (a >>> 14) & 127),
    (n[i++] = (a >>> 21) & 127),
    (n[i++] = ((a >>> 28) | ((o & 7) << 4)) & 127),
    (n[i++] = (o >>> 3) & 127),
    (n[i++] = (o >>> 10) & 127),
    (n[i++] = (o >>> 17) & 127),
    (n[i++] = (o >>> 24) & 127),
    (n[i++] = ((o >>> 31) | ((s & 63) << 1)) & 127),
    (n[i++] = (s >>> 6) & 127),
    (n[i++] = (s >>> 13) & 127),
    (n[i++] = (s >>> 20) & 127),
    (n[i++] = ((s >>> 27) | ((c & 3) << 5)) & 127),
    (n[i++] = (c >>> 2) & 127),
    (n[i++] = (c >>> 9) & 127),
    (n[i++] = (c >>> 16) & 127),
    (n[i++] = (c >>> 23) & 127),
    (n[i++] = ((c >>> 30) | ((l & 31) << 2)) & 127),
    (n[i++] = (l >>> 5) & 127),
    (n[i++] = (l >>> 12) & 127),
    (n[i++] = (l >>> 19) & 127),
    (n[i++] = ((l >>> 26) | ((u & 1) << 6)) & 127),
    (n[i++] = (u >>> 1) & 127),
    (n[i++] = (u >>> 8) & 127),
    (n[i++] = (u >>> 15) & 127),
    (n[i++] = (u >>> 22) & 127),
    (n[i++] = ((u >>> 29) | ((d & 15) << 3)) & 127),
    (n[i++] = (d >>> 4) & 127),
    (n[i++] = (d >>> 11) & 127),
    (n[i++] = (d >>> 18) & 127),
    (n[i] = (d >>> 25) & 127));
}
function yv(e, t, n, r) {
  let i = r,
    a = e[t] >>> 0,
    o = e[t + 1] >>> 0,
    s = e[t + 2] >>> 0,
    c = e[t + 3] >>> 0,
    l = e[t + 4] >>> 0,
    u = e[t + 5] >>> 0,
    d = e[t + 6] >>> 0,
    f = e[t + 7] >>> 0;
  ((n[i++] = (a >>> 0) & 255),
    (n[i++] = (a >>> 8) & 255),
    (n[i++] = (a >>> 16) & 255),
    (n[i++] = (a >>> 24) & 255),
    (n[i++] = (o >>> 0) & 255),
    (n[i++] = (o >>> 8) & 255),
    (n[i++] = (o >>> 16) & 255),
    (n[i++] = (o >>> 24) & 255),
    (n[i++] = (s >>> 0) & 255),
    (n[i++] = (s >>> 8) & 255),
    (n[i++] = (s >>> 16) & 255),
    (n[i++] = (s >>> 24) & 255),
    (n[i++] = (c >>> 0) & 255),
    (n[i++] = (c >>> 8) & 255),
    (n[i++] = (c >>> 16) & 255),
    (n[i++] = (c >>> 24) & 255),
    (n[i++] = (l >>> 0) & 255),
    (n[i++] = (l >>> 8) & 255),
    (n[i++] = (l >>> 16) & 255),
    (n[i++] = (l >>> 24) & 255),
    (n[i++] = (u >>> 0) & 255),
    (n[i++] = (u >>> 8) & 255),
    (n[i++] = (u >>> 16) & 255),
    (n[i++] = (u >>> 24) & 255),
    (n[i++] = (d >>> 0) & 255),
    (n[i++] = (d >>> 8) & 255),
    (n[i++] = (d >>> 16) & 255),
    (n[i++] = (d >>> 24) & 255),
    (n[i++] = (f >>> 0) & 255),
    (n[i++] = (f >>> 8) & 255),
    (n[i++] = (f >>> 16) & 255),
    (n[i] = (f >>> 24) & 255));
}
function bv(e, t, n, r) {
  let i = r,
    a = e[t] >>> 0,
    o = e[t + 1] >>> 0,
    s = e[t + 2] >>> 0,
    c = e[t + 3] >>> 0,
    l = e[t + 4] >>> 0,
    u = e[t + 5] >>> 0,
    d = e[t + 6] >>> 0,
    f = e[t + 7] >>> 0,
    p = e[t + 8] >>> 0;
  ((n[i++] = (a >>> 0) & 511),
    (n[i++] = (a >>> 9) & 511),
    (n[i++] = (a >>> 18) & 511),
    (n[i++] = ((a >>> 27) | ((o & 15) << 5)) & 511),
    (n[i++] = (o >>> 4) & 511),
    (n[i++] = (o >>> 13) & 511),
    (n[i++] = (o >>> 22) & 511),
    (n[i++] = ((o >>> 31) | ((s & 255) << 1)) & 511),
    (n[i++] = (s >>> 8) & 511),
    (n[i++] = (s >>> 17) & 511),
    (n[i++] = ((s >>> 26) | ((c & 7) << 6)) & 511),
    (n[i++] = (c >>> 3) & 511),
    (n[i++] = (c >>> 12) & 511),
    (n[i++] = (c >>> 21) & 511),
    (n[i++] = ((c >>> 30) | ((l & 127) << 2)) & 511),
    (n[i++] = (l >>> 7) & 511),
    (n[i++] = (l >>> 16) & 511),
    (n[i++] = ((l >>> 25) | ((u & 3) << 7)) & 511),
    (n[i++] = (u >>> 2) & 511),
    (n[i++] = (u >>> 11) & 511),
    (n[i++] = (u >>> 20) & 511),
    (n[i++] = ((u >>> 29) | ((d & 63) << 3)) & 511),
    (n[i++] = (d >>> 6) & 511),
    (n[i++] = (d >>> 15) & 511),
    (n[i++] = ((d >>> 24) | ((f & 1) << 8)) & 511),
    (n[i++] = (f >>> 1) & 511),
    (n[i++] = (f >>> 10) & 511),
    (n[i++] = (f >>> 19) & 511),
    (n[i++] = ((f >>> 28) | ((p & 31) << 4)) & 511),
    (n[i++] = (p >>> 5) & 511),
    (n[i++] = (p >>> 14) & 511),
    (n[i] = (p >>> 23) & 511));
}
function xv(e, t, n, r) {
  let i = r,
    a = e[t] >>> 0,
    o = e[t + 1] >>> 0,
    s = e[t + 2] >>> 0,
    c = e[t + 3] >>> 0,
    l = e[t + 4] >>> 0,
    u = e[t + 5] >>> 0,
    d = e[t + 6] >>> 0,
    f = e[t + 7] >>> 0,
    p = e[t + 8] >>> 0,
    m = e[t + 9] >>> 0;
  ((n[i++] = (a >>> 0) & 1023),
    (n[i++] = (a >>> 10) & 1023),
    (n[i++] = (a >>> 20) & 1023),
    (n[i++] = ((a >>> 30) | ((o & 255) << 2)) & 1023),
    (n[i++] = (o >>> 8) & 1023),
    (n[i++] = (o >>> 18) & 1023),
    (n[i++] = ((o >>> 28) | ((s & 63) << 4)) & 1023),
    (n[i++] = (s >>> 6) & 1023),
    (n[i++] = (s >>> 16) & 1023),
    (n[i++] = ((s >>> 26) | ((c & 15) << 6)) & 1023),
    (n[i++] = (c >>> 4) & 1023),
    (n[i++] = (c >>> 14) & 1023),
    (n[i++] = ((c >>> 24) | ((l & 3) << 8)) & 1023),
    (n[i++] = (l >>> 2) & 1023),
    (n[i++] = (l >>> 12) & 1023),
    (n[i++] = (l >>> 22) & 1023),
    (n[i++] = (u >>> 0) & 1023),
    (n[i++] = (u >>> 10) & 1023),
    (n[i++] = (u >>> 20) & 1023),
    (n[i++] = ((u >>> 30) | ((d & 255) << 2)) & 1023),
    (n[i++] = (d >>> 8) & 1023),
    (n[i++] = (d >>> 18) & 1023),
    (n[i++] = ((d >>> 28) | ((f & 63) << 4)) & 1023),
    (n[i++] = (f >>> 6) & 1023),
    (n[i++] = (f >>> 16) & 1023),
    (n[i++] = ((f >>> 26) | ((p & 15) << 6)) & 1023),
    (n[i++] = (p >>> 4) & 1023),
    (n[i++] = (p >>> 14) & 1023),
    (n[i++] = ((p >>> 24) | ((m & 3) << 8)) & 1023),
    (n[i++] = (m >>> 2) & 1023),
    (n[i++] = (m >>> 12) & 1023),
    (n[i] = (m >>> 22) & 1023));
}
function Sv(e, t, n, r) {
  let i = r,
    a = e[t] >>> 0,
    o = e[t + 1] >>> 0,
    s = e[t + 2] >>> 0,
    c = e[t + 3] >>> 0,
    l = e[t + 4] >>> 0,
    u = e[t + 5] >>> 0,
    d = e[t + 6] >>> 0,
    f = e[t + 7] >>> 0,
    p = e[t + 8] >>> 0,
    m = e[t + 9] >>> 0,
    h = e[t + 10] >>> 0;
  ((n[i++] = (a >>> 0) & 2047),
    (n[i++] = (a >>> 11) & 2047),
    (n[i++] = ((a >>> 22) | ((o & 1) << 10)) & 2047),
    (n[i++] = (o >>> 1) & 2047),
    (n[i++] = (o >>> 12) & 2047),
    (n[i++] = ((o >>> 23) | ((s & 3) << 9)) & 2047),
    (n[i++] = (s >>> 2) & 2047),
    (n[i++] = (s >>> 13) & 2047),
    (n[i++] = ((s >>> 24) | ((c & 7) << 8)) & 2047),
    (n[i++] = (c >>> 3) & 2047),
    (n[i++] = (c >>> 14) & 2047),
    (n[i++] = ((c >>> 25) | ((l & 15) << 7)) & 2047),
    (n[i++] = (l >>> 4) & 2047),
    (n[i++] = (l >>> 15) & 2047),
    (n[i++] = ((l >>> 26) | ((u & 31) << 6)) & 2047),
    (n[i++] = (u >>> 5) & 2047),
    (n[i++] = (u >>> 16) & 2047),
    (n[i++] = ((u >>> 27) | ((d & 63) << 5)) & 2047),
    (n[i++] = (d >>> 6) & 2047),
    (n[i++] = (d >>> 17) & 2047),
    (n[i++] = ((d >>> 28) | ((f & 127) << 4)) & 2047),
    (n[i++] = (f >>> 7) & 2047),
    (n[i++] = (f >>> 18) & 2047),
    (n[i++] = ((f >>> 29) | ((p & 255) << 3)) & 2047),
    (n[i++] = (p >>> 8) & 2047),
    (n[i++] = (p >>> 19) & 2047),
    (n[i++] = ((p >>> 30) | ((m & 511) << 2)) & 2047),
    (n[i++] = (m >>> 9) & 2047),
    (n[i++] = (m >>> 20) & 2047),
    (n[i++] = ((m >>> 31) | ((h & 1023) << 1)) & 2047),
    (n[i++] = (h >>> 10) & 2047),
    (n[i] = (h >>> 21) & 2047));
}
function Cv(e, t, n, r) {
  let i = r,
    a = e[t] >>> 0,
    o = e[t + 1] >>> 0,
    s = e[t + 2] >>> 0,
    c = e[t + 3] >>> 0,
    l = e[t + 4] >>> 0,
    u = e[t + 5] >>> 0,
    d = e[t + 6] >>> 0,
    f = e[t + 7] >>> 0,
    p = e[t + 8] >>> 0,
    m = e[t + 9] >>> 0,
    h = e[t + 10] >>> 0,
    g = e[t + 11] >>> 0;
  ((n[i++] = (a >>> 0) & 4095),
    (n[i++] = (a >>> 12) & 4095),
    (n[i++] = ((a >>> 24) | ((o & 15) << 8)) & 4095),
    (n[i++] = (o >>> 4) & 4095),
    (n[i++] = (o >>> 16) & 4095),
    (n[i++] = ((o >>> 28) | ((s & 255) << 4)) & 4095),
    (n[i++] = (s >>> 8) & 4095),
    (n[i++] = (s >>> 20) & 4095),
    (n[i++] = (c >>> 0) & 4095),
    (n[i++] = (c >>> 12) & 4095),
    (n[i++] = ((c >>> 24) | ((l & 15) << 8)) & 4095),
    (n[i++] = (l >>> 4) & 4095),
    (n[i++] = (l >>> 16) & 4095),
    (n[i++] = ((l >>> 28) | ((u & 255) << 4)) & 4095),
    (n[i++] = (u >>> 8) & 4095),
    (n[i++] = (u >>> 20) & 4095),
    (n[i++] = (d >>> 0) & 4095),
    (n[i++] = (d >>> 12) & 4095),
    (n[i++] = ((d >>> 24) | ((f & 15) << 8)) & 4095),
    (n[i++] = (f >>> 4) & 4095),
    (n[i++] = (f >>> 16) & 4095),
    (n[i++] = ((f >>> 28) | ((p & 255) << 4)) & 4095),
    (n[i++] = (p >>> 8) & 4095),
    (n[i++] = (p >>> 20) & 4095),
    (n[i++] = (m >>> 0) & 4095),
    (n[i++] = (m >>> 12) & 4095),
    (n[i++] = ((m >>> 24) | ((h & 15) << 8)) & 4095),
    (n[i++] = (h >>> 4) & 4095),
    (n[i++] = (h >>> 16) & 4095),
    (n[i++] = ((h >>> 28) | ((g & 255) << 4)) & 4095),
    (n[i++] = (g >>> 8) & 4095),
    (n[i] = (g >>> 20) & 4095));
}
function wv(e, t, n, r) {
  let i = r,
    a = e[t] >>> 0,
    o = e[t + 1] >>> 0,
    s = e[t + 2] >>> 0,
    c = e[t + 3] >>> 0,
    l = e[t + 4] >>> 0,
    u = e[t + 5] >>> 0,
    d = e[t + 6] >>> 0,
    f = e[t + 7] >>> 0,
    p = e[t + 8] >>> 0,
    m = e[t + 9] >>> 0,
    h = e[t + 10] >>> 0,
    g = e[t + 11] >>> 0,
    _ = e[t + 12] >>> 0,
    v = e[t + 13] >>> 0,
    y = e[t + 14] >>> 0,
    b = e[t + 15] >>> 0;
  ((n[i++] = (a >>> 0) & 65535),
    (n[i++] = (a >>> 16) & 65535),
    (n[i++] = (o >>> 0) & 65535),
    (n[i++] = (o >>> 16) & 65535),
    (n[i++] = (s >>> 0) & 65535),
    (n[i++] = (s >>> 16) & 65535),
    (n[i++] = (c >>> 0) & 65535),
    (n[i++] = (c >>> 16) & 65535),
    (n[i++] = (l >>> 0) & 65535),
    (n[i++] = (l >>> 16) & 65535),
    (n[i++] = (u >>> 0) & 65535),
    (n[i++] = (u >>> 16) & 65535),
    (n[i++] = (d >>> 0) & 65535),
    (n[i++] = (d >>> 16) & 65535),
    (n[i++] = (f >>> 0) & 65535),
    (n[i++] = (f >>> 16) & 65535),
    (n[i++] = (p >>> 0) & 65535),
    (n[i++] = (p >>> 16) & 65535),
    (n[i++] = (m >>> 0) & 65535),
    (n[i++] = (m >>> 16) & 65535),
    (n[i++] = (h >>> 0) & 65535),
    (n[i++] = (h >>> 16) & 65535),
    (n[i++] = (g >>> 0) & 65535),
    (n[i++] = (g >>> 16) & 65535),
    (n[i++] = (_ >>> 0) & 65535),
    (n[i++] = (_ >>> 16) & 65535),
    (n[i++] = (v >>> 0) & 65535),
    (n[i++] = (v >>> 16) & 65535),
    (n[i++] = (y >>> 0) & 65535),
    (n[i++] = (y >>> 16) & 65535),
    (n[i++] = (b >>> 0) & 65535),
    (n[i] = (b >>> 16) & 65535));
}
function Tv(e, t, n, r) {
  let i = r,
    a = t;
  for (let t = 0; t < 8; t++) {
    let t = e[a++] >>> 0;
    ((n[i++] = (t >>> 0) & 1),
      (n[i++] = (t >>> 1) & 1),
      (n[i++] = (t >>> 2) & 1),
      (n[i++] = (t >>> 3) & 1),
      (n[i++] = (t >>> 4) & 1),
      (n[i++] = (t >>> 5) & 1),
      (n[i++] = (t >>> 6) & 1),
      (n[i++] = (t >>> 7) & 1),
      (n[i++] = (t >>> 8) & 1),
      (n[i++] = (t >>> 9) & 1),
      (n[i++] = (t >>> 10) & 1),
      (n[i++] = (t >>> 11) & 1),
      (n[i++] = (t >>> 12) & 1),
      (n[i++] = (t >>> 13) & 1),
      (n[i++] = (t >>> 14) & 1),
      (n[i++] = (t >>> 15) & 1),
      (n[i++] = (t >>> 16) & 1),
      (n[i++] = (t >>> 17) & 1),
      (n[i++] = (t >>> 18) & 1),
      (n[i++] = (t >>> 19) & 1),
      (n[i++] = (t >>> 20) & 1),
      (n[i++] = (t >>> 21) & 1),
      (n[i++] = (t >>> 22) & 1),
      (n[i++] = (t >>> 23) & 1),
      (n[i++] = (t >>> 24) & 1),
      (n[i++] = (t >>> 25) & 1),
      (n[i++] = (t >>> 26) & 1),
      (n[i++] = (t >>> 27) & 1),
      (n[i++] = (t >>> 28) & 1),
      (n[i++] = (t >>> 29) & 1),
      (n[i++] = (t >>> 30) & 1),
      (n[i++] = (t >>> 31) & 1));
  }
}
function Ev(e, t, n, r) {
  let i = r,
    a = t;
  for (let t = 0; t < 8; t++) {
    let t = e[a++] >>> 0,
      r = e[a++] >>> 0;
    ((n[i++] = (t >>> 0) & 3),
      (n[i++] = (t >>> 2) & 3),
      (n[i++] = (t >>> 4) & 3),
      (n[i++] = (t >>> 6) & 3),
      (n[i++] = (t >>> 8) & 3),
      (n[i++] = (t >>> 10) & 3),
      (n[i++] = (t >>> 12) & 3),
      (n[i++] = (t >>> 14) & 3),
      (n[i++] = (t >>> 16) & 3),
      (n[i++] = (t >>> 18) & 3),
      (n[i++] = (t >>> 20) & 3),
      (n[i++] = (t >>> 22) & 3),
      (n[i++] = (t >>> 24) & 3),
      (n[i++] = (t >>> 26) & 3),
      (n[i++] = (t >>> 28) & 3),
      (n[i++] = (t >>> 30) & 3),
      (n[i++] = (r >>> 0) & 3),
      (n[i++] = (r >>> 2) & 3),
      (n[i++] = (r >>> 4) & 3),
      (n[i++] = (r >>> 6) & 3),
      (n[i++] = (r >>> 8) & 3),
      (n[i++] = (r >>> 10) & 3),
      (n[i++] = (r >>> 12) & 3),
      (n[i++] = (r >>> 14) & 3),
      (n[i++] = (r >>> 16) & 3),
      (n[i++] = (r >>> 18) & 3),
      (n[i++] = (r >>> 20) & 3),
      (n[i++] = (r >>> 22) & 3),
      (n[i++] = (r >>> 24) & 3),
      (n[i++] = (r >>> 26) & 3),
      (n[i++] = (r >>> 28) & 3),
      (n[i++] = (r >>> 30) & 3));
  }
}
function ey(e, t, n, r) {
  let i = r,
    a = t;
  for (let t = 0; t < 8; t++) {
    let t = e[a++] >>> 0,
      r = e[a++] >>> 0,
      o = e[a++] >>> 0;
    ((n[i++] = (t >>> 0) & 7),
      (n[i++] = (t >>> 3) & 7),
      (n[i++] = (t >>> 6) & 7),
      (n[i++] = (t >>> 9) & 7),
      (n[i++] = (t >>> 12) & 7),
      (n[i++] = (t >>> 15) & 7),
      (n[i++] = (t >>> 18) & 7),
      (n[i++] = (t >>> 21) & 7),
      (n[i++] = (t >>> 24) & 7),
      (n[i++] = (t >>> 27) & 7),
      (n[i++] = ((t >>> 30) | ((r & 1) << 2)) & 7),
      (n[i++] = (r >>> 1) & 7),
      (n[i++] = (r >>> 4) & 7),
      (n[i++] = (r >>> 7) & 7),
      (n[i++] = (r >>> 10) & 7),
      (n[i++] = (r >>> 13) & 7),
      (n[i++] = (r >>> 16) & 7),
      (n[i++] = (r >>> 19) & 7),
      (n[i++] = (r >>> 22) & 7),
      (n[i++] = (r >>> 25) & 7),
      (n[i++] = (r >>> 28) & 7),
      (n[i++] = ((r >>> 31) | ((o & 3) << 1)) & 7),
      (n[i++] = (o >>> 2) & 7),
      (n[i++] = (o >>> 5) & 7),
      (n[i++] = (o >>> 8) & 7),
      (n[i++] = (o >>> 11) & 7),
      (n[i++] = (o >>> 14) & 7),
      (n[i++] = (o >>> 17) & 7),
      (n[i++] = (o >>> 20) & 7),
      (n[i++] = (o >>> 23) & 7),
      (n[i++] = (o >>> 26) & 7),
      (n[i++] = (o >>> 29) & 7));
  }
}
function ty(e, t, n, r) {
  let i = r,
    a = t;
  for (let t = 0; t < 8; t++) {
    let t = e[a++] >>> 0,
      r = e[a++] >>> 0,
      o = e[a++] >>> 0,
      s = e[a++] >>> 0;
    ((n[i++] = (t >>> 0) & 15),
      (n[i++] = (t >>> 4) & 15),
      (n[i++] = (t >>> 8) & 15),
      (n[i++] = (t >>> 12) & 15),
      (n[i++] = (t >>> 16) & 15),
      (n[i++] = (t >>> 20) & 15),
      (n[i++] = (t >>> 24) & 15),
      (n[i++] = (t >>> 28) & 15),
      (n[i++] = (r >>> 0) & 15),
      (n[i++] = (r >>> 4) & 15),
      (n[i++] = (r >>> 8) & 15),
      (n[i++] = (r >>> 12) & 15),
      (n[i++] = (r >>> 16) & 15),
      (n[i++] = (r >>> 20) & 15),
      (n[i++] = (r >>> 24) & 15),
      (n[i++] = (r >>> 28) & 15),
      (n[i++] = (o >>> 0) & 15),
      (n[i++] = (o >>> 4) & 15),
      (n[i++] = (o >>> 8) & 15),
      (n[i++] = (o >>> 12) & 15),
      (n[i++] = (o >>> 16) & 15),
      (n[i++] = (o >>> 20) & 15),
      (n[i++] = (o >>> 24) & 15),
      (n[i++] = (o >>> 28) & 15),
      (n[i++] = (s >>> 0) & 15),
      (n[i++] = (s >>> 4) & 15),
      (n[i++] = (s >>> 8) & 15),
      (n[i++] = (s >>> 12) & 15),
      (n[i++] = (s >>> 16) & 15),
      (n[i++] = (s >>> 20) & 15),
      (n[i++] = (s >>> 24) & 15),
      (n[i++] = (s >>> 28) & 15));
  }
}
function ny(e, t, n, r) {
  let i = r,
    a = t;
  for (let t = 0; t < 8; t++) {
    let t = e[a++] >>> 0,
      r = e[a++] >>> 0,
      o = e[a++] >>> 0,
      s = e[a++] >>> 0,
      c = e[a++] >>> 0;
    ((n[i++] = (t >>> 0) & 31),
      (n[i++] = (t >>> 5) & 31),
      (n[i++] = (t >>> 10) & 31),
      (n[i++] = (t >>> 15) & 31),
      (n[i++] = (t >>> 20) & 31),
      (n[i++] = (t >>> 25) & 31),
      (n[i++] = ((t >>> 30) | ((r & 7) << 2)) & 31),
      (n[i++] = (r >>> 3) & 31),
      (n[i++] = (r >>> 8) & 31),
      (n[i++] = (r >>> 13) & 31),
      (n[i++] = (r >>> 18) & 31),
      (n[i++] = (r >>> 23) & 31),
      (n[i++] = ((r >>> 28) | ((o & 1) << 4)) & 31),
      (n[i++] = (o >>> 1) & 31),
      (n[i++] = (o >>> 6) & 31),
      (n[i++] = (o >>> 11) & 31),
      (n[i++] = (o >>> 16) & 31),
      (n[i++] = (o >>> 21) & 31),
      (n[i++] = (o >>> 26) & 31),
      (n[i++] = ((o >>> 31) | ((s & 15) << 1)) & 31),
      (n[i++] = (s >>> 4) & 31),
      (n[i++] = (s >>> 9) & 31),
      (n[i++] = (s >>> 14) & 31),
      (n[i++] = (s >>> 19) & 31),
      (n[i++] = (s >>> 24) & 31),
      (n[i++] = ((s >>> 29) | ((c & 3) << 3)) & 31),
      (n[i++] = (c >>> 2) & 31),
      (n[i++] = (c >>> 7) & 31),
      (n[i++] = (c >>> 12) & 31),
      (n[i++] = (c >>> 17) & 31),
      (n[i++] = (c >>> 22) & 31),
      (n[i++] = (c >>> 27) & 31));
  }
}
function ry(e, t, n, r) {
  let i = r,
    a = t;
  for (let t = 0; t < 8; t++) {
    let t = e[a++] >>> 0,
      r = e[a++] >>> 0,
      o = e[a++] >>> 0,
      s = e[a++] >>> 0,
      c = e[a++] >>> 0,
      l = e[a++] >>> 0;
    ((n[i++] = (t >>> 0) & 63),
      (n[i++] = (t >>> 6) & 63),
      (n[i++] = (t >>> 12) & 63),
      (n[i++] = (t >>> 18) & 63),
      (n[i++] = (t >>> 24) & 63),
      (n[i++] = ((t >>> 30) | ((r & 15) << 2)) & 63),
      (n[i++] = (r >>> 4) & 63),
      (n[i++] = (r >>> 10) & 63),
      (n[i++] = (r >>> 16) & 63),
      (n[i++] = (r >>> 22) & 63),
      (n[i++] = ((r >>> 28) | ((o & 3) << 4)) & 63),
      (n[i++] = (o >>> 2) & 63),
      (n[i++] = (o >>> 8) & 63),
      (n[i++] = (o >>> 14) & 63),
      (n[i++] = (o >>> 20) & 63),
      (n[i++] = (o >>> 26) & 63),
      (n[i++] = (s >>> 0) & 63),
      (n[i++] = (s >>> 6) & 63),
      (n[i++] = (s >>> 12) & 63),
      (n[i++] = (s >>> 18) & 63),
      (n[i++] = (s >>> 24) & 63),
      (n[i++] = ((s >>> 30) | ((c & 15) << 2)) & 63),
      (n[i++] = (c >>> 4) & 63),
      (n[i++] = (c >>> 10) & 63),
      (n[i++] = (c >>> 16) & 63),
      (n[i++] = (c >>> 22) & 63),
      (n[i++] = ((c >>> 28) | ((l & 3) << 4)) & 63),
      (n[i++] = (l >>> 2) & 63),
      (n[i++] = (l >>> 8) & 63),
      (n[i++] = (l >>> 14) & 63),
      (n[i++] = (l >>> 20) & 63),
      (n[i++] = (l >>> 26) & 63));
  }
}
function iy(e, t, n, r) {
  let i = r,
    a = t;
  for (let t = 0; t < 8; t++) {
    let t = e[a++] >>> 0,
      r = e[a++] >>> 0,
      o = e[a++] >>> 0,
      s = e[a++] >>> 0,
      c = e[a++] >>> 0,
      l = e[a++] >>> 0,
      u = e[a++] >>> 0;
    ((n[i++] = (t >>> 0) & 127),
      (n[i++] = (t >>> 7) & 127),
      (n[i++] = (t >>> 14) & 127),
      (n[i++] = (t >>> 21) & 127),
      (n[i++] = ((t >>> 28) | ((r & 7) << 4)) & 127),
      (n[i++] = (r >>> 3) & 127),
      (n[i++] = (r >>> 10) & 127),
      (n[i++] = (r >>> 17) & 127),
      (n[i++] = (r >>> 24) & 127),
      (n[i++] = ((r >>> 31) | ((o & 63) << 1)) & 127),
      (n[i++] = (o >>> 6) & 127),
      (n[i++] = (o >>> 13) & 127),
      (n[i++] = (o >>> 20) & 127),
      (n[i++] = ((o >>> 27) | ((s & 3) << 5)) & 127),
      (n[i++] = (s >>> 2) & 127),
      (n[i++] = (s >>> 9) & 127),
      (n[i++] = (s >>> 16) & 127),
      (n[i++] = (s >>> 23) & 127),
      (n[i++] = ((s >>> 30) | ((c & 31) << 2)) & 127),
      (n[i++] = (c >>> 5) & 127),
      (n[i++] = (c >>> 12) & 127),
      (n[i++] = (c >>> 19) & 127),
      (n[i++] = ((c >>> 26) | ((l & 1) << 6)) & 127),
      (n[i++] = (l >>> 1) & 127),
      (n[i++] = (l >>> 8) & 127),
      (n[i++] = (l >>> 15) & 127),
      (n[i++] = (l >>> 22) & 127),
      (n[i++] = ((l >>> 29) | ((u & 15) << 3)) & 127),
      (n[i++] = (u >>> 4) & 127),
      (n[i++] = (u >>> 11) & 127),
      (n[i++] = (u >>> 18) & 127),
      (n[i++] = (u >>> 25) & 127));
  }
}
function ay(e, t, n, r) {
  let i = r,
    a = t;
  for (let t = 0; t < 8; t++) {
    let t = e[a++] >>> 0,
      r = e[a++] >>> 0,
      o = e[a++] >>> 0,
      s = e[a++] >>> 0,
      c = e[a++] >>> 0,
      l = e[a++] >>> 0,
      u = e[a++] >>> 0,
      d = e[a++] >>> 0;
    ((n[i++] = (t >>> 0) & 255),
      (n[i++] = (t >>> 8) & 255),
      (n[i++] = (t >>> 16) & 255),
      (n[i++] = (t >>> 24) & 255),
      (n[i++] = (r >>> 0) & 255),
      (n[i++] = (r >>> 8) & 255),
      (n[i++] = (r >>> 16) & 255),
      (n[i++] = (r >>> 24) & 255),
      (n[i++] = (o >>> 0) & 255),
      (n[i++] = (o >>> 8) & 255),
      (n[i++] = (o >>> 16) & 255),
      (n[i++] = (o >>> 24) & 255),
      (n[i++] = (s >>> 0) & 255),
      (n[i++] = (s >>> 8) & 255),
      (n[i++] = (s >>> 16) & 255),
      (n[i++] = (s >>> 24) & 255),
      (n[i++] = (c >>> 0) & 255),
      (n[i++] = (c >>> 8) & 255),
      (n[i++] = (c >>> 16) & 255),
      (n[i++] = (c >>> 24) & 255),
      (n[i++] = (l >>> 0) & 255),
      (n[i++] = (l >>> 8) & 255),
      (n[i++] = (l >>> 16) & 255),
      (n[i++] = (l >>> 24) & 255),
      (n[i++] = (u >>> 0) & 255),
      (n[i++] = (u >>> 8) & 255),
      (n[i++] = (u >>> 16) & 255),
      (n[i++] = (u >>> 24) & 255),
      (n[i++] = (d >>> 0) & 255),
      (n[i++] = (d >>> 8) & 255),
      (n[i++] = (d >>> 16) & 255),
      (n[i++] = (d >>> 24) & 255));
  }
}
function oy(e, t, n, r) {
  let i = r,
    a = t;
  for (let t = 0; t < 128; t++) {
    let t = e[a++] >>> 0;
    ((n[i++] = t & 65535), (n[i++] = (t >>> 16) & 65535));
  }
}
function sy(e, t, n, r, i) {
  let a = lv[i] >>> 0,
    o = t,
    s = 0,
    c = e[o] >>> 0,
    l = r;
  for (let t = 0; t < 8; t++) {
    for (let t = 0; t < 32; t++)
      if (s + i <= 32) {
        let r = (c >>> s) & a;
        ((n[l + t] = r | 0), (s += i) === 32 && ((s = 0), o++, t !== 31 && (c = e[o] >>> 0)));
      } else {
        let r = 32 - s,
          u = c >>> s;
        (o++, (c = e[o] >>> 0));
        let d = i - r,
          f = (-1 >>> (32 - d)) >>> 0,
          p = (u | ((c & f) << r)) & a;
        ((n[l + t] = p | 0), (s = d));
      }
    ((l += 32), (s = 0), t < 7 && (c = e[o] >>> 0));
  }
}
const cy = (function (e) {
    if (!Number.isFinite(e)) return 65536;
    let t = uv(65536, 256);
    return t === 0 ? 256 : t;
  })(65536),
  ly = ((3 * cy) / 256 + cy) | 0;
function uy() {
  let e = new Uint8Array(ly);
  return {
    dataToBePacked: Array(33),
    dataPointers: /* @__PURE__ */ new Int32Array(33),
    byteContainer: e,
    byteContainerI32: new Int32Array(e.buffer, e.byteOffset, e.byteLength >>> 2),
    exceptionSizes: /* @__PURE__ */ new Int32Array(33),
  };
}
function dy(e = 16) {
  if (e < 0) throw RangeError(`initialEncodedWordCapacity must be >= 0, got ${e}`);
  let t = Math.max(16, e | 0);
  return { encodedWords: new Uint32Array(t), decoderWorkspace: uy() };
}
function fy(e, t, n, r, i) {
  switch (i) {
    case 1:
      Tv(e, t, n, r);
      break;
    case 2:
      Ev(e, t, n, r);
      break;
    case 3:
      ey(e, t, n, r);
      break;
    case 4:
      ty(e, t, n, r);
      break;
    case 5:
      ny(e, t, n, r);
      break;
    case 6:
      ry(e, t, n, r);
      break;
    case 7:
      iy(e, t, n, r);
      break;
    case 8:
      ay(e, t, n, r);
      break;
    case 16:
      oy(e, t, n, r);
      break;
    default:
      sy(e, t, n, r, i);
  }
  return (t + (i << 3)) | 0;
}
function py(e, t, n, r) {
  if (n + 2 > t)
    throw Error(
      `FastPFOR decode: byteContainer underflow at block=${r} (need 2 bytes for [bitWidth, exceptionCount], bytePos=${n}, byteSize=${t})`,
    );
  let i = e[n++],
    a = e[n++];
  if (i > 32)
    throw Error(
      `FastPFOR decode: invalid bitWidth=${i} at block=${r} (expected 0..32). This likely indicates corrupted or truncated input.`,
    );
  return { bitWidth: i, exceptionCount: a, bytePosIn: n };
}
function my(e, t, n, r, i, a, o, s, c) {
  let {
    maxBits: l,
    exceptionBitWidth: u,
    bytePosIn: d,
  } = (function (e, t, n, r, i, a) {
    if (n + 1 > t)
      throw Error(
        `FastPFOR decode: exception header underflow at block=${a} (need 1 byte for maxBits, bytePos=${n}, byteSize=${t})`,
      );
    let o = e[n++];
    if (o < r || o > 32)
      throw Error(
        `FastPFOR decode: invalid maxBits=${o} at block=${a} (bitWidth=${r}, expected ${r}..32)`,
      );
    let s = (o - r) | 0;
    if (s < 1 || s > 32)
      throw Error(
        `FastPFOR decode: invalid exceptionBitWidth=${s} at block=${a} (bitWidth=${r}, maxBits=${o})`,
      );
    if (n + i > t)
      throw Error(
        `FastPFOR decode: exception positions underflow at block=${a} (need=${i}, have=${t - n})`,
      );
    return { maxBits: o, exceptionBitWidth: s, bytePosIn: n };
  })(i, a, o, n, r, c);
  if (((o = d), u === 1)) {
    let a = 1 << n;
    for (let n = 0; n < r; n = (n + 1) | 0) {
      let n = i[o++];
      e[(n + t) | 0] |= a;
    }
    return o;
  }
  let f = s.dataToBePacked[u];
  if (!f)
    throw Error(
      `FastPFOR decode: missing exception stream for exceptionBitWidth=${u} (bitWidth=${n}, maxBits=${l}) at block ${c}`,
    );
  let p = s.dataPointers,
    m = p[u] | 0,
    h = s.exceptionSizes[u] | 0;
  if (m + r > h)
    throw Error(
      `FastPFOR decode: exception stream overflow for exceptionBitWidth=${u} (ptr=${m}, need ${r}, size=${h}) at block ${c}`,
    );
  for (let a = 0; a < r; a = (a + 1) | 0) {
    let r = i[o++],
      a = f[m++] | 0;
    e[(r + t) | 0] |= a << n;
  }
  return ((p[u] = m), o);
}
function hy(e, t, n, r, i, a) {
  let o = n | 0,
    s = e[o] | 0;
  if (s <= 0 || o + s > e.length - 1)
    throw Error(
      `FastPFOR decode: invalid whereMeta=${s} at pageStart=${o} (expected > 0 and pageStart+whereMeta < encoded.length=${e.length})`,
    );
  let c = (o + 1) | 0,
    l = (o + s) | 0,
    u = e[l] >>> 0,
    d = Math.ceil(u / 4),
    f = l + 1,
    p = f + d;
  if (p >= e.length)
    throw Error(
      `FastPFOR decode: invalid byteSize=${u} (metaInts=${d}, pageStart=${o}, packedEnd=${l}, byteContainerStart=${f}) causes bitmapPos=${p} out of bounds (encoded.length=${e.length})`,
    );
  let m = (function (e, t, n, r) {
      r.byteContainer.length < n &&
        ((r.byteContainer = new Uint8Array(n * 2)), (r.byteContainerI32 = void 0));
      let i = r.byteContainer,
        a = n >>> 2;
      if (i.byteOffset & 3)
        for (let n = 0; n < a; n = (n + 1) | 0) {
          let r = e[(t + n) | 0] | 0,
            a = n << 2;
          ((i[a] = r & 255),
            (i[(a + 1) | 0] = (r >>> 8) & 255),
            (i[(a + 2) | 0] = (r >>> 16) & 255),
            (i[(a + 3) | 0] = (r >>> 24) & 255));
        }
      else {
        let n = r.byteContainerI32;
        ((!n || n.buffer !== i.buffer || n.byteOffset !== i.byteOffset || n.length < a) &&
          (n = r.byteContainerI32 = new Int32Array(i.buffer, i.byteOffset, i.byteLength >>> 2)),
          n.set(e.subarray(t, t + a)));
      }
      let o = n & 3;
      if (o > 0) {
        let n = e[(t + a) | 0] | 0,
          r = a << 2;
        for (let e = 0; e < o; e = (e + 1) | 0) i[(r + e) | 0] = (n >>> (e << 3)) & 255;
      }
      return i;
    })(e, f, u, a),
    h = (function (e, t, n) {
      let r = e[t++] | 0,
        i = n.dataToBePacked;
      n.exceptionSizes.fill(0);
      for (let a = 2; a <= 32; a = (a + 1) | 0) {
        if (!((r >>> (a - 1)) & 1)) continue;
        if (t >= e.length)
          throw Error(
            `FastPFOR decode: truncated exception stream header (bitWidth=${a}, streamWordIndex=${t}, needWords=1, availableWords=${e.length - t}, encodedWords=${e.length})`,
          );
        let o = e[t++] >>> 0,
          s = dv(o),
          c = Math.ceil((o * a) / 32);
        if (t + c > e.length)
          throw Error(
            `FastPFOR decode: truncated exception stream (bitWidth=${a}, size=${o}, streamWordIndex=${t}, needWords=${c}, availableWords=${e.length - t}, encodedWords=${e.length})`,
          );
        if (o > cy)
          throw Error(
            `FastPFOR decode: exception stream of ${o} values for bitWidth=${a} exceeds the page size ${cy}`,
          );
        let l = i[a];
        (!l || l.length < s) && (l = i[a] = new Uint32Array(s));
        let u = 0;
        for (; u < o; u = (u + 32) | 0) (gy(e, t, l, u, a), (t = (t + a) | 0));
        let d = (u - o) | 0;
        ((t = (t - ((d * a) >>> 5)) | 0), (n.exceptionSizes[a] = o));
      }
      return t;
    })(e, p, a);
  return (
    a.dataPointers.fill(0),
    (function (e, t, n, r, i, a, o, s, c, l) {
      let u = n | 0,
        d = 0;
      for (let t = 0; t < o; t = (t + 1) | 0) {
        let n = py(s, c, d, t);
        d = n.bytePosIn;
        let r = n.bitWidth,
          o = n.exceptionCount,
          f = (a + t * 256) | 0;
        switch (r) {
          case 0:
            i.fill(0, f, f + 256);
            break;
          case 32:
            for (let t = 0; t < 256; t = (t + 1) | 0) i[(f + t) | 0] = e[(u + t) | 0] | 0;
            u = (u + 256) | 0;
            break;
          default:
            u = fy(e, u, i, f, r);
        }
        o > 0 && (d = my(i, f, r, o, s, c, d, l, t));
      }
      if (u !== r)
        throw Error(
          `FastPFOR decode: packed region mismatch (pageStart=${t}, packedStart=${n}, consumedPackedEnd=${u}, expectedPackedEnd=${r}, packedWords=${r - n}, encoded.length=${e.length})`,
        );
    })(e, o, c, l, t, r | 0, (i / 256) | 0, m, u, a),
    h
  );
}
function gy(e, t, n, r, i) {
  switch (i) {
    case 2:
      pv(e, t, n, r);
      return;
    case 3:
      mv(e, t, n, r);
      return;
    case 4:
      hv(e, t, n, r);
      return;
    case 5:
      gv(e, t, n, r);
      return;
    case 6:
      _v(e, t, n, r);
      return;
    case 7:
      vv(e, t, n, r);
      return;
    case 8:
      yv(e, t, n, r);
      return;
    case 9:
      bv(e, t, n, r);
      return;
    case 10:
      xv(e, t, n, r);
      return;
    case 11:
      Sv(e, t, n, r);
      return;
    case 12:
      Cv(e, t, n, r);
      return;
    case 16:
      wv(e, t, n, r);
      return;
    case 32:
      for (let i = 0; i < 32; i = (i + 1) | 0) n[(r + i) | 0] = e[(t + i) | 0] | 0;
      return;
  }
  let a = lv[i] >>> 0,
    o = t,
    s = 0,
    c = e[o] >>> 0;
  for (let t = 0; t < 32; t++)
    if (s + i <= 32) {
      let l = (c >>> s) & a;
      ((n[r + t] = l | 0), (s += i) === 32 && ((s = 0), o++, t !== 31 && (c = e[o] >>> 0)));
    } else {
      let l = 32 - s,
        u = c >>> s;
      (o++, (c = e[o] >>> 0));
      let d = lv[i - l] >>> 0,
        f = (u | ((c & d) << l)) & a;
      ((n[r + t] = f | 0), (s = i - l));
    }
}
function _y(e, t, n, r) {
  return (
    vy(e, n, r.get()),
    (function (e, t, n, r, i) {
      let a = r.get();
      if ((vy(e, n, a), t === 0 && n !== 0))
        throw Error(`FastPFOR: expected no values, but encodedByteLength=${n} at offset=${a}`);
      let o = n >>> 2,
        s = (function (e, t) {
          if (t <= e.encodedWords.length) return e.encodedWords;
          let n = new Uint32Array(Math.max(16, t * 2));
          return ((e.encodedWords = n), n);
        })(i, o);
      {
        if (a < 0 || n < 0 || a + n > e.length)
          throw RangeError(
            `decodeBigEndianInt32sInto: out of bounds (offset=${a}, byteLength=${n}, bytes.length=${e.length})`,
          );
        let t = Math.floor(n / 4),
          r = n % 4 != 0,
          i = r ? t + 1 : t;
        if (s.length < i)
          throw RangeError(`decodeBigEndianInt32sInto: out.length=${s.length} < ${i}`);
        if (t > 0) {
          let n = e.byteOffset + a;
          if (n & 3)
            for (let n = 0; n < t; n++) {
              let t = a + n * 4;
              s[n] = (e[t] << 24) | (e[t + 1] << 16) | (e[t + 2] << 8) | e[t + 3];
            }
          else {
            let r = new Uint32Array(e.buffer, n, t);
            for (let e = 0; e < t; e++) s[e] = fv(r[e]) | 0;
          }
        }
        if (r) {
          let r = a + t * 4,
            i = n - t * 4,
            o = 0;
          for (let t = 0; t < i; t++) o |= e[r + t] << (24 - t * 8);
          s[t] = o | 0;
        }
      }
      let c = (function (e, t, n) {
        if (t > e.length * 1024)
          throw Error(
            `FastPFOR decode: ${e.length} words cannot hold ${t} values (at most 1024 per word)`,
          );
        let r = new Uint32Array(t);
        if (e.length === 0) return r;
        let i = n ?? uy(),
          a = e[0] >>> 0,
          o = uv(t, 256);
        if (a !== o)
          throw Error(
            `FastPFOR decode: invalid alignedLength=${a} (expected ${o} for ${t} values in blocks of 256)`,
          );
        let s = 1;
        return (
          a > 0 &&
            (s = (function (e, t, n, r, i, a) {
              let o = r + uv(i, 256),
                s = r,
                c = n;
              for (; s !== o;) {
                let n = Math.min(cy, o - s);
                ((c = hy(e, t, c, s, n, a)), (s = (s + n) | 0));
              }
              return c;
            })(e, r, s, 0, a, i)),
          (function (e, t, n, r, i, a) {
            let o = t + n,
              s = 0,
              c = 0,
              l = 0;
            for (let n = t; n < o; n++) {
              let t = e[n];
              for (let e = 0; e < 32; e += 8) {
                let u = (t >>> e) & 255;
                if (((c |= (u & 127) << l), u & 128)) (s < a && (r[i + s] = c), s++, (l = c = 0));
                else if ((l += 7) > 28)
                  throw Error(
                    `FastPFOR VByte: unterminated value (expected MSB=1 terminator within 5 bytes; shift=${l}, partial=${c}, decoded=${s}/${a}, inPos=${n}, inEnd=${o})`,
                  );
              }
            }
            if (s !== a)
              throw Error(
                `FastPFOR VByte: the tail holds ${s} values, expected ${a} (vbyteStart=${t}, vbyteEnd=${o})`,
              );
          })(e, s, e.length - s, r, a, t - a),
          r
        );
      })(s.subarray(0, o), t, i.decoderWorkspace);
      return (r.add(n), c);
    })(e, t, n, r, dy(n >>> 2))
  );
}
function vy(e, t, n) {
  if (t & 3)
    throw Error(
      `FastPFOR: invalid encodedByteLength=${t} at offset=${n} (encodedBytes.length=${e.length}; expected a multiple of 4 bytes for an int32 big-endian word stream)`,
    );
  if (t > e.length - n)
    throw Error(
      `FastPFOR: encodedByteLength=${t} at offset=${n} runs past the end of encodedBytes (length=${e.length})`,
    );
}
function yy(e, t, n, r, i) {
  return (function (e, t, n, r) {
    let i;
    switch (t.logicalLevelTechnique1) {
      case `DELTA`:
        if (t.logicalLevelTechnique2 === `RLE`) {
          if (!r) return x0(e, t.runs, t.numRleValues);
          ((e = rv(e, t.runs, t.numRleValues)), (i = _0(e)));
        } else i = _0(e);
        break;
      case `RLE`:
        i = ov(e, t.runs, t.numRleValues);
        break;
      case `MORTON`:
        (b0(e), (i = new Int32Array(e)));
        break;
      case `COMPONENTWISE_DELTA`:
        if (n && !r) return E0(e, n.scale, n.min, n.max);
        i = T0(e);
        break;
      case `NONE`:
        i = S1(e);
        break;
      default:
        throw Error(
          `The specified Logical level technique is not supported: ${t.logicalLevelTechnique1}`,
        );
    }
    return r ? c0(i, r, 0) : i;
  })(Sy(e, t, n), n, r, i);
}
function by(e, t, n, r, i) {
  return (function (e, t, n, r) {
    let i;
    switch (t.logicalLevelTechnique1) {
      case `DELTA`:
        i = t.logicalLevelTechnique2 === `RLE` ? C0(rv(e, t.runs, t.numRleValues)) : C0(e);
        break;
      case `RLE`:
        i = rv(e, t.runs, t.numRleValues);
        break;
      case `MORTON`:
        (b0(e), (i = e));
        break;
      case `COMPONENTWISE_DELTA`:
        i = n && !r ? nv(e, n.scale, n.min, n.max) : tv(e);
        break;
      case `NONE`:
        i = e;
        break;
      default:
        throw Error(
          `The specified Logical level technique is not supported: ${t.logicalLevelTechnique1}`,
        );
    }
    return r ? c0(i, r, 0) : i;
  })(Sy(e, t, n), n, r, i);
}
function xy(e, t, n) {
  return (function (e, t) {
    if (t.logicalLevelTechnique1 === `DELTA` && t.logicalLevelTechnique2 === `NONE`)
      return (function (e) {
        let t = new Int32Array(e.length + 1);
        ((t[0] = 0), (t[1] = X(e[0])));
        let n = t[1];
        for (let r = 2; r !== t.length; ++r) {
          let i = X(e[r - 1]);
          ((n += i), (t[r] = t[r - 1] + n));
        }
        return new Uint32Array(t);
      })(e);
    if (t.logicalLevelTechnique1 === `RLE` && t.logicalLevelTechnique2 === `NONE`)
      return (function (e, t, n) {
        let r = new Uint32Array(n + 1);
        r[0] = 0;
        let i = 1,
          a = r[0];
        for (let n = 0; n < t; n++) {
          let o = e[n],
            s = e[n + t];
          for (let e = i; e < i + o; e++) ((r[e] = s + a), (a = r[e]));
          i += o;
        }
        return r;
      })(e, t.runs, t.numRleValues);
    if (t.logicalLevelTechnique1 === `NONE` && t.logicalLevelTechnique2 === `NONE`) {
      {
        let t = 0;
        for (let n = 0; n < e.length; n++) ((e[n] += t), (t = e[n]));
      }
      let n = new Uint32Array(t.numValues + 1);
      return ((n[0] = 0), n.set(e, 1), n);
    }
    if (t.logicalLevelTechnique1 === `DELTA` && t.logicalLevelTechnique2 === `RLE`) {
      let n = (function (e, t, n) {
        let r = new Int32Array(n + 1);
        r[0] = 0;
        let i = 1,
          a = r[0];
        for (let n = 0; n < t; n++) {
          let o = e[n],
            s = e[n + t];
          s = X(s);
          for (let e = i; e < i + o; e++) ((r[e] = s + a), (a = r[e]));
          i += o;
        }
        return r;
      })(e, t.runs, t.numRleValues);
      return (b0(n), new Uint32Array(n));
    }
    throw Error(`Only delta encoding is supported for transforming length to offset streams yet.`);
  })(Sy(e, t, n), n);
}
function Sy(e, t, n) {
  let r = n.physicalLevelTechnique;
  switch (r) {
    case `FAST_PFOR`:
      return _y(e, n.numValues, n.byteLength, t);
    case `VARINT`:
      return w1(e, t, n.numValues);
    case `NONE`:
      return p0(e, t, n.numValues);
    default:
      throw Error(`Specified physicalLevelTechnique ${r} is not supported (yet).`);
  }
}
function Cy(e, t, n) {
  let r = n.physicalLevelTechnique;
  switch (r) {
    case `VARINT`:
      return T1(e, t, n.numValues);
    case `NONE`:
      return m0(e, t, n.numValues);
    default:
      throw Error(`Specified physicalLevelTechnique ${r} is not supported (yet).`);
  }
}
function wy(e, t, n) {
  let r = Sy(e, t, n);
  return r.length === 1 ? (n.logicalLevelTechnique1 === `DELTA` ? X(r[0]) : r[0]) : r[1];
}
function Ty(e, t, n) {
  return (function (e) {
    if (e.length === 2) {
      let t = X(e[1]);
      return [t, t];
    }
    return [X(e[2]), X(e[3])];
  })(Sy(e, t, n));
}
function Ey(e, t, n) {
  return (function (e) {
    if (e.length === 2) {
      let t = b1(e[1]);
      return [t, t];
    }
    return [b1(e[2]), b1(e[3])];
  })(T1(e, t, n.numValues));
}
function e2(e, t, n, r) {
  return (function (e, t, n) {
    let r;
    switch (t.logicalLevelTechnique1) {
      case `DELTA`:
        if (t.logicalLevelTechnique2 === `RLE`) {
          if (!n) return S0(e, t.runs, t.numRleValues);
          ((e = iv(e, t.runs, t.numRleValues)), (r = v0(e)));
        } else r = v0(e);
        break;
      case `RLE`:
        r = sv(e, t.runs, t.numRleValues);
        break;
      case `NONE`:
        r = C1(e);
        break;
      default:
        throw Error(
          `The specified Logical level technique is not supported: ${t.logicalLevelTechnique1}`,
        );
    }
    return n ? c0(r, n, 0n) : r;
  })(Cy(e, t, n), n, r);
}
function t2(e, t, n, r) {
  return i2(Cy(e, t, n), n, r);
}
function n2(e, t, n, r) {
  let i = (function (e, t, n, r) {
    if (n.physicalLevelTechnique === `VARINT`)
      return (function (e, t, n) {
        switch (t.logicalLevelTechnique1) {
          case `DELTA`:
            return (
              t.logicalLevelTechnique2 === `RLE` && (e = av(e, t.runs, t.numRleValues)),
              y0(e),
              e
            );
          case `RLE`:
            return o2(e, t, n);
          case `NONE`:
            return e;
          default:
            throw Error(
              `The specified Logical level technique is not supported: ${t.logicalLevelTechnique1}`,
            );
        }
      })(
        (function (e, t, n) {
          let r = t.get();
          if (n > e.length - r) throw e0(e, n);
          let i = new Float64Array(n);
          for (let t = 0; t < n; t++) {
            let n = e[r++],
              a = n & 127;
            if (
              n < 128 ||
              ((n = e[r++]), (a |= (n & 127) << 7), n < 128) ||
              ((n = e[r++]), (a |= (n & 127) << 14), n < 128) ||
              ((n = e[r++]), (a |= (n & 127) << 21), n < 128)
            ) {
              i[t] = a;
              continue;
            }
            ((n = e[r++]), (a |= (n & 15) << 28));
            let o = (n & 112) >> 4;
            for (let t = 3; n >= 128; t += 7) {
              if (t > 31) throw Error(`Expected varint not more than 10 bytes`);
              ((n = e[r++]), (o |= (n & 127) << t));
            }
            i[t] = (o >>> 0) * 4294967296 + (a >>> 0);
          }
          if (r > e.length) throw e0(e, n);
          return (t.set(r), i);
        })(e, t, n.numValues),
        n,
        r,
      );
    let i = i2(Cy(e, t, n), n);
    return Float64Array.from(i, Number);
  })(e, t, n, !1);
  return r ? c0(i, r, 0) : i;
}
function r2(e, t, n) {
  let r = Cy(e, t, n);
  return r.length === 1 ? (n.logicalLevelTechnique1 === `DELTA` ? b1(r[0]) : r[0]) : r[1];
}
function i2(e, t, n) {
  let r;
  switch (t.logicalLevelTechnique1) {
    case `DELTA`:
      r = t.logicalLevelTechnique2 === `RLE` ? w0(iv(e, t.runs, t.numRleValues)) : w0(e);
      break;
    case `RLE`:
      r = iv(e, t.runs, t.numRleValues);
      break;
    case `NONE`:
      r = e;
      break;
    default:
      throw Error(
        `The specified Logical level technique is not supported: ${t.logicalLevelTechnique1}`,
      );
  }
  return n ? c0(r, n, 0n) : r;
}
function a2(e, t, n, r, i = `int32`) {
  let a = e.logicalLevelTechnique1;
  if (a === `RLE`) return +(e.runs === 1);
  if (a !== `DELTA` || e.logicalLevelTechnique2 !== `RLE`) return +(e.numValues === 1);
  let o = t instanceof s0 ? t.size() : t;
  if (e.numRleValues !== o) return 0;
  if (e.runs === 1) return 2;
  if (e.runs !== 2) return +(e.numValues === 1);
  let s = r.get();
  if (e.physicalLevelTechnique === `VARINT`)
    return (function (e, t, n) {
      let r = new y1(t.get());
      if (n === `int64`) {
        let t = T1(e, r, 4);
        return t[2] === 2n && t[3] === 2n;
      }
      let i = w1(e, r, 4);
      return i[2] === 2 && i[3] === 2;
    })(n, r, i)
      ? 2
      : +(e.numValues === 1);
  let c = Sy(n, r, e);
  return (r.set(s), c[2] === 2 && c[3] === 2 ? 2 : +(e.numValues === 1));
}
function o2(e, t, n) {
  return n
    ? (function (e, t, n) {
        let r = new Float64Array(n),
          i = 0;
        for (let n = 0; n < t; n++) {
          let a = e[n],
            o = e[n + t];
          ((o = x1(o)), r.fill(o, i, i + a), (i += a));
        }
        return r;
      })(e, t.runs, t.numRleValues)
    : av(e, t.runs, t.numRleValues);
}
var s2 = class extends c1 {
    getValueFromBuffer(e) {
      return this.dataBuffer[e];
    }
  },
  c2 = class extends d1 {
    constructor(e, t, n, r, i) {
      super(e, i ? BigInt64Array.of(t) : BigUint64Array.of(t), n, r);
    }
    getValueFromBuffer(e) {
      return this.dataBuffer[0] + BigInt(e) * this.delta;
    }
  };
function l2(e, t, n) {
  return { x: u2(e, t) - n, y: u2(e >> 1, t) - n };
}
function u2(e, t) {
  let n = 0;
  for (let r = 0; r < t; r++) n |= (e & (1 << (2 * r))) >> r;
  return n;
}
let d2 = /* @__PURE__ */ (function (e) {
  return (
    (e[(e.POINT = 0)] = `POINT`),
    (e[(e.LINESTRING = 1)] = `LINESTRING`),
    (e[(e.POLYGON = 2)] = `POLYGON`),
    (e[(e.MULTIPOINT = 3)] = `MULTIPOINT`),
    (e[(e.MULTILINESTRING = 4)] = `MULTILINESTRING`),
    (e[(e.MULTIPOLYGON = 5)] = `MULTIPOLYGON`),
    e
  );
})({});
const f2 = /* @__PURE__ */ new Int32Array();
function p2(e, t, n) {
  if (t >= e.length) throw Error(`Invalid geometry: the ${n} offsets have no entry ${t}`);
  return e[t];
}
function m2(e, t, n) {
  if (e === void 0 || t >= e.length)
    throw Error(`Invalid geometry: the ${n} offsets have no entry ${t}`);
  let r = e[t] - e[t - 1];
  if (r < 0) throw Error(`Invalid geometry: the ${n} offsets decrease at entry ${t}`);
  return r;
}
function h2(e, t, n, r) {
  if (e + t > n)
    throw Error(`Invalid geometry: ${t} ${r} needed from index ${e}, but there are only ${n}`);
}
var g2 = class {
  constructor(e) {
    ((this.index = 0),
      (this.geometryOffset = 1),
      (this.partOffset = 1),
      (this.ringOffset = 1),
      (this.vertexBufferOffset = 0),
      (this.vertexOffsetsOffset = 0),
      (this.geometryOffsets = e.topologyVector.geometryOffsets),
      (this.partOffsets = e.topologyVector.partOffsets),
      (this.ringOffsets = e.topologyVector.ringOffsets),
      (this.vertexOffsets = e.vertexOffsets),
      (this.vertexBuffer = e.vertexBuffer ?? f2),
      (this.vertexBufferType = e.vertexBufferType),
      (this.mortonSettings = e.mortonSettings),
      (this.sequential = !this.vertexOffsets || this.vertexOffsets.length === 0),
      (this.geometryTypeVector = e.geometryTypeVector));
  }
  readAt(e) {
    return (this.seek(e), this.read());
  }
  readAll() {
    let e = this.geometryTypeVector.numGeometries;
    return e === 0 ? [] : (this.seek(0), Array.from({ length: e }, () => this.read()));
  }
  seek(e) {
    let t = this.geometryTypeVector.numGeometries;
    if (!Number.isInteger(e) || e < 0 || e >= t)
      throw RangeError(`Geometry index ${e} is out of range for ${t} geometries`);
    let n = this.geometryOffsets ? p2(this.geometryOffsets, e, `geometry`) : e,
      r = this.partOffsets ? p2(this.partOffsets, n, `part`) : n,
      i = this.ringOffsets ? p2(this.ringOffsets, r, `ring`) : r;
    ((this.index = e),
      (this.geometryOffset = e + 1),
      (this.partOffset = n + 1),
      (this.ringOffset = r + 1),
      (this.vertexBufferOffset = this.sequential ? i * 2 : 0),
      (this.vertexOffsetsOffset = this.sequential ? 0 : i));
  }
  read() {
    let e = this.geometryTypeVector.geometryType(this.index++);
    switch (e) {
      case 0: {
        let e = this.readVertices(1, !1);
        return (
          this.geometryOffsets && this.geometryOffset++,
          this.partOffsets && this.partOffset++,
          this.ringOffsets && this.ringOffset++,
          [e]
        );
      }
      case 3: {
        let e = m2(this.geometryOffsets, this.geometryOffset++, `geometry`),
          t = this.readVertices(e, !1);
        return ((this.partOffset += e), (this.ringOffset += e), t.map((e) => [e]));
      }
      case 1: {
        let e = this.readLine();
        return (this.geometryOffsets && this.geometryOffset++, [e]);
      }
      case 2: {
        let e = this.readPolygon();
        return (this.geometryOffsets && this.geometryOffset++, e);
      }
      case 4: {
        let e = m2(this.geometryOffsets, this.geometryOffset++, `geometry`),
          t = [];
        for (let n = 0; n < e; n++) t.push(this.readLine());
        return t;
      }
      case 5: {
        let e = m2(this.geometryOffsets, this.geometryOffset++, `geometry`),
          t = [];
        for (let n = 0; n < e; n++) for (let e of this.readPolygon()) t.push(e);
        return t;
      }
      default:
        throw Error(`The specified geometry type (${e}) is currently not supported.`);
    }
  }
  readLine() {
    let e = this.ringOffsets
      ? m2(this.ringOffsets, this.ringOffset++, `ring`)
      : m2(this.partOffsets, this.partOffset, `part`);
    return (this.partOffset++, this.readVertices(e, !1));
  }
  readPolygon() {
    let e = m2(this.partOffsets, this.partOffset++, `part`);
    if (e === 0) throw Error(`Invalid geometry: a polygon has no rings`);
    let t = [];
    for (let n = 0; n < e; n++)
      t.push(this.readVertices(m2(this.ringOffsets, this.ringOffset++, `ring`), !0));
    return t;
  }
  readVertices(e, t) {
    let n = this.readOpenVertices(e);
    return (t && e > 0 && n.push(n[0]), n);
  }
  readOpenVertices(e) {
    return this.sequential
      ? this.readSequentialVertices(e)
      : (h2(this.vertexOffsetsOffset, e, this.vertexOffsets.length, `vertex offsets`),
        this.vertexBufferType === 0
          ? this.readMortonDictionaryVertices(e)
          : this.readVec2DictionaryVertices(e));
  }
  readSequentialVertices(e) {
    h2(this.vertexBufferOffset, e * 2, this.vertexBuffer.length, `vertex coordinates`);
    let t = Array(e);
    for (let n = 0; n < e; n++)
      ((t[n] = new c(
        this.vertexBuffer[this.vertexBufferOffset],
        this.vertexBuffer[this.vertexBufferOffset + 1],
      )),
        (this.vertexBufferOffset += 2));
    return t;
  }
  readVec2DictionaryVertices(e) {
    let t = Array(e);
    for (let n = 0; n < e; n++) {
      let e = this.vertexOffsets[this.vertexOffsetsOffset++] * 2;
      (h2(e, 2, this.vertexBuffer.length, `vertex coordinates`),
        (t[n] = new c(this.vertexBuffer[e], this.vertexBuffer[e + 1])));
    }
    return t;
  }
  readMortonDictionaryVertices(e) {
    let { numBits: t, coordinateShift: n } = this.mortonSettings,
      r = Array(e);
    for (let i = 0; i < e; i++) {
      let e = this.vertexOffsets[this.vertexOffsetsOffset++];
      h2(e, 1, this.vertexBuffer.length, `Morton vertices`);
      let a = l2(this.vertexBuffer[e], t, n);
      r[i] = new c(a.x, a.y);
    }
    return r;
  }
};
function _2(e) {
  return e === 2 || e === 5;
}
var v2 = class {
    constructor(e, t) {
      ((this._geometryType = e), (this.numGeometries = t));
    }
    geometryType(e) {
      return this._geometryType;
    }
    containsSingleGeometryType() {
      return !0;
    }
    containsPolygonGeometry() {
      return _2(this._geometryType);
    }
  },
  y2 = class {
    constructor(e) {
      this._geometryTypes = e;
    }
    get numGeometries() {
      return this._geometryTypes.length;
    }
    geometryType(e) {
      return this._geometryTypes[e];
    }
    containsSingleGeometryType() {
      return !1;
    }
    containsPolygonGeometry() {
      return this._geometryTypes.some(_2);
    }
  },
  b2 = class {
    constructor(e, t, n, r, i, a) {
      ((this._geometryTypeVector = e),
        (this._vertexBufferType = t),
        (this._topologyVector = n),
        (this._vertexOffsets = r),
        (this._vertexBuffer = i),
        (this._mortonSettings = a),
        (this.reader = new g2({
          topologyVector: n,
          vertexBufferType: t,
          vertexOffsets: r,
          vertexBuffer: i,
          mortonSettings: a,
          geometryTypeVector: e,
        })));
    }
    get vertexBufferType() {
      return this._vertexBufferType;
    }
    get topologyVector() {
      return this._topologyVector;
    }
    get vertexOffsets() {
      return this._vertexOffsets;
    }
    get vertexBuffer() {
      return this._vertexBuffer;
    }
    getSimpleEncodedVertex(e) {
      let t = this.vertexOffsets ? this.vertexOffsets[e] * 2 : e * 2;
      return [this.vertexBuffer[t], this.vertexBuffer[t + 1]];
    }
    getVertex(e) {
      if (this.vertexOffsets && this.mortonSettings) {
        let t = this.vertexOffsets[e],
          n = l2(
            this.vertexBuffer[t],
            this.mortonSettings.numBits,
            this.mortonSettings.coordinateShift,
          );
        return [n.x, n.y];
      }
      let t = this.vertexOffsets ? this.vertexOffsets[e] * 2 : e * 2;
      return [this.vertexBuffer[t], this.vertexBuffer[t + 1]];
    }
    getGeometries() {
      return this.reader.readAll();
    }
    getGeometry(e) {
      return this.reader.readAt(e);
    }
    get mortonSettings() {
      return this._mortonSettings;
    }
    containsPolygonGeometry() {
      return this._geometryTypeVector.containsPolygonGeometry();
    }
    geometryType(e) {
      return this._geometryTypeVector.geometryType(e);
    }
    get numGeometries() {
      return this._geometryTypeVector.numGeometries;
    }
    containsSingleGeometryType() {
      return this._geometryTypeVector.containsSingleGeometryType();
    }
  },
  x2 = class {
    constructor(e, t, n, r, i) {
      ((this._geometryTypeVector = e),
        (this._triangleOffsets = t),
        (this._indexBuffer = n),
        (this._vertexBuffer = r),
        (this._topologyVector = i),
        i &&
          (this.reader = new g2({
            topologyVector: i,
            vertexBufferType: 1,
            vertexBuffer: r,
            geometryTypeVector: e,
          })));
    }
    geometryType(e) {
      return this._geometryTypeVector.geometryType(e);
    }
    get numGeometries() {
      return this._geometryTypeVector.numGeometries;
    }
    containsSingleGeometryType() {
      return this._geometryTypeVector.containsSingleGeometryType();
    }
    get triangleOffsets() {
      return this._triangleOffsets;
    }
    get indexBuffer() {
      return this._indexBuffer;
    }
    get vertexBuffer() {
      return this._vertexBuffer;
    }
    get topologyVector() {
      return this._topologyVector;
    }
    getGeometries() {
      return this.getReader().readAll();
    }
    getGeometry(e) {
      return this.getReader().readAt(e);
    }
    getReader() {
      if (!this.reader)
        throw Error(`Cannot convert GpuVector to coordinates without topology information`);
      return this.reader;
    }
  };
function S2(e, t, n, r, i, a) {
  return new x2(new v2(t, e), n, r, i, a);
}
function C2(e, t, n, r, i) {
  return new x2(new y2(e), t, n, r, i);
}
function w2(e, t, n, r, i) {
  let a = Z(e, n),
    o = a2(a, r, e, n),
    s,
    c,
    l,
    u;
  if (o === 1) {
    let o = wy(e, n, a),
      d,
      f,
      p,
      m;
    for (let r = 0; r < t - 1; r++) {
      let t = Z(e, n);
      switch (t.physicalStreamType) {
        case `LENGTH`:
          switch (t.logicalStreamType.lengthType) {
            case `GEOMETRIES`:
              d = xy(e, n, t);
              break;
            case `PARTS`:
              f = xy(e, n, t);
              break;
            case `RINGS`:
              p = xy(e, n, t);
              break;
            case `TRIANGLES`:
              m = xy(e, n, t);
          }
          break;
        case `OFFSET`:
          switch (t.logicalStreamType.offsetType) {
            case `VERTEX`:
              s = by(e, n, t);
              break;
            case `INDEX`:
              u = by(e, n, t);
          }
          break;
        case `DATA`:
          t.logicalStreamType.dictionaryType === `VERTEX`
            ? (c = yy(e, n, t, i))
            : ((l = { numBits: t.numBits, coordinateShift: t.coordinateShift }),
              (c = by(e, n, t, i)));
      }
    }
    return u
      ? d !== void 0 || f !== void 0
        ? S2(r, o, m, u, c, { geometryOffsets: d, partOffsets: f, ringOffsets: p })
        : S2(r, o, m, u, c)
      : l === void 0
        ? (function (e, t, n, r, i) {
            return new b2(new v2(t, e), 1, n, r, i);
          })(r, o, { geometryOffsets: d, partOffsets: f, ringOffsets: p }, s, c)
        : (function (e, t, n, r, i, a) {
            return new b2(new v2(t, e), 0, n, r, i, a);
          })(r, o, { geometryOffsets: d, partOffsets: f, ringOffsets: p }, s, c, l);
  }
  let d = by(e, n, a),
    f,
    p,
    m,
    h,
    g,
    _,
    v;
  for (let r = 0; r < t - 1; r++) {
    let t = Z(e, n);
    switch (t.physicalStreamType) {
      case `LENGTH`:
        switch (t.logicalStreamType.lengthType) {
          case `GEOMETRIES`:
            f = by(e, n, t);
            break;
          case `PARTS`:
            p = by(e, n, t);
            break;
          case `RINGS`:
            m = by(e, n, t);
            break;
          case `TRIANGLES`:
            h = xy(e, n, t);
        }
        break;
      case `OFFSET`:
        switch (t.logicalStreamType.offsetType) {
          case `VERTEX`:
            s = by(e, n, t);
            break;
          case `INDEX`:
            u = by(e, n, t);
        }
        break;
      case `DATA`:
        t.logicalStreamType.dictionaryType === `VERTEX`
          ? (c = yy(e, n, t, i))
          : ((l = { numBits: t.numBits, coordinateShift: t.coordinateShift }),
            (c = by(e, n, t, i)));
    }
  }
  return (
    f
      ? ((g = T2(d, f, 2)),
        p && m
          ? ((_ = E2(d, g, p, !1)),
            (v = (function (e, t, n, r) {
              let i = new Uint32Array(n[n.length - 1] + 1),
                a = 0;
              i[0] = a;
              let o = 1,
                s = 1,
                c = 0;
              for (let l = 0; l < e.length; l++) {
                let u = e[l],
                  d = t[l + 1] - t[l];
                if (u !== 0 && u !== 3)
                  for (let e = 0; e < d; e++) {
                    let e = n[o] - n[o - 1];
                    o++;
                    for (let t = 0; t < e; t++) a = i[s++] = a + r[c++];
                  }
                else for (let e = 0; e < d; e++) ((i[s++] = ++a), o++);
              }
              return i;
            })(d, g, _, m)))
          : p &&
            (_ = (function (e, t, n) {
              let r = new Uint32Array(t[t.length - 1] + 1),
                i = 0;
              r[0] = i;
              let a = 1,
                o = 0;
              for (let s = 0; s < e.length; s++) {
                let c = e[s],
                  l = t[s + 1] - t[s];
                if (c === 4 || c === 1) for (let e = 0; e < l; e++) i = r[a++] = i + n[o++];
                else for (let e = 0; e < l; e++) r[a++] = ++i;
              }
              return r;
            })(d, g, p)))
      : p && m
        ? ((_ = T2(d, p, 1)), (v = E2(d, _, m, !0)))
        : p && (_ = T2(d, p, 0)),
    u && !_
      ? C2(d, h, u, c)
      : u
        ? C2(d, h, u, c, { geometryOffsets: g, partOffsets: _, ringOffsets: v })
        : l === void 0
          ? (function (e, t, n, r) {
              return new b2(new y2(e), 1, t, n, r);
            })(d, { geometryOffsets: g, partOffsets: _, ringOffsets: v }, s, c)
          : (function (e, t, n, r, i) {
              return new b2(new y2(e), 0, t, n, r, i);
            })(d, { geometryOffsets: g, partOffsets: _, ringOffsets: v }, s, c, l)
  );
}
function T2(e, t, n) {
  let r = new Uint32Array(e.length + 1),
    i = 0;
  r[0] = i;
  let a = 0;
  for (let o = 0; o < e.length; o++) i = r[o + 1] = i + (e[o] > n ? t[a++] : 1);
  return r;
}
function E2(e, t, n, r) {
  let i = new Uint32Array(t[t.length - 1] + 1),
    a = 0;
  i[0] = a;
  let o = 1,
    s = 0;
  for (let c = 0; c < e.length; c++) {
    let l = e[c],
      u = t[c + 1] - t[c];
    if (l === 5 || l === 2 || (r && (l === 4 || l === 1)))
      for (let e = 0; e < u; e++) a = i[o++] = a + n[s++];
    else for (let e = 0; e < u; e++) i[o++] = ++a;
  }
  return i;
}
var e4 = class extends s1 {
    constructor(e, t, n) {
      (super(e, t.getBuffer(), n), (this.dataVector = t));
    }
    getValueFromBuffer(e) {
      return this.dataVector.get(e);
    }
  },
  t4 = class extends c1 {
    getValueFromBuffer(e) {
      return this.dataBuffer[e];
    }
  },
  n4 = class extends s1 {
    constructor(e, t, n, r) {
      super(e, r ? BigInt64Array.of(t) : BigUint64Array.of(t), n);
    }
    getValueFromBuffer(e) {
      return this.dataBuffer[0];
    }
  },
  r4 = class extends s1 {
    constructor(e, t, n, r) {
      (super(e, n, r), (this.offsetBuffer = t));
    }
  },
  i4 = class extends r4 {
    constructor(e, t, n, r) {
      super(e, t, n, r ?? t.length - 1);
    }
    getValueFromBuffer(e) {
      let t = this.offsetBuffer[e],
        n = this.offsetBuffer[e + 1];
      return g0(this.dataBuffer, t, n);
    }
  },
  a4 = class extends r4 {
    constructor(e, t, n, r, i) {
      (super(e, n, r, i ?? t.length), (this.indexBuffer = t), (this.indexBuffer = t));
    }
    getValueFromBuffer(e) {
      let t = this.indexBuffer[e],
        n = this.offsetBuffer[t],
        r = this.offsetBuffer[t + 1];
      return g0(this.dataBuffer, n, r);
    }
  },
  o4 = class extends r4 {
    constructor(e, t, n, r, i, a, o, s) {
      (super(e, n, r, o ?? t.length),
        (this.indexBuffer = t),
        (this.symbolOffsetBuffer = i),
        (this.symbolTableBuffer = a),
        (this.sharedDictionaryCache = s));
    }
    getValueFromBuffer(e) {
      this.decodedDictionary ??
        ((this.decodedDictionary = this.sharedDictionaryCache?.decodedDictionary),
        this.decodedDictionary ??
          ((this.decodedDictionary = this.decodeDictionary()),
          this.sharedDictionaryCache &&
            (this.sharedDictionaryCache.decodedDictionary = this.decodedDictionary)));
      let t = this.indexBuffer[e],
        n = this.offsetBuffer[t],
        r = this.offsetBuffer[t + 1];
      return g0(this.decodedDictionary, n, r);
    }
    decodeDictionary() {
      return (
        (this.symbolLengthBuffer ??= this.offsetToLengthBuffer(this.symbolOffsetBuffer)),
        (function (e, t, n) {
          let r = new Uint32Array(t.length);
          for (let e = 1; e < t.length; e++) r[e] = r[e - 1] + t[e - 1];
          let i = new Uint8Array(
              (function (e, t) {
                let n = 0;
                for (let r = 0; r < t.length; r++) {
                  let i = t[r];
                  i === 255 ? (n++, r++) : (n += e[i]);
                }
                return n;
              })(t, n),
            ),
            a = 0;
          for (let o = 0; o < n.length; o++) {
            let s = n[o];
            if (s === 255) (o++, (i[a++] = n[o]));
            else {
              let n = t[s],
                o = r[s];
              for (; n-- > 0;) i[a++] = e[o++];
            }
          }
          return i;
        })(this.symbolTableBuffer, this.symbolLengthBuffer, this.dataBuffer)
      );
    }
    offsetToLengthBuffer(e) {
      let t = new Uint32Array(e.length - 1),
        n = e[0];
      for (let r = 1; r < e.length; r++) {
        let i = e[r];
        ((t[r - 1] = i - n), (n = i));
      }
      return t;
    }
  };
function s4(e, t, n, r, i) {
  let a,
    o,
    s,
    c,
    l,
    u = i,
    d,
    f;
  for (let e = 0; e < r; e++) {
    let e = Z(t, n);
    switch (e.physicalStreamType) {
      case `PRESENT`: {
        let r = new s0(u0(t, e.numValues, e.byteLength, n), e.numValues);
        u = i ?? r;
        break;
      }
      case `OFFSET`:
        o = by(t, n, e, void 0, u);
        break;
      case `LENGTH`: {
        let r = xy(t, n, e);
        e.logicalStreamType.lengthType === `DICTIONARY`
          ? (a = r)
          : e.logicalStreamType.lengthType === `SYMBOL`
            ? (c = r)
            : (d = r);
        break;
      }
      case `DATA`: {
        let r = t.subarray(n.get(), n.get() + e.byteLength);
        n.add(e.byteLength);
        let i = e.logicalStreamType.dictionaryType;
        i === `FSST`
          ? (l = r)
          : i === `SINGLE` || i === `SHARED`
            ? (s = r)
            : i === `NONE` && (f = r);
      }
    }
  }
  return (
    (function (e, t, n, r, i, a, o) {
      if (t) {
        if (!n || !r || !i || !a) throw Error(`Incomplete FSST dictionary string column "${e}"`);
        return new o4(e, n, r, i, a, t, o);
      }
    })(e, l, o, a, s, c, u) ??
    (function (e, t, n, r, i) {
      if (t) {
        if (!n || !r) throw Error(`Incomplete dictionary string column "${e}"`);
        return i ? new a4(e, n, r, t, i) : new a4(e, n, r, t);
      }
    })(e, s, o, a, u) ??
    (function (e, t, n, r, i) {
      if (t && n) {
        if (r) return i ? new a4(e, r, t, n, i) : new a4(e, r, t, n);
        if (i && i.size() !== t.length - 1) {
          let r = new Uint32Array(i.size()),
            a = 0;
          for (let e = 0; e < i.size(); e++) i.get(e) ? (r[e] = a++) : (r[e] = 0);
          return new a4(e, r, t, n, i);
        }
        return i ? new i4(e, t, n, i) : new i4(e, t, n);
      }
    })(e, d, f, o, u)
  );
}
var c4 = class extends s1 {
  constructor(e, t, n) {
    (super(e, /* @__PURE__ */ new Uint8Array(), n ?? t.length), (this.values = t));
  }
  getValueFromBuffer(e) {
    return this.values[e];
  }
};
function l4(e, t, n, r, i) {
  let { lengthStream: a, flattenedValues: o, presentStream: s, dictionary: c } = e,
    l = t * n,
    u = n,
    d;
  if (s) {
    ((d = new s0(new Uint8Array(Math.ceil(n / 8)), n)), (u = 0));
    for (let e = 0; e < n; e++) s.get(l + e) && (d.set(e, !0), u++);
  }
  let f = r + u;
  if (f > a.length) throw Error(`Merged map counts underflow while decoding child streams`);
  let p = Array(n),
    m = r,
    h = i;
  for (let e = 0; e < n; e++) {
    if (s && !s.get(l + e)) {
      p[e] = null;
      continue;
    }
    let t = h + a[m++];
    if (t > o.length) throw Error(`Map value stream underflow while decoding feature payload`);
    let n = u4(o, h, t, c);
    ((p[e] = n.value), (h = n.nextIndex));
  }
  let g = 0;
  for (let e = r; e < f; e++) g += a[e];
  let _ = i + g;
  if (h !== _) throw Error(`Unused flattened map values remain after decode`);
  return { value: p, nullabilityBuffer: d, countsEnd: f, valuesEnd: _ };
}
function u4(e, t, n, r) {
  return n - t === 1 || e[t] === 3 ? f4(e, t, n, r) : d4(e, t, n, r);
}
function d4(e, t, n, r) {
  let i = Object.create(null),
    a = t;
  for (; a < n;) {
    let t = m4(e[a++], r);
    if (typeof t != `string`)
      throw Error(`Map key dictionary index does not resolve to a string: ${t}`);
    let o = f4(e, a, n, r);
    ((i[t] = o.value), (a = o.nextIndex));
  }
  return { value: i, nextIndex: a };
}
function f4(e, t, n, r) {
  if (t >= n) throw Error(`Unexpected end of map value stream`);
  let i = e[t];
  if (i === 0) return { value: !1, nextIndex: t + 1 };
  if (i === 1) return { value: !0, nextIndex: t + 1 };
  if (i === 2) {
    let i = p4(e, t, n);
    return { value: d4(e, t + 2, i, r).value, nextIndex: i };
  }
  if (i === 3) {
    let i = p4(e, t, n),
      a = [],
      o = t + 2;
    for (; o < i;) {
      let t = f4(e, o, i, r);
      (a.push(t.value), (o = t.nextIndex));
    }
    return { value: a, nextIndex: i };
  }
  return { value: m4(i, r), nextIndex: t + 1 };
}
function p4(e, t, n) {
  if (t + 1 >= n) throw Error(`Missing length for nested map/list payload`);
  let r = e[t + 1];
  if (r < 2) throw Error(`Invalid nested payload length: ${r}`);
  let i = t + r;
  if (i > n) throw Error(`Nested payload exceeds containing payload bounds`);
  return i;
}
function m4(e, t) {
  let n = e - 4;
  if (n < 0 || n >= t.length) throw Error(`Scalar dictionary index out of range: ${e}`);
  return t[n];
}
function h4(e, t) {
  for (let n of t) e.push(n);
}
function g4(e, t, n, r, i, a) {
  return n.type === `scalarType`
    ? a && !a.has(n.name)
      ? (l0(r, e, t), null)
      : (function (e, t, n, r, i, a) {
          let o;
          if (e === 0) return null;
          if (a.nullable) {
            let e = Z(t, n),
              r = e.numValues,
              i = n.get(),
              a = u0(t, r, e.byteLength, n);
            (n.set(i + e.byteLength), (o = new s0(a, e.numValues)));
          }
          let s = o ?? r;
          switch (i.physicalType) {
            case Y.UINT_32:
            case Y.INT_32:
              return x4(t, n, a, i, s);
            case Y.STRING: {
              let r = a.nullable ? e - 1 : e;
              return s4(a.name, t, n, r, o) ?? null;
            }
            case Y.BOOLEAN:
              return _4(t, n, a, r, s);
            case Y.UINT_64:
            case Y.INT_64:
              return b4(t, n, a, s, i);
            case Y.FLOAT:
              return v4(t, n, a, s);
            case Y.DOUBLE:
              return y4(t, n, a, s);
            default:
              throw Error(`The specified data type for the field is currently not supported: ${i}`);
          }
        })(r, e, t, i, n.scalarType, n)
    : n.complexType?.physicalType === _1.MAP
      ? (function (e, t, n, r) {
          let i = (function (e) {
            let t = e.type === `complexType` ? e.complexType.children : void 0;
            return !t || t.length === 0 ? [e.name] : t.map((t) => e.name + (t.name ?? ``));
          })(n);
          if (r === 0) return i.map((e) => new c4(e, []));
          let a = (function (e, t, n) {
              let r = e[t.get()];
              t.add(1);
              let i = by(e, t, Z(e, t)),
                a = n - 1,
                o = [];
              (r & 1 &&
                (a -= (function (e, t, n) {
                  let r = e[t.get()];
                  t.add(1);
                  let i = s4(``, e, t, r);
                  if (i) for (let e = 0; e < i.size; e++) n.push(i.getValue(e));
                  return r;
                })(e, t, o)),
                (a -= (function (e, t, n, r) {
                  let i = 0;
                  return (
                    n & 2
                      ? (h4(r, yy(e, t, Z(e, t))), i++)
                      : n & 8 && (h4(r, e2(e, t, Z(e, t))), i++),
                    n & 4
                      ? (h4(r, by(e, t, Z(e, t))), i++)
                      : n & 16 && (h4(r, t2(e, t, Z(e, t))), i++),
                    i
                  );
                })(e, t, r, o)),
                (a -= (function (e, t, n, r) {
                  let i = 0;
                  return (
                    n & 32 && (h4(r, d0(e, t, Z(e, t).numValues)), i++),
                    n & 64 && (h4(r, f0(e, t, Z(e, t).numValues)), i++),
                    i
                  );
                })(e, t, r, o)));
              let s,
                c = 0;
              if (r & 128) {
                let n = (function (e, t) {
                  let n = Z(e, t);
                  if (n.physicalStreamType !== `PRESENT`)
                    throw Error(
                      `Expected PRESENT stream for map column but found: ${n.physicalStreamType}`,
                    );
                  let r = n.numValues,
                    i = t.get(),
                    a = new s0(u0(e, r, n.byteLength, t), r);
                  return (t.set(i + n.byteLength), { value: a, count: r });
                })(e, t);
                ((s = n.value), (c = n.count), a--);
              }
              let l = /* @__PURE__ */ new Uint32Array();
              if ((a > 0 && ((l = by(e, t, Z(e, t))), a--), a !== 0))
                throw Error(
                  `Unexpected number of remaining streams while decoding map column: ${a}`,
                );
              return {
                lengthStream: i,
                dictionary: o,
                presentStream: s,
                presentCount: c,
                flattenedValues: l,
              };
            })(e, t, r),
            o = (a.presentStream ? a.presentCount : a.lengthStream.length) / i.length,
            s = [],
            c = 0,
            l = 0;
          for (let e = 0; e < i.length; e++) {
            let t = l4(a, e, o, c, l);
            (s.push(new c4(i[e], t.value, t.nullabilityBuffer)),
              (c = t.countsEnd),
              (l = t.valuesEnd));
          }
          return s;
        })(e, t, n, r)
      : r === 0
        ? null
        : (function (e, t, n, r) {
            let i,
              a,
              o,
              s,
              c = !1;
            for (; !c;) {
              let n = Z(e, t);
              switch (n.physicalStreamType) {
                case `LENGTH`:
                  n.logicalStreamType.lengthType === `DICTIONARY`
                    ? (i = xy(e, t, n))
                    : (o = xy(e, t, n));
                  break;
                case `DATA`:
                  (n.logicalStreamType.dictionaryType === `SINGLE` ||
                  n.logicalStreamType.dictionaryType === `SHARED`
                    ? ((a = e.subarray(t.get(), t.get() + n.byteLength)), (c = !0))
                    : (s = e.subarray(t.get(), t.get() + n.byteLength)),
                    t.add(n.byteLength));
              }
            }
            if (n.type !== `complexType`)
              throw Error(`Shared dictionary column ${n.name} must be a complex (struct) column.`);
            if (!i || !a) throw Error(`Incomplete shared dictionary for column "${n.name}"`);
            let l = n.complexType.children,
              u = [],
              d = s ? {} : void 0,
              f = 0;
            for (let c of l) {
              let l = w1(e, t, 1)[0];
              if (l === 0) continue;
              let p = c.name ? `${n.name}${c.name}` : n.name,
                m;
              if (r && !r.has(p)) {
                l0(l, e, t);
                continue;
              }
              if (c.type !== `scalarField` || c.scalarField.physicalType !== Y.STRING)
                throw Error(`Currently only scalar string fields are implemented for a struct.`);
              if ((l > 1 && !c.nullable) || (l === 1 && c.nullable))
                throw Error(
                  `The number of streams for the child field ${c.name} does not match its nullability. nullibilty: ${c.nullable}, numStreams: ${l}`,
                );
              if (c.nullable) {
                let n = Z(e, t);
                m = new s0(u0(e, n.numValues, n.byteLength, t), n.numValues);
              }
              let h = by(e, t, Z(e, t), void 0, m);
              if (s) {
                if (!o) throw Error(`Incomplete shared FSST dictionary for column "${p}"`);
                u[f++] = new o4(p, h, i, a, o, s, m, d);
              } else u[f++] = new a4(p, h, i, a, m);
            }
            return u;
          })(e, t, n, a);
}
function _4(e, t, n, r, i) {
  let a = Z(e, t),
    o = a.numValues,
    s = t.get(),
    c = S4(i) ? i : void 0,
    l = u0(e, o, a.byteLength, t, c);
  t.set(s + a.byteLength);
  let u = new s0(l, o);
  return new e4(n.name, u, i);
}
function v4(e, t, n, r) {
  let i = Z(e, t),
    a = S4(r) ? r : void 0,
    o = d0(e, t, i.numValues, a);
  return new t4(n.name, o, r);
}
function y4(e, t, n, r) {
  let i = Z(e, t),
    a = S4(r) ? r : void 0,
    o = f0(e, t, i.numValues, a);
  return new u1(n.name, o, r);
}
function b4(e, t, n, r, i) {
  let a = Z(e, t),
    o = a2(a, r, e, t, `int64`),
    s = i.physicalType === Y.INT_64;
  if (o === 0) {
    let i = S4(r) ? r : void 0,
      o = s ? e2(e, t, a, i) : t2(e, t, a, i);
    return new s2(n.name, o, r);
  }
  if (o === 2) {
    let r = Ey(e, t, a);
    return new c2(n.name, r[0], r[1], a.numRleValues, s);
  }
  let c = s
    ? (function (e, t, n) {
        let r = Cy(e, t, n);
        return r.length === 1
          ? b1(r[0])
          : (function (e) {
              return b1(e[1]);
            })(r);
      })(e, t, a)
    : r2(e, t, a);
  return new n4(n.name, c, r, s);
}
function x4(e, t, n, r, i) {
  let a = Z(e, t),
    o = a2(a, i, e, t),
    s = r.physicalType === Y.INT_32;
  if (o === 0) {
    let r = S4(i) ? i : void 0,
      o = s ? yy(e, t, a, void 0, r) : by(e, t, a, void 0, r);
    return new l1(n.name, o, i);
  }
  if (o === 2) {
    let r = Ty(e, t, a);
    return new f1(n.name, r[0], r[1], a.numRleValues, s);
  }
  let c = s
    ? (function (e, t, n) {
        let r = Sy(e, t, n);
        return r.length === 1
          ? X(r[0])
          : (function (e) {
              return X(e[1]);
            })(r);
      })(e, t, a)
    : wy(e, t, a);
  return new p1(n.name, c, i, s);
}
function S4(e) {
  return e instanceof s0;
}
const C4 = { ID: 0, ID_NULLABLE: 1, ID_LONG: 2, GEOMETRY: 4, SCALAR_BASE: 10, STRUCT: 30, MAP: 31 };
function w4(e) {
  switch (e) {
    case C4.ID:
    case C4.ID | C4.ID_NULLABLE:
    case C4.ID | C4.ID_LONG:
    case C4.ID | C4.ID_LONG | C4.ID_NULLABLE:
      return {
        nullable: (e & C4.ID_NULLABLE) !== 0,
        columnScope: g1.FEATURE,
        type: `scalarType`,
        scalarType: { longID: (e & C4.ID_LONG) !== 0, type: `logicalType`, logicalType: v1.ID },
      };
    case C4.GEOMETRY:
      return {
        nullable: !1,
        columnScope: g1.FEATURE,
        type: `complexType`,
        complexType: { type: `physicalType`, physicalType: _1.GEOMETRY, children: [] },
      };
    case C4.STRUCT:
      return {
        nullable: !1,
        columnScope: g1.FEATURE,
        type: `complexType`,
        complexType: { type: `physicalType`, physicalType: _1.STRUCT, children: [] },
      };
    case C4.MAP:
      return {
        nullable: !0,
        columnScope: g1.FEATURE,
        type: `complexType`,
        complexType: { type: `physicalType`, physicalType: _1.MAP, children: [] },
      };
    default:
      return n3(e);
  }
}
function T4(e) {
  return e === C4.STRUCT || e === C4.MAP;
}
function E4(e) {
  if (e.type === `scalarType`) {
    let t = e.scalarType;
    if (t.type === `physicalType`)
      switch (t.physicalType) {
        case Y.BOOLEAN:
        case Y.INT_8:
        case Y.UINT_8:
        case Y.INT_32:
        case Y.UINT_32:
        case Y.INT_64:
        case Y.UINT_64:
        case Y.FLOAT:
        case Y.DOUBLE:
          return !1;
        case Y.STRING:
          return !0;
        default:
          return !1;
      }
    if (t.type === `logicalType`) return !1;
  } else if (e.type === `complexType`) {
    let t = e.complexType;
    if (t.type === `physicalType`)
      switch (t.physicalType) {
        case _1.GEOMETRY:
        case _1.STRUCT:
        case _1.MAP:
          return !0;
        default:
          return !1;
      }
  }
  return (console.warn(`Unexpected column type in hasStreamCount`, e), !1);
}
function e3(e) {
  return (
    e.type === `scalarType` &&
    e.scalarType?.type === `logicalType` &&
    e.scalarType.logicalType === v1.ID
  );
}
function t3(e) {
  return (
    e.type === `complexType` &&
    e.complexType?.type === `physicalType` &&
    e.complexType.physicalType === _1.GEOMETRY
  );
}
function n3(e) {
  let t;
  switch (e) {
    case 10:
    case 11:
      t = Y.BOOLEAN;
      break;
    case 12:
    case 13:
      t = Y.INT_8;
      break;
    case 14:
    case 15:
      t = Y.UINT_8;
      break;
    case 16:
    case 17:
      t = Y.INT_32;
      break;
    case 18:
    case 19:
      t = Y.UINT_32;
      break;
    case 20:
    case 21:
      t = Y.INT_64;
      break;
    case 22:
    case 23:
      t = Y.UINT_64;
      break;
    case 24:
    case 25:
      t = Y.FLOAT;
      break;
    case 26:
    case 27:
      t = Y.DOUBLE;
      break;
    case 28:
    case 29:
      t = Y.STRING;
      break;
    default:
      return null;
  }
  return {
    nullable: !!(e & 1),
    columnScope: g1.FEATURE,
    type: `scalarType`,
    scalarType: { longID: !1, type: `physicalType`, physicalType: t },
  };
}
const r3 = new TextDecoder(`utf-8`, { ignoreBOM: !0 }),
  i3 = `0-3(ID), 4(GEOMETRY), 10-29(scalars), 30(STRUCT), 31(MAP)`;
function a3(e, t) {
  let n = w1(e, t, 1)[0];
  if (n === 0) return ``;
  let r = t.get(),
    i = r + n,
    a = e.subarray(r, i);
  return (t.add(n), r3.decode(a));
}
function o3(e, t) {
  let n = w1(e, t, 1)[0] >>> 0,
    r = n >= C4.SCALAR_BASE ? w4(n) : null;
  if (!r)
    throw Error(`Unsupported field type code ${n}. Supported: 10-29(scalars), 30(STRUCT), 31(MAP)`);
  let i = { ...r, name: a3(e, t) };
  if (i.type === `complexType` && T4(n)) {
    let n = i.complexType,
      r = w1(e, t, 1)[0] >>> 0;
    n.children = Array(r);
    for (let i = 0; i < r; i++) n.children[i] = o3(e, t);
  }
  return (function (e) {
    let t = e.name,
      n = e.nullable;
    return e.type === `scalarType`
      ? { type: `scalarField`, scalarField: e.scalarType, name: t, nullable: n }
      : { type: `complexField`, complexField: e.complexType, name: t, nullable: n };
  })(i);
}
function s3(e, t) {
  let n = w1(e, t, 1)[0] >>> 0,
    r = w4(n),
    i;
  if (!r) throw Error(`Unsupported column type code ${n}. Supported: ${i3}`);
  if (n >= C4.SCALAR_BASE) i = a3(e, t);
  else if (n < C4.GEOMETRY) i = `id`;
  else if (n === C4.GEOMETRY) i = `geometry`;
  else throw Error(`Unsupported column type code ${n}. Supported: ${i3}`);
  let a = { ...r, name: i };
  if (a.type === `complexType` && T4(n)) {
    let n = w1(e, t, 1)[0] >>> 0,
      r = a.complexType;
    r.children = Array(n);
    for (let i = 0; i < n; i++) r.children[i] = o3(e, t);
  }
  return a;
}
function c3(e, t) {
  let n = {};
  n.featureTables = [];
  let r = {};
  if (((r.name = a3(e, t)), r.name.length === 0)) throw Error(`Missing layer name`);
  let i = w1(e, t, 1)[0] >>> 0,
    a = w1(e, t, 1)[0] >>> 0;
  r.columns = Array(a);
  for (let n = 0; n < a; n++) r.columns[n] = s3(e, t);
  return (n.featureTables.push(r), [n, i]);
}
function l3(e, t, n = !0, r = !1) {
  let i = new y1(0),
    a = [];
  for (; i.get() < e.length;) {
    let o = w1(e, i, 1)[0] >>> 0,
      s = i.get() + o;
    if (s > e.length) throw Error(`Block overruns tile: ${s} > ${e.length}`);
    if (w1(e, i, 1)[0] >>> 0 != 1) {
      i.set(s);
      continue;
    }
    let [c, l] = c3(e, i),
      u = c.featureTables[0],
      d = null,
      f = null,
      p = [],
      m = 0;
    for (let r of u.columns) {
      let a = r.name;
      if (e3(r)) {
        let t = null;
        if (r.nullable) {
          let n = Z(e, i),
            r = i.get(),
            a = u0(e, n.numValues, n.byteLength, i);
          (i.set(r + n.byteLength), (t = new s0(a, n.numValues)));
        }
        let o = Z(e, i);
        ((m = t ? t.size() : o.decompressedCount), (d = u3(e, r, i, a, o, t ?? m, n)));
      } else if (t3(r)) {
        let n = w1(e, i, 1)[0];
        if (m === 0) {
          let t = i.get();
          ((m = Z(e, i).decompressedCount), i.set(t));
        }
        (t && (t.scale = t.extent / l), (f = w2(e, n, i, m, t)));
      } else {
        let t = E4(r) ? w1(e, i, 1)[0] : 1;
        if (t === 0) continue;
        let n = g4(e, i, r, t, m, void 0);
        if (n) {
          if (Array.isArray(n)) for (let e of n) p.push(e);
          else p.push(n);
        }
      }
    }
    let h = new h1(u.name, f, d, p, l, r);
    (a.push(h), i.set(s));
  }
  return a;
}
function u3(e, t, n, r, i, a, o = !1) {
  let s = t.scalarType?.longID ? Y.UINT_64 : Y.UINT_32,
    c = typeof a == `number` ? void 0 : a,
    l = a2(i, a, e, n, s === Y.UINT_64 ? `int64` : `int32`);
  if (s === Y.UINT_32)
    switch (l) {
      case 0:
        return new l1(r, by(e, n, i, void 0, c), a);
      case 2: {
        let t = Ty(e, n, i);
        return new f1(r, t[0], t[1], i.numRleValues, !1);
      }
      case 1:
        return new p1(r, wy(e, n, i), a, !1);
    }
  switch (l) {
    case 0:
      return o ? new u1(r, n2(e, n, i, c), a) : new s2(r, t2(e, n, i, c), a);
    case 2: {
      let t = Ey(e, n, i);
      return new c2(r, t[0], t[1], i.numRleValues, !1);
    }
    case 1:
      return new n4(r, r2(e, n, i), a, !1);
  }
  throw Error(`Vector type not supported for id column.`);
}
new TextEncoder();
var d3 = class {
    constructor(e, t) {
      switch (
        ((this._featureData = e),
        (this.properties = (function (e) {
          let t = {};
          for (let n in e) {
            let r = e[n];
            t[n] = typeof r == `bigint` ? Number(r) : r;
          }
          return t;
        })(this._featureData.properties)),
        this._featureData.geometry?.type)
      ) {
        case d2.POINT:
        case d2.MULTIPOINT:
          this.type = 1;
          break;
        case d2.LINESTRING:
        case d2.MULTILINESTRING:
          this.type = 2;
          break;
        case d2.POLYGON:
        case d2.MULTIPOLYGON:
          this.type = 3;
          break;
        default:
          this.type = 0;
      }
      ((this.extent = t), (this.id = Number(this._featureData.id)));
    }
    loadGeometry() {
      let e = [];
      for (let t of this._featureData.geometry.coordinates) {
        let n = [];
        for (let e of t) n.push(new c(e.x, e.y));
        e.push(n);
      }
      return e;
    }
  },
  f3 = class {
    constructor(e) {
      ((this.features = []),
        (this.featureTable = e),
        (this.name = e.name),
        (this.extent = e.extent),
        (this.version = 2),
        (this.features = e.getFeatures()),
        (this.length = this.features.length));
    }
    feature(e) {
      return new d3(this.features[e], this.extent);
    }
  },
  p3 = class {
    constructor(e) {
      this.layers = {};
      let t = l3(new Uint8Array(e));
      this.layers = t.reduce((e, t) => ({ ...e, [t.name]: new f3(t) }), {});
    }
  },
  m3 = class {
    constructor(e, t) {
      ((this.tileID = e),
        (this.x = e.canonical.x),
        (this.y = e.canonical.y),
        (this.z = e.canonical.z),
        (this.grid = new fe(m, 16, 0)),
        (this.grid3D = new fe(m, 16, 0)),
        (this.featureIndexArray = new Sp()),
        (this.promoteId = t));
    }
    insert(e, t, n, r, i, a) {
      let o = this.featureIndexArray.length;
      this.featureIndexArray.emplaceBack(n, r, i);
      let s = a ? this.grid3D : this.grid;
      for (let e of t) {
        let t = [1 / 0, 1 / 0, -1 / 0, -1 / 0];
        for (let n of e)
          ((t[0] = Math.min(t[0], n.x)),
            (t[1] = Math.min(t[1], n.y)),
            (t[2] = Math.max(t[2], n.x)),
            (t[3] = Math.max(t[3], n.y)));
        t[0] < 8192 && t[1] < 8192 && t[2] >= 0 && t[3] >= 0 && s.insert(o, t[0], t[1], t[2], t[3]);
      }
    }
    loadVTLayers() {
      return (
        this.vtLayers ||
          ((this.vtLayers =
            this.encoding === `mlt`
              ? new p3(this.rawTileData).layers
              : new a1(new Eg(this.rawTileData)).layers),
          (this.sourceLayerCoder = new E_(
            this.vtLayers ? Object.keys(this.vtLayers).sort() : [f_],
          ))),
        this.vtLayers
      );
    }
    query(e, t, n, r) {
      this.loadVTLayers();
      let i = e.params,
        a = m / e.tileSize / e.scale,
        o = pc(i.filter, `queryRenderedFeatures filter`, i.globalState),
        s = e.queryGeometry,
        l = e.queryPadding * a,
        u = yu.fromPoints(s),
        d = this.grid.query(u.minX - l, u.minY - l, u.maxX + l, u.maxY + l),
        f = yu.fromPoints(e.cameraQueryGeometry).expandBy(l),
        p = this.grid3D.query(f.minX, f.minY, f.maxX, f.maxY, (t, n, r, i) =>
          (function (e, t, n, r, i) {
            for (let a of e) if (t <= a.x && n <= a.y && r >= a.x && i >= a.y) return !0;
            let a = [new c(t, n), new c(t, i), new c(r, i), new c(r, n)];
            if (e.length > 2) {
              for (let t of a) if (_u(e, t)) return !0;
            }
            for (let t = 0; t < e.length - 1; t++) if (vu(e[t], e[t + 1], a)) return !0;
            return !1;
          })(e.cameraQueryGeometry, t - l, n - l, r + l, i + l),
        );
      for (let e of p) d.push(e);
      if (!d.length) return {};
      d.sort(_3);
      let h = {},
        g = this.tileID.toUnwrapped(),
        _;
      for (let c of d) {
        if (c === _) continue;
        _ = c;
        let l = this.featureIndexArray.get(c),
          u = null;
        this.loadMatchingFeature(
          h,
          l.bucketIndex,
          l.sourceLayerIndex,
          l.featureIndex,
          o,
          i.layers,
          i.availableImages,
          t,
          n,
          e.worldCoordinateHelper,
          r,
          (t, n, r) => (
            (u ||= w_(t)),
            n.queryIntersectsFeature({
              queryGeometry: s,
              feature: t,
              featureState: r,
              geometry: u,
              zoom: this.z,
              projectedCamera: e.projectedCamera,
              pixelsToTileUnits: a,
              unwrappedTileID: g,
              getElevation: e.getElevation,
            })
          ),
        );
      }
      return h;
    }
    loadMatchingFeature(e, t, n, r, i, a, o, s, c, l, u, d) {
      let f = this.bucketLayerIDs[t];
      if (a && !f.some((e) => a.has(e))) return;
      let p = this.sourceLayerCoder.decode(n),
        m = this.vtLayers[p].feature(r),
        h = this.getId(m, p);
      this.setPromotedId(m, p, h);
      let g = this.tileID.canonical,
        _ = i.needGeometry ? h3(m) : void 0;
      if (!i.filter(new W(this.tileID.overscaledZ), _ ?? m, g)) return;
      let v = _;
      for (let t of f) {
        if (a && !a.has(t)) continue;
        let n = s[t];
        if (!n) continue;
        let i = {};
        h && u && (i = u.getState(n.sourceLayer || `_geojsonTileLayer`, h));
        let f = !d || d(m, n, i);
        if (!f) continue;
        v ??= h3(m);
        let p = { ...c[t] };
        ((p.paint = g3(p.paint, n.paint, v, i, g, o)),
          (p.layout = g3(p.layout, n.layout, v, i, g, o)));
        let _ = new o1(m, this.z, this.x, this.y, h, l);
        _.layer = p;
        let y = e[t];
        (y === void 0 && (y = e[t] = []),
          y.push({ featureIndex: r, feature: _, intersectionZ: f }));
      }
    }
    lookupSymbolFeatures(e, t, n, r, i, a, o, s) {
      let c = {};
      this.loadVTLayers();
      let l = pc(i.filterSpec, `queryRenderedFeatures symbol filter`, i.globalState);
      for (let u of e) this.loadMatchingFeature(c, n, r, u, l, a, o, s, t, i.worldCoordinateHelper);
      return c;
    }
    hasLayer(e) {
      for (let t of this.bucketLayerIDs) for (let n of t) if (e === n) return !0;
      return !1;
    }
    getId(e, t) {
      let n = e.id;
      if (this.promoteId) {
        let r = typeof this.promoteId == `string` ? this.promoteId : this.promoteId[t];
        (typeof (n = e.properties[r]) == `boolean` && (n = Number(n)),
          n === void 0 &&
            e.properties?.cluster &&
            this.promoteId &&
            (n = Number(e.properties.cluster_id)));
      }
      return n;
    }
    setPromotedId(e, t, n) {
      this.promoteId && t === `_geojsonTileLayer` && n !== void 0 && (e.id = n);
    }
  };
U(`FeatureIndex`, m3, { omit: [`rawTileData`, `sourceLayerCoder`] });
function h3(e) {
  let t = T_(e, !0);
  return t.geometry.some((e) => e.length > 0) ? t : e;
}
function g3(e, t, n, r, i, a) {
  return Object.fromEntries(
    Object.keys(e ?? {}).map((e) => {
      let o = t instanceof wl ? t.get(e) : null;
      return [e, typeof o == `object` && o && `evaluate` in o ? o.evaluate(n, r, i, a) : o];
    }),
  );
}
function _3(e, t) {
  return t - e;
}
var v3 = class {
  constructor(e, t) {
    ((this.keyCache = {}), e && this.replace(e, t));
  }
  replace(e, t) {
    ((this._layerConfigs = {}), (this._layers = {}), this.update(e, [], t));
  }
  update(e, t, n) {
    for (let t of e) {
      let e = Sg(t, n);
      e
        ? ((this._layerConfigs[t.id] = t),
          (this._layers[t.id] = e),
          (e._featureFilter = pc(e.filter, `layers[${t.id}].filter`, n)),
          this.keyCache[t.id] && delete this.keyCache[t.id])
        : this._remove(t.id);
    }
    for (let e of t) this._remove(e);
    this.familiesBySource = Object.create(null);
    let r = (function (e, t) {
      let n = {};
      for (let r = 0; r < e.length; r++) {
        let i = (t && t[e[r].id]) || Sc(e[r]);
        t && (t[e[r].id] = i);
        let a = n[i];
        (a ||= n[i] = []).push(e[r]);
      }
      let r = [];
      for (let e in n) r.push(n[e]);
      return r;
    })(Object.values(this._layerConfigs), this.keyCache);
    for (let e of r) {
      let t = e.map((e) => this._layers[e.id]),
        n = t[0];
      if (n.isHidden()) continue;
      let r = n.source || ``,
        i = this.familiesBySource[r];
      i ||= this.familiesBySource[r] = Object.create(null);
      let a = n.sourceLayer || `_geojsonTileLayer`,
        o = i[a];
      (o ||= i[a] = []).push(t);
    }
  }
  _remove(e) {
    (delete this.keyCache[e], delete this._layerConfigs[e], delete this._layers[e]);
  }
};
function y3(e) {
  let t = 0,
    n = 0;
  for (let r of e) ((t += r.w * r.h), (n = Math.max(n, r.w)));
  e.sort((e, t) => t.h - e.h);
  let r = [{ x: 0, y: 0, w: Math.max(Math.ceil(Math.sqrt(t / 0.95)), n), h: 1 / 0 }],
    i = 0,
    a = 0;
  for (let t of e)
    for (let e = r.length - 1; e >= 0; e--) {
      let n = r[e];
      if (!(t.w > n.w || t.h > n.h)) {
        if (
          ((t.x = n.x),
          (t.y = n.y),
          (a = Math.max(a, t.y + t.h)),
          (i = Math.max(i, t.x + t.w)),
          t.w === n.w && t.h === n.h)
        ) {
          let t = r.pop();
          t && e < r.length && (r[e] = t);
        } else
          t.h === n.h
            ? ((n.x += t.w), (n.w -= t.w))
            : (t.w === n.w || r.push({ x: n.x + t.w, y: n.y, w: n.w - t.w, h: t.h }),
              (n.y += t.h),
              (n.h -= t.h));
        break;
      }
    }
  return { w: i, h: a, fill: t / (i * a) || 0 };
}
var b3 = class {
    constructor(
      e,
      {
        pixelRatio: t,
        version: n,
        isWebGLImage: r = !1,
        stretchX: i,
        stretchY: a,
        content: o,
        textFitWidth: s,
        textFitHeight: c,
      },
    ) {
      ((this.paddedRect = e),
        (this.pixelRatio = t),
        (this.stretchX = i),
        (this.stretchY = a),
        (this.content = o),
        (this.version = n),
        (this.needsFirstWebGLRender = r),
        (this.textFitWidth = s),
        (this.textFitHeight = c));
    }
    get tl() {
      return [this.paddedRect.x + 1, this.paddedRect.y + 1];
    }
    get br() {
      return [this.paddedRect.x + this.paddedRect.w - 1, this.paddedRect.y + this.paddedRect.h - 1];
    }
    get tlbr() {
      return this.tl.concat(this.br);
    }
    get displaySize() {
      return [(this.paddedRect.w - 2) / this.pixelRatio, (this.paddedRect.h - 2) / this.pixelRatio];
    }
  },
  x3 = class {
    constructor(e, t) {
      let n = {},
        r = {};
      ((this.haveRenderCallbacks = []), (this.patchedUpdateVersion = -1));
      let i = [];
      (this.addImages(e, n, i), this.addImages(t, r, i));
      let { w: a, h: o } = y3(i),
        s = new sg({ width: a || 1, height: o || 1 });
      for (let t in e) {
        let r = e[t];
        if (r.isWebGLImage) continue;
        let i = n[t].paddedRect;
        sg.copy(r.data, s, { x: 0, y: 0 }, { x: i.x + 1, y: i.y + 1 }, r.data);
      }
      for (let e in t) {
        let n = t[e],
          i = r[e].paddedRect,
          a = i.x + 1,
          o = i.y + 1,
          c = n.data.width,
          l = n.data.height;
        (sg.copy(n.data, s, { x: 0, y: 0 }, { x: a, y: o }, n.data),
          sg.copy(n.data, s, { x: 0, y: l - 1 }, { x: a, y: o - 1 }, { width: c, height: 1 }),
          sg.copy(n.data, s, { x: 0, y: 0 }, { x: a, y: o + l }, { width: c, height: 1 }),
          sg.copy(n.data, s, { x: c - 1, y: 0 }, { x: a - 1, y: o }, { width: 1, height: l }),
          sg.copy(n.data, s, { x: 0, y: 0 }, { x: a + c, y: o }, { width: 1, height: l }));
      }
      ((this.image = s), (this.iconPositions = n), (this.patternPositions = r));
    }
    addImages(e, t, n) {
      for (let r in e) {
        let i = e[r],
          a = { x: 0, y: 0, w: i.data.width + 2, h: i.data.height + 2 };
        (n.push(a), (t[r] = new b3(a, i)), i.hasRenderCallback && this.haveRenderCallbacks.push(r));
      }
    }
    patchUpdatedImages(e, t) {
      if (
        (e.dispatchRenderCallbacks(this.haveRenderCallbacks),
        this.patchedUpdateVersion !== e.updateVersion)
      ) {
        this.patchedUpdateVersion = e.updateVersion;
        for (let n in this.iconPositions)
          this.patchUpdatedImage(this.iconPositions[n], e.getImage(n), t);
        for (let n in this.patternPositions)
          this.patchUpdatedImage(this.patternPositions[n], e.getImage(n), t);
      }
    }
    patchUpdatedImage(e, t, n) {
      if (!e || !t || (!e.needsFirstWebGLRender && e.version === t.version)) return;
      let [r, i] = e.tl,
        [a, o] = e.br;
      if (t.data.width !== a - r || t.data.height !== o - i) return;
      ((e.needsFirstWebGLRender = !1), (e.version = t.version));
      let s = t.userImage?.data;
      if (
        !(function (e) {
          return typeof e?.renderWithWebGL == `function`;
        })(s)
      ) {
        n.update(t.data, void 0, { x: r, y: i });
        return;
      }
      let { width: c, height: l } = t.data,
        { context: u } = n;
      (u.setCustomLayerDefaults(),
        s.renderWithWebGL({ gl: u.gl, texture: n.texture, x: r, y: i, width: c, height: l }),
        u.setDirty());
    }
  };
(U(`ImagePosition`, b3), U(`ImageAtlas`, x3));
var S3 = class {
  constructor(e) {
    let t = {},
      n = [];
    for (let r in e) {
      let i = (t[r] = {});
      for (let t in e[r]) {
        let a = e[r][t];
        i[t] = {};
        for (let e in a) {
          let r = a[e];
          if (!r || r.bitmap.width === 0 || r.bitmap.height === 0) continue;
          let o = { x: 0, y: 0, w: r.bitmap.width + 2, h: r.bitmap.height + 2 };
          (n.push(o), (i[t][e] = { rect: o, metrics: r.metrics }));
        }
      }
    }
    let { w: r, h: i } = y3(n),
      a = new og({ width: r || 1, height: i || 1 });
    for (let n in e)
      for (let r in e[n]) {
        let i = e[n][r];
        for (let e in i) {
          let o = i[e];
          if (!o || o.bitmap.width === 0 || o.bitmap.height === 0) continue;
          let s = t[n][r][e].rect;
          og.copy(o.bitmap, a, { x: 0, y: 0 }, { x: s.x + 1, y: s.y + 1 }, o.bitmap);
        }
      }
    ((this.image = a), (this.positions = t));
  }
};
U(`GlyphAtlas`, S3);
const C3 = J([{ name: `a_pos`, components: 2, type: `Int16` }], 4),
  w3 = C3.members;
(C3.size, C3.alignment);
var T3 = class {
  constructor(e) {
    ((this.zoom = e.zoom),
      (this.overscaling = e.overscaling),
      (this.layers = e.layers),
      (this.layerIds = this.layers.map((e) => e.id)),
      (this.index = e.index),
      (this.layoutVertexArray = new wp()),
      (this.indexArray = new fm()),
      (this.segments = new _m()),
      (this.programConfigurations = new mh(e.layers, e.zoom)),
      (this.stateDependentLayerIds = this.layers
        .filter((e) => e.isStateDependent())
        .map((e) => e.id)));
  }
  update(e, t, n) {
    this.stateDependentLayers.length &&
      this.programConfigurations.updatePaintArrays(e, t, this.stateDependentLayers, {
        imagePositions: n,
      });
  }
  isEmpty() {
    return this.layoutVertexArray.length === 0;
  }
  uploadPending() {
    return !this.uploaded || this.programConfigurations.needsUpload;
  }
  upload(e) {
    (this.uploaded ||
      ((this.layoutVertexBuffer = e.createVertexBuffer(this.layoutVertexArray, w3)),
      (this.indexBuffer = e.createIndexBuffer(this.indexArray))),
      this.programConfigurations.upload(e),
      (this.uploaded = !0));
  }
  destroy() {
    this.layoutVertexBuffer &&
      (this.layoutVertexBuffer.destroy(),
      this.indexBuffer.destroy(),
      this.programConfigurations.destroy(),
      this.segments.destroy());
  }
};
const E3 = J([{ name: `a_pos`, components: 2, type: `Int16` }], 4),
  e6 = E3.members;
(E3.size, E3.alignment);
var t6 = class {
  constructor(e) {
    ((this.zoom = e.zoom),
      (this.overscaling = e.overscaling),
      (this.layers = e.layers),
      (this.layerIds = this.layers.map((e) => e.id)),
      (this.index = e.index),
      (this.sdfPatterns = {}),
      (this.layoutVertexArray = new Tp()),
      (this.indexArray = new fm()),
      (this.indexArray2 = new pm()),
      (this.programConfigurations = new mh(e.layers, e.zoom)),
      (this.segments = new _m()),
      (this.segments2 = new _m()),
      (this.stateDependentLayerIds = this.layers
        .filter((e) => e.isStateDependent())
        .map((e) => e.id)));
  }
  update(e, t, n) {
    this.stateDependentLayers.length &&
      this.programConfigurations.updatePaintArrays(e, t, this.stateDependentLayers, {
        imagePositions: n,
      });
  }
  isEmpty() {
    return this.layoutVertexArray.length === 0;
  }
  uploadPending() {
    return !this.uploaded || this.programConfigurations.needsUpload;
  }
  upload(e) {
    (this.uploaded ||
      ((this.layoutVertexBuffer = e.createVertexBuffer(this.layoutVertexArray, e6)),
      (this.indexBuffer = e.createIndexBuffer(this.indexArray)),
      (this.indexBuffer2 = e.createIndexBuffer(this.indexArray2))),
      this.programConfigurations.upload(e),
      (this.uploaded = !0));
  }
  destroy() {
    this.layoutVertexBuffer &&
      (this.layoutVertexBuffer.destroy(),
      this.indexBuffer.destroy(),
      this.indexBuffer2.destroy(),
      this.programConfigurations.destroy(),
      this.segments.destroy(),
      this.segments2.destroy());
  }
};
const n6 = J(
    [
      { name: `a_segment`, components: 4, type: `Int16` },
      { name: `a_corner`, components: 2, type: `Int16` },
    ],
    4,
  ),
  r6 = n6.members;
(n6.size, n6.alignment);
var i6 = class {
  constructor() {
    ((this.min = 1 / 0), (this.max = -1 / 0), (this.levels = 0));
  }
  record(e, t) {
    ((this.min = Math.min(this.min, e, t)), (this.max = Math.max(this.max, e, t)));
    let n = a6(Math.min(e, t)),
      r = a6(Math.max(e, t));
    for (let e = Math.floor(n); e <= Math.ceil(r); e++) this.levels |= 1 << e;
  }
};
function a6(e) {
  return v(2 * Math.log2(Math.max(e, 1)), 0, 30);
}
var o6 = class {
    constructor(e, t) {
      ((this.layoutVertexArray = e),
        (this.indexArray = new fm()),
        (this.segments = new _m()),
        (this.programConfigurations = t));
    }
    isEmpty() {
      return this.layoutVertexArray.length === 0;
    }
    update(e, t, n, r) {
      this.programConfigurations.updatePaintArrays(e, t, n, { imagePositions: r });
    }
    upload(e, t) {
      this.isEmpty() ||
        (this.layoutVertexBuffer ||
          ((this.layoutVertexBuffer = e.createVertexBuffer(this.layoutVertexArray, t)),
          (this.indexBuffer = e.createIndexBuffer(this.indexArray))),
        this.programConfigurations.upload(e));
    }
    destroy() {
      this.layoutVertexBuffer &&
        (this.layoutVertexBuffer.destroy(),
        this.indexBuffer.destroy(),
        this.programConfigurations.destroy(),
        this.segments.destroy());
    }
  },
  s6 = class {
    constructor(e) {
      ((this.zoom = e.zoom),
        (this.overscaling = e.overscaling),
        (this.layers = e.layers),
        (this.layerIds = this.layers.map((e) => e.id)),
        (this.index = e.index),
        (this.stateDependentLayerIds = this.layers
          .filter((e) => e.isStateDependent())
          .map((e) => e.id)),
        (this.points = new o6(new wp(), new mh(e.layers, e.zoom))),
        (this.lines = new o6(new em(), new mh(e.layers, e.zoom))),
        (this.fills = new o6(new Tp(), new mh(e.layers, e.zoom))),
        (this.polygonRadii = Object.fromEntries(this.layerIds.map((e) => [e, new i6()]))),
        (this.polygonFeatures = new wm()));
    }
    recordPolygonRadius(e, t, n, r) {
      let { property: i, value: a } = e.paint.get(`heatmap-radius`);
      this.polygonRadii[e.id].record(
        i.evaluate(a, new W(this.zoom), t, n, r),
        i.evaluate(a, new W(this.zoom + 1), t, n, r),
      );
    }
    updatePolygonRadii(e, t) {
      let n = this.stateDependentLayers.filter((e) => {
        let { value: t } = e.paint.get(`heatmap-radius`);
        return t.kind !== `constant` && t.isStateDependent;
      });
      if (n.length)
        for (let { id: r, state: i } of e)
          for (let { index: e } of this.polygonFeatures.getPositions(r)) {
            let r = t.feature(e);
            for (let e of n) this.recordPolygonRadius(e, r, i);
          }
    }
    update(e, t, n) {
      this.stateDependentLayers.length &&
        (this.points.update(e, t, this.stateDependentLayers, n),
        this.lines.update(e, t, this.stateDependentLayers, n),
        this.fills.update(e, t, this.stateDependentLayers, n),
        this.updatePolygonRadii(e, t));
    }
    isEmpty() {
      return this.points.isEmpty() && this.lines.isEmpty() && this.fills.isEmpty();
    }
    uploadPending() {
      return (
        !this.uploaded ||
        this.points.programConfigurations.needsUpload ||
        this.lines.programConfigurations.needsUpload ||
        this.fills.programConfigurations.needsUpload
      );
    }
    upload(e) {
      (this.points.upload(e, w3),
        this.lines.upload(e, r6),
        this.fills.upload(e, e6),
        (this.uploaded = !0));
    }
    destroy() {
      (this.points.destroy(), this.lines.destroy(), this.fills.destroy());
    }
  };
const c6 = J(
    [
      { name: `a_pos_normal`, components: 2, type: `Int16` },
      { name: `a_data`, components: 4, type: `Uint8` },
      { name: `a_offset_normal`, components: 2, type: `Int8` },
    ],
    2,
  ),
  l6 = c6.members;
(c6.size, c6.alignment);
const u6 = J([
    { name: `a_uv_x`, components: 1, type: `Float32` },
    { name: `a_split_index`, components: 1, type: `Float32` },
  ]),
  d6 = u6.members;
(u6.size, u6.alignment);
const f6 = J([{ name: `a_offset_distance`, components: 1, type: `Float32` }]),
  p6 = f6.members;
(f6.size, f6.alignment);
const m6 = J([{ name: `a_height`, components: 1, type: `Float32` }]),
  h6 = m6.members;
(m6.size, m6.alignment);
function g6(e) {
  return (
    !!e.paint.get(`line-dasharray`).constantOr(1) && e.paint.get(`line-offset`).constantOr(1) !== 0
  );
}
var _6 = class {
  constructor(e) {
    ((this.zoom = e.zoom),
      (this.overscaling = e.overscaling),
      (this.layers = e.layers),
      (this.layerIds = this.layers.map((e) => e.id)),
      (this.index = e.index),
      (this.lineClipsArray = []),
      (this.gradients = {}));
    for (let e of this.layers) this.gradients[e.id] = {};
    ((this.layoutVertexArray = new tm()),
      (this.layoutVertexArray2 = new nm()),
      (this.offsetDistanceArray = this.layers.some(g6) ? new rm() : void 0),
      (this.offsetDistanceBuffer = void 0),
      (this.heightMode = e.heightMode ?? `none`),
      (this.indexArray = new fm()),
      (this.programConfigurations = new mh(e.layers, e.zoom)),
      (this.segments = new _m()),
      (this.maxLineLength = 0),
      (this.stateDependentLayerIds = this.layers
        .filter((e) => e.isStateDependent())
        .map((e) => e.id)));
  }
  update(e, t, n, r) {
    this.stateDependentLayers.length &&
      this.programConfigurations.updatePaintArrays(e, t, this.stateDependentLayers, {
        imagePositions: n,
        dashPositions: r,
      });
  }
  isEmpty() {
    return this.layoutVertexArray.length === 0;
  }
  uploadPending() {
    return !this.uploaded || this.programConfigurations.needsUpload;
  }
  upload(e) {
    (this.uploaded ||
      (this.layoutVertexArray2.length !== 0 &&
        (this.layoutVertexBuffer2 = e.createVertexBuffer(this.layoutVertexArray2, d6)),
      this.offsetDistanceArray?.length &&
        (this.offsetDistanceBuffer = e.createVertexBuffer(this.offsetDistanceArray, p6)),
      this.heightArray?.length && (this.heightBuffer = e.createVertexBuffer(this.heightArray, h6)),
      (this.layoutVertexBuffer = e.createVertexBuffer(this.layoutVertexArray, l6)),
      (this.indexBuffer = e.createIndexBuffer(this.indexArray))),
      this.programConfigurations.upload(e),
      (this.uploaded = !0));
  }
  destroy() {
    this.layoutVertexBuffer &&
      (this.layoutVertexBuffer.destroy(),
      this.offsetDistanceBuffer?.destroy(),
      this.heightBuffer?.destroy(),
      this.indexBuffer.destroy(),
      this.programConfigurations.destroy(),
      this.segments.destroy());
  }
};
const v6 = J(
    [
      { name: `a_pos_offset`, components: 4, type: `Int16` },
      { name: `a_data`, components: 4, type: `Uint16` },
      { name: `a_pixeloffset`, components: 4, type: `Int16` },
      { name: `a_height_offset`, components: 1, type: `Float32` },
    ],
    4,
  ),
  y6 = J([{ name: `a_projected_pos`, components: 3, type: `Float32` }], 4);
J([{ name: `a_fade_opacity`, components: 1, type: `Uint32` }], 4);
const b6 = J([
  { name: `a_placed`, components: 2, type: `Uint8` },
  { name: `a_shift`, components: 2, type: `Float32` },
  { name: `a_box_real`, components: 2, type: `Int16` },
]);
J([
  { type: `Int16`, name: `anchorPointX` },
  { type: `Int16`, name: `anchorPointY` },
  { type: `Int16`, name: `x1` },
  { type: `Int16`, name: `y1` },
  { type: `Int16`, name: `x2` },
  { type: `Int16`, name: `y2` },
  { type: `Uint32`, name: `featureIndex` },
  { type: `Uint16`, name: `sourceLayerIndex` },
  { type: `Uint16`, name: `bucketIndex` },
]);
const x6 = J(
  [
    { name: `a_pos`, components: 2, type: `Int16` },
    { name: `a_anchor_pos`, components: 2, type: `Int16` },
    { name: `a_extrude`, components: 2, type: `Int16` },
  ],
  4,
);
(J(
  [
    { name: `a_pos`, components: 2, type: `Float32` },
    { name: `a_radius`, components: 1, type: `Float32` },
    { name: `a_flags`, components: 2, type: `Int16` },
  ],
  4,
),
  J([{ name: `triangle`, components: 3, type: `Uint16` }]),
  J([
    { type: `Int16`, name: `anchorX` },
    { type: `Int16`, name: `anchorY` },
    { type: `Uint32`, name: `glyphStartIndex` },
    { type: `Uint16`, name: `numGlyphs` },
    { type: `Uint32`, name: `vertexStartIndex` },
    { type: `Uint32`, name: `lineStartIndex` },
    { type: `Uint32`, name: `lineLength` },
    { type: `Uint16`, name: `segment` },
    { type: `Uint16`, name: `lowerSize` },
    { type: `Uint16`, name: `upperSize` },
    { type: `Float32`, name: `lineOffsetX` },
    { type: `Float32`, name: `lineOffsetY` },
    { type: `Uint8`, name: `writingMode` },
    { type: `Uint8`, name: `placedOrientation` },
    { type: `Uint8`, name: `hidden` },
    { type: `Uint32`, name: `crossTileID` },
    { type: `Int16`, name: `associatedIconIndex` },
    { type: `Float32`, name: `heightOffset` },
  ]),
  J([
    { type: `Int16`, name: `anchorX` },
    { type: `Int16`, name: `anchorY` },
    { type: `Int16`, name: `rightJustifiedTextSymbolIndex` },
    { type: `Int16`, name: `centerJustifiedTextSymbolIndex` },
    { type: `Int16`, name: `leftJustifiedTextSymbolIndex` },
    { type: `Int16`, name: `verticalPlacedTextSymbolIndex` },
    { type: `Int16`, name: `placedIconSymbolIndex` },
    { type: `Int16`, name: `verticalPlacedIconSymbolIndex` },
    { type: `Uint16`, name: `key` },
    { type: `Uint16`, name: `textBoxStartIndex` },
    { type: `Uint16`, name: `textBoxEndIndex` },
    { type: `Uint16`, name: `verticalTextBoxStartIndex` },
    { type: `Uint16`, name: `verticalTextBoxEndIndex` },
    { type: `Uint16`, name: `iconBoxStartIndex` },
    { type: `Uint16`, name: `iconBoxEndIndex` },
    { type: `Uint16`, name: `verticalIconBoxStartIndex` },
    { type: `Uint16`, name: `verticalIconBoxEndIndex` },
    { type: `Uint16`, name: `featureIndex` },
    { type: `Uint16`, name: `numHorizontalGlyphVertices` },
    { type: `Uint16`, name: `numVerticalGlyphVertices` },
    { type: `Uint16`, name: `numIconVertices` },
    { type: `Uint16`, name: `numVerticalIconVertices` },
    { type: `Uint16`, name: `useRuntimeCollisionCircles` },
    { type: `Uint32`, name: `crossTileID` },
    { type: `Float32`, name: `textBoxScale` },
    { type: `Float32`, name: `collisionCircleDiameter` },
    { type: `Uint16`, name: `textAnchorOffsetStartIndex` },
    { type: `Uint16`, name: `textAnchorOffsetEndIndex` },
    { type: `Float32`, name: `heightOffset` },
  ]),
  J([{ type: `Float32`, name: `offsetX` }]),
  J([
    { type: `Int16`, name: `x` },
    { type: `Int16`, name: `y` },
    { type: `Int16`, name: `tileUnitDistanceFromAnchor` },
  ]),
  J([
    { type: `Uint16`, name: `textAnchor` },
    { type: `Float32`, components: 2, name: `textOffset` },
  ]));
let S6 = /* @__PURE__ */ (function (e) {
  return (
    (e[(e.none = 0)] = `none`),
    (e[(e.horizontal = 1)] = `horizontal`),
    (e[(e.vertical = 2)] = `vertical`),
    (e[(e.horizontalOnly = 3)] = `horizontalOnly`),
    e
  );
})({});
function C6(e, t) {
  let { expression: n } = t;
  if (n.kind === `constant`) return { kind: `constant`, layoutSize: n.evaluate(new W(e + 1)) };
  if (n.kind === `source`) return { kind: `source` };
  if (n.kind === `composite`) {
    let { minZoom: t, maxZoom: r } = (function (e, t) {
      let n = 0;
      for (; n < e.length && e[n] <= t;) n++;
      n = Math.max(0, n - 1);
      let r = n;
      for (; r < e.length && e[r] < t + 1;) r++;
      return ((r = Math.min(e.length - 1, r)), { minZoom: e[n], maxZoom: e[r] });
    })(n.zoomStops, e);
    return { kind: `composite`, minZoom: t, maxZoom: r, interpolationType: n.interpolationType };
  }
  {
    let t = (function (e) {
        return e.zoomStops.map((t) => e.evaluate(new W(t === -1 / 0 ? e.zoomStops[1] - 1 : t)));
      })(n),
      r = n.evaluate(new W(e + 1));
    return {
      kind: `camera`,
      zoomStops: n.zoomStops,
      sizes: t,
      layoutSize: r,
      interpolationType: n.interpolationType,
    };
  }
}
function w6(e, t, n) {
  let r = `never`,
    i = e.get(t);
  return (i ? (r = i) : e.get(n) && (r = `always`), r);
}
const T6 = [{ name: `a_fade_opacity`, components: 1, type: `Uint8`, offset: 0 }];
function E6(e, t, n, r, i, a, o, s, c, l, u, d, f, p) {
  let m = s ? Math.min(32640, Math.round(s[0])) : 0,
    h = s ? Math.min(32640, Math.round(s[1])) : 0;
  e.emplaceBack(
    t,
    n,
    Math.round(r * 32),
    Math.round(i * 32),
    a,
    o,
    (m << 1) + +!!c,
    h,
    l * 16,
    u * 16,
    d * 256,
    f * 256,
    p,
  );
}
function eb(e, t, n) {
  (e.emplaceBack(t.x, t.y, n),
    e.emplaceBack(t.x, t.y, n),
    e.emplaceBack(t.x, t.y, n),
    e.emplaceBack(t.x, t.y, n));
}
var tb = class {
  constructor(e) {
    ((this.layoutVertexArray = new sm()),
      (this.indexArray = new fm()),
      (this.programConfigurations = e),
      (this.segments = new _m()),
      (this.dynamicLayoutVertexArray = new cm()),
      (this.opacityVertexArray = new lm()),
      (this.hasVisibleVertices = !1),
      (this.placedSymbolArray = new mp()));
  }
  isEmpty() {
    return (
      this.layoutVertexArray.length === 0 &&
      this.indexArray.length === 0 &&
      this.dynamicLayoutVertexArray.length === 0 &&
      this.opacityVertexArray.length === 0
    );
  }
  upload(e, t, n, r) {
    this.isEmpty() ||
      (n &&
        ((this.layoutVertexBuffer = e.createVertexBuffer(this.layoutVertexArray, v6.members)),
        (this.indexBuffer = e.createIndexBuffer(this.indexArray, t)),
        (this.dynamicLayoutVertexBuffer = e.createVertexBuffer(
          this.dynamicLayoutVertexArray,
          y6.members,
          !0,
        )),
        (this.opacityVertexBuffer = e.createVertexBuffer(this.opacityVertexArray, T6, !0)),
        (this.opacityVertexBuffer.itemSize = 1)),
      (n || r) && this.programConfigurations.upload(e));
  }
  destroy() {
    this.layoutVertexBuffer &&
      (this.layoutVertexBuffer.destroy(),
      this.indexBuffer.destroy(),
      this.programConfigurations.destroy(),
      this.segments.destroy(),
      this.dynamicLayoutVertexBuffer.destroy(),
      this.opacityVertexBuffer.destroy());
  }
};
U(`SymbolBuffers`, tb);
var nb = class {
  constructor(e, t, n) {
    ((this.layoutVertexArray = new e()),
      (this.layoutAttributes = t),
      (this.indexArray = new n()),
      (this.segments = new _m()),
      (this.collisionVertexArray = new dm()));
  }
  upload(e) {
    ((this.layoutVertexBuffer = e.createVertexBuffer(
      this.layoutVertexArray,
      this.layoutAttributes,
    )),
      (this.indexBuffer = e.createIndexBuffer(this.indexArray)),
      (this.collisionVertexBuffer = e.createVertexBuffer(
        this.collisionVertexArray,
        b6.members,
        !0,
      )));
  }
  destroy() {
    this.layoutVertexBuffer &&
      (this.layoutVertexBuffer.destroy(),
      this.indexBuffer.destroy(),
      this.segments.destroy(),
      this.collisionVertexBuffer.destroy());
  }
};
U(`CollisionBuffers`, nb);
var rb = class {
  constructor(e) {
    ((this.collisionBoxArray = e.collisionBoxArray),
      (this.zoom = e.zoom),
      (this.overscaling = e.overscaling),
      (this.layers = e.layers),
      (this.layerIds = this.layers.map((e) => e.id)),
      (this.index = e.index),
      (this.pixelRatio = e.pixelRatio),
      (this.sourceLayerIndex = e.sourceLayerIndex),
      (this.hasRTLText = !1),
      (this.hasCursiveText = !1),
      (this.maxHeightOffset = 0),
      (this.sortKeyRanges = []),
      (this.collisionCircleArray = []),
      (this.maxGlyphs = 65535));
    let t = this.layers[0]._unevaluatedLayout._values;
    ((this.textSizeData = C6(this.zoom, t[`text-size`])),
      (this.iconSizeData = C6(this.zoom, t[`icon-size`])));
    let n = this.layers[0].layout,
      r = n.get(`symbol-sort-key`),
      i = n.get(`symbol-z-order`);
    ((this.canOverlap =
      w6(n, `text-overlap`, `text-allow-overlap`) !== `never` ||
      w6(n, `icon-overlap`, `icon-allow-overlap`) !== `never` ||
      n.get(`text-ignore-placement`) ||
      n.get(`icon-ignore-placement`)),
      (this.sortFeaturesByKey = i !== `viewport-y` && !r.isConstant()));
    let a = i === `viewport-y` || (i === `auto` && !this.sortFeaturesByKey);
    ((this.sortFeaturesByY = a && this.canOverlap),
      n.get(`symbol-placement`) === `point` &&
        (this.writingModes = n.get(`text-writing-mode`).map((e) => S6[e])),
      (this.stateDependentLayerIds = this.layers
        .filter((e) => e.isStateDependent())
        .map((e) => e.id)),
      (this.sourceID = e.sourceID));
  }
  createArrays() {
    ((this.text = new tb(new mh(this.layers, this.zoom, (e) => e.startsWith(`text`)))),
      (this.icon = new tb(new mh(this.layers, this.zoom, (e) => e.startsWith(`icon`)))),
      (this.glyphOffsetArray = new _p()),
      (this.lineVertexArray = new vp()),
      (this.symbolInstances = new gp()),
      (this.textAnchorOffsets = new bp()));
  }
  update(e, t, n) {
    this.stateDependentLayers.length &&
      (this.text.programConfigurations.updatePaintArrays(e, t, this.layers, { imagePositions: n }),
      this.icon.programConfigurations.updatePaintArrays(e, t, this.layers, { imagePositions: n }));
  }
  isEmpty() {
    return this.symbolInstances.length === 0;
  }
  uploadPending() {
    return (
      !this.uploaded ||
      this.text.programConfigurations.needsUpload ||
      this.icon.programConfigurations.needsUpload
    );
  }
  upload(e) {
    (!this.uploaded &&
      this.hasDebugData() &&
      (this.textCollisionBox.upload(e), this.iconCollisionBox.upload(e)),
      this.text.upload(
        e,
        this.sortFeaturesByY,
        !this.uploaded,
        this.text.programConfigurations.needsUpload,
      ),
      this.icon.upload(
        e,
        this.sortFeaturesByY,
        !this.uploaded,
        this.icon.programConfigurations.needsUpload,
      ),
      (this.uploaded = !0));
  }
  destroyDebugData() {
    (this.textCollisionBox.destroy(), this.iconCollisionBox.destroy());
  }
  destroy() {
    (this.text.destroy(), this.icon.destroy(), this.hasDebugData() && this.destroyDebugData());
  }
  addToLineVertexArray(e, t) {
    let n = this.lineVertexArray.length;
    if (e.segment !== void 0) {
      let n = e.dist(t[e.segment + 1]),
        r = e.dist(t[e.segment]),
        i = {};
      for (let r = e.segment + 1; r < t.length; r++)
        ((i[r] = { x: t[r].x, y: t[r].y, tileUnitDistanceFromAnchor: n }),
          r < t.length - 1 && (n += t[r + 1].dist(t[r])));
      for (let n = e.segment || 0; n >= 0; n--)
        ((i[n] = { x: t[n].x, y: t[n].y, tileUnitDistanceFromAnchor: r }),
          n > 0 && (r += t[n - 1].dist(t[n])));
      for (let e = 0; e < t.length; e++) {
        let t = i[e];
        this.lineVertexArray.emplaceBack(t.x, t.y, t.tileUnitDistanceFromAnchor);
      }
    }
    return { lineStartIndex: n, lineLength: this.lineVertexArray.length - n };
  }
  addSymbols(e, t, n, r, i, a, o, s, c, l, u, d, f) {
    let p = e.indexArray,
      m = e.layoutVertexArray,
      h = e.segments.prepareSegment(4 * t.length, m, p, this.canOverlap ? a.sortKey : void 0),
      g = this.glyphOffsetArray.length,
      _ = h.vertexLength,
      v = this.allowVerticalPlacement && o === 2 ? Math.PI / 2 : 0,
      y = a.text && a.text.sections;
    for (let r = 0; r < t.length; r++) {
      let {
          tl: i,
          tr: o,
          bl: c,
          br: l,
          tex: u,
          pixelOffsetTL: g,
          pixelOffsetBR: _,
          minFontScaleX: b,
          minFontScaleY: x,
          glyphOffset: S,
          isSDF: C,
          sectionIndex: w,
        } = t[r],
        T = h.vertexLength,
        E = S[1];
      (E6(m, s.x, s.y, i.x, E + i.y, u.x, u.y, n, C, g.x, g.y, b, x, f),
        E6(m, s.x, s.y, o.x, E + o.y, u.x + u.w, u.y, n, C, _.x, g.y, b, x, f),
        E6(m, s.x, s.y, c.x, E + c.y, u.x, u.y + u.h, n, C, g.x, _.y, b, x, f),
        E6(m, s.x, s.y, l.x, E + l.y, u.x + u.w, u.y + u.h, n, C, _.x, _.y, b, x, f),
        eb(e.dynamicLayoutVertexArray, s, v),
        p.emplaceBack(T, T + 2, T + 1),
        p.emplaceBack(T + 1, T + 2, T + 3),
        (h.vertexLength += 4),
        (h.primitiveLength += 2),
        this.glyphOffsetArray.emplaceBack(S[0]),
        (r === t.length - 1 || w !== t[r + 1].sectionIndex) &&
          e.programConfigurations.populatePaintArrays(m.length, a, a.index, {
            imagePositions: {},
            canonical: d,
            formattedSection: y?.[w],
          }));
    }
    e.placedSymbolArray.emplaceBack(
      s.x,
      s.y,
      g,
      this.glyphOffsetArray.length - g,
      _,
      c,
      l,
      s.segment,
      n ? n[0] : 0,
      n ? n[1] : 0,
      r[0],
      r[1],
      o,
      0,
      !1,
      0,
      u,
      f,
    );
  }
  _addCollisionDebugVertex(e, t, n, r, i, a) {
    return (t.emplaceBack(0, 0), e.emplaceBack(n.x, n.y, r, i, Math.round(a.x), Math.round(a.y)));
  }
  addCollisionDebugVertices(e, t, n, r, i, a, o) {
    let s = i.segments.prepareSegment(4, i.layoutVertexArray, i.indexArray),
      l = s.vertexLength,
      u = i.layoutVertexArray,
      d = i.collisionVertexArray,
      f = o.anchorX,
      p = o.anchorY;
    (this._addCollisionDebugVertex(u, d, a, f, p, new c(e, t)),
      this._addCollisionDebugVertex(u, d, a, f, p, new c(n, t)),
      this._addCollisionDebugVertex(u, d, a, f, p, new c(n, r)),
      this._addCollisionDebugVertex(u, d, a, f, p, new c(e, r)),
      (s.vertexLength += 4));
    let m = i.indexArray;
    (m.emplaceBack(l, l + 1),
      m.emplaceBack(l + 1, l + 2),
      m.emplaceBack(l + 2, l + 3),
      m.emplaceBack(l + 3, l),
      (s.primitiveLength += 4));
  }
  addDebugCollisionBoxes(e, t, n, r) {
    for (let i = e; i < t; i++) {
      let e = this.collisionBoxArray.get(i),
        t = e.x1,
        a = e.y1,
        o = e.x2,
        s = e.y2;
      this.addCollisionDebugVertices(
        t,
        a,
        o,
        s,
        r ? this.textCollisionBox : this.iconCollisionBox,
        e.anchorPoint,
        n,
      );
    }
  }
  generateCollisionDebugBuffers() {
    (this.hasDebugData() && this.destroyDebugData(),
      (this.textCollisionBox = new nb(um, x6.members, pm)),
      (this.iconCollisionBox = new nb(um, x6.members, pm)));
    for (let e = 0; e < this.symbolInstances.length; e++) {
      let t = this.symbolInstances.get(e);
      (this.addDebugCollisionBoxes(t.textBoxStartIndex, t.textBoxEndIndex, t, !0),
        this.addDebugCollisionBoxes(t.verticalTextBoxStartIndex, t.verticalTextBoxEndIndex, t, !0),
        this.addDebugCollisionBoxes(t.iconBoxStartIndex, t.iconBoxEndIndex, t, !1),
        this.addDebugCollisionBoxes(t.verticalIconBoxStartIndex, t.verticalIconBoxEndIndex, t, !1));
    }
  }
  _deserializeCollisionBoxesForSymbol(e, t, n, r, i, a, o, s, c) {
    let l = {};
    for (let r = t; r < n; r++) {
      let t = e.get(r);
      ((l.textBox = {
        x1: t.x1,
        y1: t.y1,
        x2: t.x2,
        y2: t.y2,
        anchorPointX: t.anchorPointX,
        anchorPointY: t.anchorPointY,
      }),
        (l.textFeatureIndex = t.featureIndex));
      break;
    }
    for (let t = r; t < i; t++) {
      let n = e.get(t);
      ((l.verticalTextBox = {
        x1: n.x1,
        y1: n.y1,
        x2: n.x2,
        y2: n.y2,
        anchorPointX: n.anchorPointX,
        anchorPointY: n.anchorPointY,
      }),
        (l.verticalTextFeatureIndex = n.featureIndex));
      break;
    }
    for (let t = a; t < o; t++) {
      let n = e.get(t);
      ((l.iconBox = {
        x1: n.x1,
        y1: n.y1,
        x2: n.x2,
        y2: n.y2,
        anchorPointX: n.anchorPointX,
        anchorPointY: n.anchorPointY,
      }),
        (l.iconFeatureIndex = n.featureIndex));
      break;
    }
    for (let t = s; t < c; t++) {
      let n = e.get(t);
      ((l.verticalIconBox = {
        x1: n.x1,
        y1: n.y1,
        x2: n.x2,
        y2: n.y2,
        anchorPointX: n.anchorPointX,
        anchorPointY: n.anchorPointY,
      }),
        (l.verticalIconFeatureIndex = n.featureIndex));
      break;
    }
    return l;
  }
  deserializeCollisionBoxes(e) {
    this.collisionArrays = [];
    for (let t = 0; t < this.symbolInstances.length; t++) {
      let n = this.symbolInstances.get(t);
      this.collisionArrays.push(
        this._deserializeCollisionBoxesForSymbol(
          e,
          n.textBoxStartIndex,
          n.textBoxEndIndex,
          n.verticalTextBoxStartIndex,
          n.verticalTextBoxEndIndex,
          n.iconBoxStartIndex,
          n.iconBoxEndIndex,
          n.verticalIconBoxStartIndex,
          n.verticalIconBoxEndIndex,
        ),
      );
    }
  }
  hasTextData() {
    return this.text.segments.get().length > 0;
  }
  hasIconData() {
    return this.icon.segments.get().length > 0;
  }
  hasDebugData() {
    return this.textCollisionBox && this.iconCollisionBox;
  }
  hasTextCollisionBoxData() {
    return this.hasDebugData() && this.textCollisionBox.segments.get().length > 0;
  }
  hasIconCollisionBoxData() {
    return this.hasDebugData() && this.iconCollisionBox.segments.get().length > 0;
  }
  addIndicesForPlacedSymbol(e, t) {
    let n = e.placedSymbolArray.get(t),
      r = n.vertexStartIndex + n.numGlyphs * 4;
    for (let t = n.vertexStartIndex; t < r; t += 4)
      (e.indexArray.emplaceBack(t, t + 2, t + 1), e.indexArray.emplaceBack(t + 1, t + 2, t + 3));
  }
  getSortedSymbolIndexes(e) {
    if (this.sortedAngle === e && this.symbolInstanceIndexes !== void 0)
      return this.symbolInstanceIndexes;
    let t = Math.sin(e),
      n = Math.cos(e),
      r = [],
      i = [],
      a = [];
    for (let e = 0; e < this.symbolInstances.length; ++e) {
      a.push(e);
      let o = this.symbolInstances.get(e);
      (r.push(Math.round(t * o.anchorX + n * o.anchorY) | 0), i.push(o.featureIndex));
    }
    return (a.sort((e, t) => r[e] - r[t] || i[t] - i[e]), a);
  }
  addToSortKeyRanges(e, t) {
    let n = this.sortKeyRanges[this.sortKeyRanges.length - 1];
    n?.sortKey === t
      ? (n.symbolInstanceEnd = e + 1)
      : this.sortKeyRanges.push({ sortKey: t, symbolInstanceStart: e, symbolInstanceEnd: e + 1 });
  }
  sortFeatures(e) {
    if (
      this.sortFeaturesByY &&
      this.sortedAngle !== e &&
      !(this.text.segments.get().length > 1 || this.icon.segments.get().length > 1)
    ) {
      ((this.symbolInstanceIndexes = this.getSortedSymbolIndexes(e)),
        (this.sortedAngle = e),
        this.text.indexArray.clear(),
        this.icon.indexArray.clear(),
        (this.featureSortOrder = []));
      for (let e of this.symbolInstanceIndexes) {
        let t = this.symbolInstances.get(e);
        this.featureSortOrder.push(t.featureIndex);
        let n = [
          t.rightJustifiedTextSymbolIndex,
          t.centerJustifiedTextSymbolIndex,
          t.leftJustifiedTextSymbolIndex,
        ];
        for (let e = 0; e < n.length; e++) {
          let t = n[e];
          t >= 0 && n.indexOf(t) === e && this.addIndicesForPlacedSymbol(this.text, t);
        }
        (t.verticalPlacedTextSymbolIndex >= 0 &&
          this.addIndicesForPlacedSymbol(this.text, t.verticalPlacedTextSymbolIndex),
          t.placedIconSymbolIndex >= 0 &&
            this.addIndicesForPlacedSymbol(this.icon, t.placedIconSymbolIndex),
          t.verticalPlacedIconSymbolIndex >= 0 &&
            this.addIndicesForPlacedSymbol(this.icon, t.verticalPlacedIconSymbolIndex));
      }
      (this.text.indexBuffer && this.text.indexBuffer.updateData(this.text.indexArray),
        this.icon.indexBuffer && this.icon.indexBuffer.updateData(this.icon.indexArray));
    }
  }
};
(U(`CircleBucket`, T3, { omit: [`layers`] }),
  U(`FillBucket`, t6, { omit: [`layers`] }),
  U(`FillExtrusionBucket`, _h, { omit: [`layers`] }),
  U(`HeatmapBuffers`, o6),
  U(`PolygonRadii`, i6),
  U(`HeatmapBucket`, s6, { omit: [`layers`] }),
  U(`LineBucket`, _6, { omit: [`layers`] }),
  U(`SymbolBucket`, rb, { omit: [`layers`, `collisionBoxArray`, `features`, `compareText`] }),
  yu.fromPoints([new c(0, 0), new c(m, m)]));
function ib(e, t) {
  return (e.x === t.x && (e.x < 0 || e.x > 8192)) || (e.y === t.y && (e.y < 0 || e.y > 8192));
}
function ab(e) {
  return (
    e.every((e) => e.x < 0) ||
    e.every((e) => e.x > 8192) ||
    e.every((e) => e.y < 0) ||
    e.every((e) => e.y > 8192)
  );
}
function ob(e) {
  return e.x < 0 || e.x >= 8192 || e.y < 0 || e.y >= 8192;
}
const sb = { 1: [0, 7], 3: [0, 2, 5, 7], 5: [0, 1, 3, 4, 6, 7], 7: [0, 1, 2, 3, 4, 5, 6, 7] };
function cb(e, t, n, r, i) {
  e.emplaceBack(-32768 + t * 8 + r, -32768 + n * 8 + i);
}
function lb(e, t, n, r) {
  let i = sb[n];
  if (!i) throw Error(`Invalid circle bucket granularity: ${n}; valid values are 1, 3, 5, 7.`);
  let a = i.length;
  for (let n of t)
    for (let t of n) {
      if (ob(t)) continue;
      let n = e.segments.prepareSegment(a * a, e.layoutVertexArray, e.indexArray, r),
        o = n.vertexLength;
      for (let n = 0; n < a; n++)
        for (let r = 0; r < a; r++) cb(e.layoutVertexArray, t.x, t.y, i[r], i[n]);
      for (let t = 0; t < a - 1; t++)
        for (let n = 0; n < a - 1; n++) {
          let r = o + t * a + n,
            i = o + (t + 1) * a + n;
          (e.indexArray.emplaceBack(r, i + 1, r + 1), e.indexArray.emplaceBack(r, i, i + 1));
        }
      ((n.vertexLength += a * a), (n.primitiveLength += (a - 1) * (a - 1) * 2));
    }
}
var ub = class {
  constructor(e) {
    ((this.hasDependencies = !1), (this.bucket = e));
  }
  populate(e, t, n) {
    let r = this.bucket.layers[0],
      i = [],
      a = r.layout.get(`circle-sort-key`),
      o = !a.isConstant(),
      s = r.paint.get(`circle-pitch-alignment`) === `map` ? t.subdivisionGranularity.circle : 1,
      c = new W(this.bucket.zoom),
      l = this.bucket.layers[0]._featureFilter.needGeometry;
    for (let { feature: r, id: u, index: d, sourceLayerIndex: f } of e) {
      let e = T_(r, l);
      if (!this.bucket.layers[0]._featureFilter.filter(c, e, n)) continue;
      let p = o ? a.evaluate(e, {}, n) : void 0,
        m = {
          id: u,
          properties: r.properties,
          type: r.type,
          sourceLayerIndex: f,
          index: d,
          geometry: l ? e.geometry : w_(r),
          patterns: {},
          sortKey: p,
        };
      o ? i.push(m) : this.addBucketFeature(m, r, t, n, s);
    }
    if (o) {
      i.sort((e, t) => e.sortKey - t.sortKey);
      for (let r of i) this.addBucketFeature(r, e[r.index].feature, t, n, s);
    }
  }
  addBucketFeature(e, t, n, r, i) {
    let { geometry: a, index: o, sourceLayerIndex: s } = e;
    (this.addFeature(e, a, o, r, i), n.featureIndex.insert(t, a, o, s, this.bucket.index));
  }
  build() {
    return this.bucket;
  }
  addFeature(e, t, n, r, i = 1) {
    (lb(this.bucket, t, i, e.sortKey),
      this.bucket.programConfigurations.populatePaintArrays(
        this.bucket.layoutVertexArray.length,
        e,
        n,
        { imagePositions: {}, canonical: r },
      ));
  }
};
function db(e, t, n) {
  let r = n.patternDependencies,
    i = !1;
  for (let n of t) {
    let t = n.paint.get(`${e}-pattern`);
    t.isConstant() || (i = !0);
    let a = t.constantOr(null);
    a && ((i = !0), (r[a.to] = !0), (r[a.from] = !0));
  }
  return i;
}
function fb(e, t, n, r, i) {
  let { zoom: a } = r,
    o = i.patternDependencies;
  for (let r of t) {
    let t = r.paint.get(`${e}-pattern`).value;
    if (t.kind !== `constant`) {
      let e = t.evaluate({ zoom: a - 1 }, n, {}, i.availableImages),
        s = t.evaluate({ zoom: a }, n, {}, i.availableImages),
        c = t.evaluate({ zoom: a + 1 }, n, {}, i.availableImages);
      ((e = e?.name ? e.name : e),
        (s = s?.name ? s.name : s),
        (c = c?.name ? c.name : c),
        (o[e] = !0),
        (o[s] = !0),
        (o[c] = !0),
        (n.patterns[r.id] = { min: e, mid: s, max: c }));
    }
  }
  return n;
}
const pb = /* @__PURE__ */ new Set(),
  mb = [];
let hb = !1,
  gb = 0,
  _b = 0;
function vb(e, t, n = 2) {
  let r = t && t.length,
    i = r ? t[0] * n : e.length;
  (pb.size && pb.clear(), (gb = _b = 0));
  let a = yb(e, 0, i, n, !0),
    o = [];
  if (!a || a.next === a.prev) return o;
  let s = 0,
    c = 0,
    l = 0;
  if (
    (r &&
      (a = (function (e, t, n, r) {
        let i = [];
        for (let n = 0, a = t.length; n < a; n++) {
          let o = yb(e, t[n] * r, n < a - 1 ? t[n + 1] * r : e.length, r, !1);
          (o === o.next && pb.add(o), i.push(_8(o)));
        }
        (i.sort(e8),
          (function (e, t) {
            let n = Math.ceil((e + 2 * t) / 16) + t + 2;
            (n8.length < n * 4 && (n8 = new Float64Array(n * 4)), (r8 = 0));
          })(e.length / r, t.length),
          o8(n, n),
          (Eb = !0));
        for (let e = 0; e < i.length; e++) n = t8(i[e], n);
        return ((Eb = !1), bb(n));
      })(e, t, a, n)),
    e.length > 80 * n)
  ) {
    ((s = e[0]), (c = e[1]));
    let t = s,
      r = c;
    for (let a = n; a < i; a += n) {
      let n = e[a],
        i = e[a + 1];
      (n < s && (s = n), i < c && (c = i), n > t && (t = n), i > r && (r = i));
    }
    ((l = Math.max(t - s, r - c)), (l = l === 0 ? 0 : 32767 / l));
  }
  for (xb(a, o, s, c, l); mb.length;) xb(mb.pop(), o, s, c, l);
  return o;
}
function yb(e, t, n, r, i) {
  let a = null,
    o = (function (e, t, n, r) {
      let i = e[t + 1],
        a = 0;
      for (let o = t, s = n - r; o < n; o += r)
        ((a += (e[s] - e[o]) * (e[o + 1] - i + (e[s + 1] - i))), (s = o));
      return a;
    })(e, t, n, r);
  if (((gb += i ? Math.abs(o) : -Math.abs(o)), i === o > 0))
    for (let i = t; i < n; i += r) a = E8((i / r) | 0, e[i], e[i + 1], a);
  else for (let i = n - r; i >= t; i -= r) a = E8((i / r) | 0, e[i], e[i + 1], a);
  return (a && x8(a, a.next) && (ex(a), (a = a.next)), a);
}
function bb(e, t = e) {
  let n = t === e,
    r = e,
    i;
  do
    ((i = !1),
      r !== r.next &&
      (pb.size === 0 || !pb.has(r)) &&
      (x8(r, r.next) || b8(r.prev, r, r.next) === 0)
        ? ((n || r === t) && (t = r.prev), (hb = !0), ex(r), (r = r.prev), (i = !0))
        : (n || r !== t) && ((r = r.next), (i = !n)));
  while (i || r !== t);
  return t;
}
function xb(e, t, n, r, i) {
  i &&
    (function (e, t, n, r) {
      let i = e,
        a = 0;
      do ((i.z = g8(i.x, i.y, t, n, r)), (u8[a++] = i), (i = i.next));
      while (i !== e);
      {
        let e = a;
        if (e <= 32)
          for (let t = 1; t < e; t++) {
            let e = u8[t],
              n = e.z,
              r = t - 1;
            for (; r >= 0 && u8[r].z > n;) ((u8[r + 1] = u8[r]), r--);
            u8[r + 1] = e;
          }
        else {
          f8.length < e && ((f8 = new Uint32Array(e)), (p8 = new Uint32Array(e)), (d8 = Array(e)));
          for (let t = 0; t < e; t++) f8[t] = u8[t].z;
          (h8(e, u8, f8, d8, p8, 0),
            h8(e, d8, p8, u8, f8, 8),
            h8(e, u8, f8, d8, p8, 16),
            h8(e, d8, p8, u8, f8, 24));
        }
      }
      let o = null;
      for (let e = 0; e < a; e++) {
        let t = u8[e];
        ((t.prevZ = o), o && (o.nextZ = t), (o = t));
      }
      ((o.nextZ = null), u8.fill(null, 0, a), d8.fill(null, 0, a));
    })(e, n, r, i);
  let a = e,
    o = !1,
    s = i
      ? (function (e) {
          let t = e;
          do {
            if (b8(t.prev, t, t.next) >= 0) return !1;
            t = t.next;
          } while (t !== e);
          return !0;
        })(e)
      : !1,
    c = 0;
  for (; e.prev !== e.next;) {
    let l = e.prev,
      u = e.next,
      d = b8(l, e, u);
    if (d < 0 && (s || (i ? Cb(e, n, r, i) : Sb(e))))
      (t.push(l.i, e.i, u.i), (c -= d), ex(e), (a = e = u));
    else if (((s = !1), (e = u) === a)) {
      if (((hb = !1), (e = bb(e)), hb)) {
        a = e;
        continue;
      }
      if (!o) {
        ((a = e = wb(e, t)), (o = !0));
        continue;
      }
      Tb(e);
      break;
    }
  }
  _b += c;
}
function Sb(e) {
  let t = e.prev,
    n = e.next,
    r = t.x,
    i = e.x,
    a = n.x,
    o = t.y,
    s = e.y,
    c = n.y,
    l = Math.min(r, i, a),
    u = Math.min(o, s, c),
    d = Math.max(r, i, a),
    f = Math.max(o, s, c),
    p = n.next;
  for (; p !== t;) {
    if (
      p.x >= l &&
      p.x <= d &&
      p.y >= u &&
      p.y <= f &&
      (r !== p.x || o !== p.y) &&
      v8(r, o, i, s, a, c, p.x, p.y) &&
      b8(p.prev, p, p.next) >= 0
    )
      return !1;
    p = p.next;
  }
  return !0;
}
function Cb(e, t, n, r) {
  let i = e.prev,
    a = e.next,
    o = i.x,
    s = e.x,
    c = a.x,
    l = i.y,
    u = e.y,
    d = a.y,
    f = Math.min(o, s, c),
    p = Math.min(l, u, d),
    m = Math.max(o, s, c),
    h = Math.max(l, u, d),
    g = g8(f, p, t, n, r),
    _ = g8(m, h, t, n, r),
    v = e.prevZ;
  for (; v && v.z >= g;) {
    if (
      v.x >= f &&
      v.x <= m &&
      v.y >= p &&
      v.y <= h &&
      v !== a &&
      (o !== v.x || l !== v.y) &&
      v8(o, l, s, u, c, d, v.x, v.y) &&
      b8(v.prev, v, v.next) >= 0
    )
      return !1;
    v = v.prevZ;
  }
  let y = e.nextZ;
  for (; y && y.z <= _;) {
    if (
      y.x >= f &&
      y.x <= m &&
      y.y >= p &&
      y.y <= h &&
      y !== a &&
      (o !== y.x || l !== y.y) &&
      v8(o, l, s, u, c, d, y.x, y.y) &&
      b8(y.prev, y, y.next) >= 0
    )
      return !1;
    y = y.nextZ;
  }
  return !0;
}
function wb(e, t) {
  let n = e,
    r = !1;
  do {
    let i = n.prev,
      a = n.next.next;
    (S8(i, n, n.next, a, !1) &&
      w8(i, a) &&
      w8(a, i) &&
      (t.push(i.i, n.i, a.i),
      (_b += Math.abs(b8(i, n, a))),
      ex(n),
      ex(n.next),
      (n = e = a),
      (r = !0)),
      (n = n.next));
  } while (n !== e);
  return r ? bb(n) : n;
}
function Tb(e) {
  let t = e;
  do {
    let e = t.next.next;
    for (; e !== t.prev;) {
      if (t.i !== e.i && y8(t, e)) {
        let n = T8(t, e);
        ((t = bb(t, t.next)), (n = bb(n, n.next)), mb.push(n, t));
        return;
      }
      e = e.next;
    }
    t = t.next;
  } while (t !== e);
}
let Eb = !1;
function e8(e, t) {
  return (
    e.x - t.x ||
    e.y - t.y ||
    (e.next.y - e.y) / (e.next.x - e.x) - (t.next.y - t.y) / (t.next.x - t.x)
  );
}
function t8(e, t) {
  let n = (function (e, t) {
    let n = t,
      r = e.x,
      i = e.y,
      a = -1 / 0,
      o;
    if (x8(e, n)) return n;
    for (let t = 0, s = 0; t < r8; t++, s += 4) {
      if (i < n8[s + 1] || i > n8[s + 3] || n8[s] > r || n8[s + 2] <= a) continue;
      let c = s8(t);
      n = c8(t);
      do {
        if (x8(e, n.next)) return n.next;
        if (i <= n.y && i >= n.next.y && n.next.y !== n.y) {
          let e = n.x + ((i - n.y) * (n.next.x - n.x)) / (n.next.y - n.y);
          if (e <= r && e > a && ((a = e), (o = n.x < n.next.x ? n : n.next), e === r)) return o;
        }
        n = n.next;
      } while (n !== c);
    }
    if (!o) return null;
    let s = o.x,
      c = o.y,
      l = Math.min(i, c),
      u = Math.max(i, c),
      d = 1 / 0;
    for (let t = 0, f = 0; t < r8; t++, f += 4) {
      if (n8[f + 2] < s || n8[f] > r || n8[f + 3] < l || n8[f + 1] > u) continue;
      let p = s8(t);
      n = c8(t);
      do {
        if (
          r >= n.x &&
          n.x >= s &&
          r !== n.x &&
          v8(i < c ? r : a, i, s, c, i < c ? a : r, i, n.x, n.y)
        ) {
          let t = Math.abs(i - n.y) / (r - n.x);
          (w8(n, e) || (n.y === i && n.next.y === i && n.next.x > r)) &&
            (t < d || (t === d && (n.x > o.x || (n.x === o.x && l8(o, n))))) &&
            ((o = n), (d = t));
        }
        n = n.next;
      } while (n !== p);
    }
    return o;
  })(e, t);
  if (!n) return t;
  let r = T8(n, e);
  (o8(n, r.next.next), bb(r.prev, r));
  let i = n.prev;
  return b8(i, n, e) === 0 && (i.x - n.x) * (e.x - n.x) + (i.y - n.y) * (e.y - n.y) < 0
    ? n
    : bb(n, n.next);
}
let n8 = /* @__PURE__ */ new Float64Array(),
  r8 = 0;
const i8 = [],
  a8 = [];
function o8(e, t) {
  let n = e;
  do {
    let e = r8++;
    i8[e] = n;
    let r = n.x,
      i = n.y,
      a = n.x,
      o = n.y,
      s = 0;
    do {
      let t = n.next;
      ((n.z = e),
        t.x < r && (r = t.x),
        t.x > a && (a = t.x),
        t.y < i && (i = t.y),
        t.y > o && (o = t.y),
        (n = t));
    } while (++s < 16 && n !== t);
    a8[e] = n;
    let c = e * 4;
    ((n8[c] = r), (n8[c + 1] = i), (n8[c + 2] = a), (n8[c + 3] = o));
  } while (n !== t);
}
function s8(e) {
  let t = a8[e];
  for (; t.prev.next !== t;) t = t.next;
  return ((a8[e] = t), t);
}
function c8(e) {
  let t = i8[e];
  for (; t.prev.next !== t;) t = t.next;
  return ((i8[e] = t), t);
}
function l8(e, t) {
  return b8(e.prev, e, t.prev) < 0 && b8(t.next, e, e.next) < 0;
}
const u8 = [];
let d8 = [],
  f8 = /* @__PURE__ */ new Uint32Array(),
  p8 = /* @__PURE__ */ new Uint32Array();
const m8 = /* @__PURE__ */ new Uint32Array(256);
function h8(e, t, n, r, i, a) {
  m8.fill(0);
  for (let t = 0; t < e; t++) m8[(n[t] >>> a) & 255]++;
  let o = 0;
  for (let e = 0; e < 256; e++) {
    let t = m8[e];
    ((m8[e] = o), (o += t));
  }
  for (let o = 0; o < e; o++) {
    let e = n[o],
      s = m8[(e >>> a) & 255]++;
    ((r[s] = t[o]), (i[s] = e));
  }
}
function g8(e, t, n, r, i) {
  return (
    (e = ((e - n) * i) | 0),
    (t = ((t - r) * i) | 0),
    (e = (e | (e << 8)) & 0xff00ff),
    (e = (e | (e << 4)) & 0xf0f0f0f),
    (e = (e | (e << 2)) & 858993459),
    (e = (e | (e << 1)) & 0x55555555),
    (t = (t | (t << 8)) & 0xff00ff),
    (t = (t | (t << 4)) & 0xf0f0f0f),
    (t = (t | (t << 2)) & 858993459),
    (t = (t | (t << 1)) & 0x55555555),
    e | (t << 1)
  );
}
function _8(e) {
  let t = e,
    n = e;
  do ((t.x < n.x || (t.x === n.x && t.y < n.y)) && (n = t), (t = t.next));
  while (t !== e);
  return n;
}
function v8(e, t, n, r, i, a, o, s) {
  return (
    (i - o) * (t - s) >= (e - o) * (a - s) &&
    (e - o) * (r - s) >= (n - o) * (t - s) &&
    (n - o) * (a - s) >= (i - o) * (r - s)
  );
}
function y8(e, t) {
  let n = x8(e, t) && b8(e.prev, e, e.next) > 0 && b8(t.prev, t, t.next) > 0;
  return (
    e.next.i !== t.i &&
    (n || (w8(e, t) && w8(t, e) && (b8(e.prev, e, t.prev) !== 0 || b8(e, t.prev, t) !== 0))) &&
    !(function (e, t) {
      let n = Math.min(e.x, t.x),
        r = Math.max(e.x, t.x),
        i = Math.min(e.y, t.y),
        a = Math.max(e.y, t.y),
        o = e;
      do {
        let s = o.next;
        if (
          (o.x > r && s.x > r) ||
          (o.x < n && s.x < n) ||
          (o.y > a && s.y > a) ||
          (o.y < i && s.y < i)
        )
          o = s;
        else {
          if (o.i !== e.i && s.i !== e.i && o.i !== t.i && s.i !== t.i && S8(o, s, e, t)) return !0;
          o = s;
        }
      } while (o !== e);
      return !1;
    })(e, t) &&
    (n ||
      (function (e, t) {
        let n = e,
          r = !1,
          i = (e.x + t.x) / 2,
          a = (e.y + t.y) / 2;
        do {
          let e = n.next;
          (n.y > a != e.y > a && i < ((e.x - n.x) * (a - n.y)) / (e.y - n.y) + n.x && (r = !r),
            (n = e));
        } while (n !== e);
        return r;
      })(e, t))
  );
}
function b8(e, t, n) {
  return (t.y - e.y) * (n.x - t.x) - (t.x - e.x) * (n.y - t.y);
}
function x8(e, t) {
  return e.x === t.x && e.y === t.y;
}
function S8(e, t, n, r, i = !0) {
  let a = b8(e, t, n),
    o = b8(e, t, r),
    s = b8(n, r, e),
    c = b8(n, r, t);
  return ((a > 0 && o < 0) || (a < 0 && o > 0)) && ((s > 0 && c < 0) || (s < 0 && c > 0))
    ? !0
    : i
      ? !!(
          (a === 0 && C8(e, n, t)) ||
          (o === 0 && C8(e, r, t)) ||
          (s === 0 && C8(n, e, r)) ||
          (c === 0 && C8(n, t, r))
        )
      : !1;
}
function C8(e, t, n) {
  return (
    t.x <= Math.max(e.x, n.x) &&
    t.x >= Math.min(e.x, n.x) &&
    t.y <= Math.max(e.y, n.y) &&
    t.y >= Math.min(e.y, n.y)
  );
}
function w8(e, t) {
  return b8(e.prev, e, e.next) < 0
    ? b8(e, t, e.next) >= 0 && b8(e, e.prev, t) >= 0
    : b8(e, t, e.prev) < 0 || b8(e, e.next, t) < 0;
}
function T8(e, t) {
  let n = tx(e.i, e.x, e.y),
    r = tx(t.i, t.x, t.y),
    i = e.next,
    a = t.prev;
  return (
    (e.next = t),
    (t.prev = e),
    (n.next = i),
    (i.prev = n),
    (r.next = n),
    (n.prev = r),
    (a.next = r),
    (r.prev = a),
    r
  );
}
function E8(e, t, n, r) {
  let i = tx(e, t, n);
  return (
    r
      ? ((i.next = r.next), (i.prev = r), (r.next.prev = i), (r.next = i))
      : ((i.prev = i), (i.next = i)),
    i
  );
}
function ex(e) {
  ((e.next.prev = e.prev),
    (e.prev.next = e.next),
    e.prevZ && (e.prevZ.nextZ = e.nextZ),
    e.nextZ && (e.nextZ.prevZ = e.prevZ),
    Eb &&
      (function (e, t) {
        let n = e.z * 4;
        (t.x < n8[n] && (n8[n] = t.x),
          t.y < n8[n + 1] && (n8[n + 1] = t.y),
          t.x > n8[n + 2] && (n8[n + 2] = t.x),
          t.y > n8[n + 3] && (n8[n + 3] = t.y));
      })(e.prev, e.next));
}
function tx(e, t, n) {
  return { i: e, x: t, y: n, prev: null, next: null, z: 0, prevZ: null, nextZ: null };
}
var nx = class {
    constructor(e, t) {
      if (t > e) throw Error(`Min granularity must not be greater than base granularity.`);
      ((this._baseZoomGranularity = e), (this._minGranularity = t));
    }
    getGranularityForZoomLevel(e) {
      let t = 1 << e;
      return Math.max(Math.floor(this._baseZoomGranularity / t), this._minGranularity, 1);
    }
    getMaxDepthBelowGlobe(e) {
      let t = (2 * Math.PI) / ((1 << e) * this.getGranularityForZoomLevel(e));
      return bu * (1 - Math.cos(t * Math.SQRT1_2));
    }
  },
  rx = class e {
    constructor(e) {
      ((this.fill = e.fill),
        (this.line = e.line),
        (this.tile = e.tile),
        (this.stencil = e.stencil),
        (this.circle = e.circle));
    }
    static {
      this.noSubdivision = new e({
        fill: new nx(0, 0),
        line: new nx(0, 0),
        tile: new nx(0, 0),
        stencil: new nx(0, 0),
        circle: 1,
      });
    }
  };
(U(`SubdivisionGranularityExpression`, nx), U(`SubdivisionGranularitySetting`, rx));
const ix = -32768;
var ax = class {
  constructor(e, t) {
    ((this._vertexBuffer = []),
      (this._vertexDictionary = /* @__PURE__ */ new Map()),
      (this._used = !1),
      (this._granularity = e),
      (this._granularityCellSize = m / e),
      (this._canonical = t));
  }
  _getKey(e, t) {
    return ((e += 32768), (t += 32768), (e << 16) | t);
  }
  _vertexToIndex(e, t) {
    if (e < -32768 || t < -32768 || e > 32767 || t > 32767)
      throw Error(`Vertex coordinates are out of signed 16 bit integer range.`);
    let n = Math.round(e) | 0,
      r = Math.round(t) | 0,
      i = this._getKey(n, r),
      a = this._vertexDictionary.get(i);
    if (a !== void 0) return a;
    let o = this._vertexBuffer.length / 2;
    return (this._vertexDictionary.set(i, o), this._vertexBuffer.push(n, r), o);
  }
  _subdivideTrianglesScanline(e, t) {
    if (this._granularity < 2)
      return (function (e, t) {
        let n = [];
        for (let r = 0; r < t.length; r += 3) {
          let i = t[r],
            a = t[r + 1],
            o = t[r + 2],
            s = e[i * 2],
            c = e[i * 2 + 1],
            l = e[a * 2],
            u = e[a * 2 + 1],
            d = e[o * 2],
            f = e[o * 2 + 1],
            p = l - s,
            m = u - c,
            h = d - s;
          p * (f - c) - m * h > 0
            ? (n.push(i), n.push(o), n.push(a))
            : (n.push(i), n.push(a), n.push(o));
        }
        return n;
      })(
        this._vertexBuffer,
        (function (e, t) {
          let n = Array(e.length);
          for (let r = 0; r < e.length; r++) n[r] = t[e[r]];
          return n;
        })(e, t),
      );
    let n = [],
      r = e.length;
    for (let i = 0; i < r; i += 3) {
      let r = [t[e[i + 0]], t[e[i + 1]], t[e[i + 2]]],
        a = [
          this._vertexBuffer[r[0] * 2 + 0],
          this._vertexBuffer[r[0] * 2 + 1],
          this._vertexBuffer[r[1] * 2 + 0],
          this._vertexBuffer[r[1] * 2 + 1],
          this._vertexBuffer[r[2] * 2 + 0],
          this._vertexBuffer[r[2] * 2 + 1],
        ],
        o = 1 / 0,
        s = 1 / 0,
        c = -1 / 0,
        l = -1 / 0;
      for (let e = 0; e < 3; e++) {
        let t = a[e * 2],
          n = a[e * 2 + 1];
        ((o = Math.min(o, t)), (c = Math.max(c, t)), (s = Math.min(s, n)), (l = Math.max(l, n)));
      }
      if (o === c || s === l) continue;
      let u = Math.floor(o / this._granularityCellSize),
        d = Math.ceil(c / this._granularityCellSize),
        f = Math.floor(s / this._granularityCellSize),
        p = Math.ceil(l / this._granularityCellSize);
      if (u === d && f === p) n.push(...r);
      else
        for (let e = f; e < p; e++) {
          let t = this._scanlineGenerateVertexRingForCellRow(e, a, r);
          cx(this._vertexBuffer, t, n);
        }
    }
    return n;
  }
  _scanlineGenerateVertexRingForCellRow(e, t, n) {
    let r = e * this._granularityCellSize,
      i = r + this._granularityCellSize,
      a = [];
    for (let e = 0; e < 3; e++) {
      let o = t[e * 2],
        s = t[e * 2 + 1],
        c = t[((e + 1) * 2) % 6],
        l = t[((e + 1) * 2 + 1) % 6],
        u = t[((e + 2) * 2) % 6],
        d = t[((e + 2) * 2 + 1) % 6],
        f = c - o,
        p = l - s,
        m = f === 0,
        h = p === 0,
        g = (r - s) / p,
        _ = (i - s) / p,
        v = Math.min(g, _),
        y = Math.max(g, _);
      if ((!h && (v >= 1 || y <= 0)) || (h && (s < r || s > i))) {
        l >= r && l <= i && a.push(n[(e + 1) % 3]);
        continue;
      }
      if (!h && v > 0) {
        let e = o + f * v,
          t = s + p * v;
        a.push(this._vertexToIndex(e, t));
      }
      let b = o + f * Math.max(v, 0),
        x = o + f * Math.min(y, 1);
      if ((m || this._generateIntraEdgeVertices(a, o, s, c, l, b, x), !h && y < 1)) {
        let e = o + f * y,
          t = s + p * y;
        a.push(this._vertexToIndex(e, t));
      }
      ((h || (l >= r && l <= i)) && a.push(n[(e + 1) % 3]),
        !h && (l <= r || l >= i) && this._generateInterEdgeVertices(a, o, s, c, l, u, d, x, r, i));
    }
    return a;
  }
  _generateIntraEdgeVertices(e, t, n, r, i, a, o) {
    let s = r - t,
      c = i - n,
      l = c === 0,
      u = l ? Math.min(t, r) : Math.min(a, o),
      d = l ? Math.max(t, r) : Math.max(a, o),
      f = Math.floor(u / this._granularityCellSize) + 1,
      p = Math.ceil(d / this._granularityCellSize) - 1;
    if (l ? t < r : a < o)
      for (let r = f; r <= p; r++) {
        let i = r * this._granularityCellSize,
          a = n + (c * (i - t)) / s;
        e.push(this._vertexToIndex(i, a));
      }
    else
      for (let r = p; r >= f; r--) {
        let i = r * this._granularityCellSize,
          a = n + (c * (i - t)) / s;
        e.push(this._vertexToIndex(i, a));
      }
  }
  _generateInterEdgeVertices(e, t, n, r, i, a, o, s, c, l) {
    let u = i - n,
      d = a - r,
      f = o - i,
      p = (c - i) / f,
      m = (l - i) / f,
      h = Math.min(p, m),
      g = Math.max(p, m),
      _ = r + d * h,
      v = Math.floor(Math.min(_, s) / this._granularityCellSize) + 1,
      y = Math.ceil(Math.max(_, s) / this._granularityCellSize) - 1,
      b = s < _,
      x = f === 0;
    if (x && (o === c || o === l)) return;
    if (x || h >= 1 || g <= 0) {
      let e = t - a,
        r = n - o,
        i = (c - o) / r,
        u = (l - o) / r,
        d = a + e * Math.min(i, u);
      ((v = Math.floor(Math.min(d, s) / this._granularityCellSize) + 1),
        (y = Math.ceil(Math.max(d, s) / this._granularityCellSize) - 1),
        (b = s < d));
    }
    let S = u > 0 ? l : c;
    if (b)
      for (let t = v; t <= y; t++) {
        let n = t * this._granularityCellSize;
        e.push(this._vertexToIndex(n, S));
      }
    else
      for (let t = y; t >= v; t--) {
        let n = t * this._granularityCellSize;
        e.push(this._vertexToIndex(n, S));
      }
  }
  _generateOutline(e, t) {
    let n = [],
      r = 0;
    for (let i of e) {
      let e =
        this._granularity < 2
          ? this._ringPathIndices(i, r, t)
          : this._pointArrayToIndices(sx(i, this._granularity, !0));
      r += i.length;
      let a = [];
      for (let t = 1; t < e.length; t++) (a.push(e[t - 1]), a.push(e[t]));
      n.push(a);
    }
    return n;
  }
  _ringPathIndices(e, t, n) {
    let r = n.slice(t, t + e.length);
    return (r.length >= 2 && w(e) && r.push(r[0]), r);
  }
  _handlePoles(e) {
    let t = !1,
      n = !1;
    (this._canonical &&
      (this._canonical.y === 0 && (t = !0),
      this._canonical.y === (1 << this._canonical.z) - 1 && (n = !0)),
      (t || n) && this._fillPoles(e, t, n));
  }
  _ensureNoPoleVertices() {
    let e = this._vertexBuffer;
    for (let t = 0; t < e.length; t += 2) {
      let n = e[t + 1];
      (n === -32768 && (e[t + 1] = -32767), n === 32767 && (e[t + 1] = 32766));
    }
  }
  _generatePoleQuad(e, t, n, r, i, a) {
    (r > i == (a === -32768)
      ? (e.push(n),
        e.push(t),
        e.push(this._vertexToIndex(r, a)),
        e.push(this._vertexToIndex(i, a)),
        e.push(n))
      : (e.push(t),
        e.push(n),
        e.push(this._vertexToIndex(r, a)),
        e.push(n),
        e.push(this._vertexToIndex(i, a))),
      e.push(this._vertexToIndex(r, a)));
  }
  _fillPoles(e, t, n) {
    let r = this._vertexBuffer,
      i = m,
      a = e.length;
    for (let o = 2; o < a; o += 3) {
      let a = e[o - 2],
        s = e[o - 1],
        c = e[o],
        l = r[a * 2],
        u = r[a * 2 + 1],
        d = r[s * 2],
        f = r[s * 2 + 1],
        p = r[c * 2],
        m = r[c * 2 + 1];
      (t &&
        (u === 0 && f === 0 && this._generatePoleQuad(e, a, s, l, d, ix),
        f === 0 && m === 0 && this._generatePoleQuad(e, s, c, d, p, ix),
        m === 0 && u === 0 && this._generatePoleQuad(e, c, a, p, l, ix)),
        n &&
          (u === i && f === i && this._generatePoleQuad(e, a, s, l, d, 32767),
          f === i && m === i && this._generatePoleQuad(e, s, c, d, p, 32767),
          m === i && u === i && this._generatePoleQuad(e, c, a, p, l, 32767)));
    }
  }
  _initializeVertices(e) {
    let t = [];
    for (let n = 0; n < e.length; n += 2) t.push(this._vertexToIndex(e[n], e[n + 1]));
    return t;
  }
  subdividePolygonInternal(e, t) {
    if (this._used) throw Error(`Subdivision: multiple use not allowed.`);
    this._used = !0;
    let { flattened: n, holeIndices: r } = (function (e) {
        let t = [],
          n = [];
        for (let r of e)
          if (r.length !== 0) {
            r !== e[0] && t.push(n.length / 2);
            for (let e of r) (n.push(e.x), n.push(e.y));
          }
        return { flattened: n, holeIndices: t };
      })(e),
      i = this._initializeVertices(n),
      a;
    try {
      let e = vb(n, r);
      a = this._subdivideTrianglesScanline(e, i);
    } catch (e) {
      console.error(e);
    }
    let o = [];
    return (
      t && (o = this._generateOutline(e, i)),
      this._ensureNoPoleVertices(),
      this._handlePoles(a),
      this._granularity >= 2 &&
        this._canonical?.z === 0 &&
        ((a = this._removeTrianglesOutsideTileX(a)),
        (o = o.map((e) => this._removeLinesOutsideTileX(e)))),
      { verticesFlattened: this._vertexBuffer, indicesTriangles: a, indicesLineList: o }
    );
  }
  _vertexOutsideTileX(e) {
    let t = this._vertexBuffer[e * 2];
    return t < 0 || t > 8192;
  }
  _removeTrianglesOutsideTileX(e) {
    let t = [];
    for (let n = 0; n < e.length; n += 3)
      this._vertexOutsideTileX(e[n]) ||
        this._vertexOutsideTileX(e[n + 1]) ||
        this._vertexOutsideTileX(e[n + 2]) ||
        t.push(e[n], e[n + 1], e[n + 2]);
    return t;
  }
  _removeLinesOutsideTileX(e) {
    let t = [];
    for (let n = 0; n < e.length; n += 2)
      this._vertexOutsideTileX(e[n]) ||
        this._vertexOutsideTileX(e[n + 1]) ||
        t.push(e[n], e[n + 1]);
    return t;
  }
  _pointArrayToIndices(e) {
    let t = [];
    for (let n of e) t.push(this._vertexToIndex(n.x, n.y));
    return t;
  }
};
function ox(e, t, n, r = !0) {
  return new ax(n, t).subdividePolygonInternal(e, r);
}
function sx(e, t, n = !1) {
  if (!e || e.length < 1 || e.length < 2) return [];
  let r = n && w(e);
  if (t < 2) return r ? [...e, e[0]] : [...e];
  let i = Math.floor(m / t),
    a = [];
  a.push(new c(e[0].x, e[0].y));
  let o = e.length,
    s = r ? o : o - 1;
  for (let t = 0; t < s; t++) {
    let n = e[t],
      r = t < o - 1 ? e[t + 1] : e[0],
      s = n.x,
      l = n.y,
      u = r.x,
      d = r.y,
      f = s !== u,
      p = l !== d;
    if (!f && !p) continue;
    let m = u - s,
      h = d - l,
      g = Math.abs(m),
      _ = Math.abs(h),
      v = s,
      y = l;
    for (;;) {
      let e = m > 0 ? (Math.floor(v / i) + 1) * i : (Math.ceil(v / i) - 1) * i,
        t = h > 0 ? (Math.floor(y / i) + 1) * i : (Math.ceil(y / i) - 1) * i,
        n = Math.abs(v - e),
        r = Math.abs(y - t),
        o = Math.abs(v - u),
        s = Math.abs(y - d),
        l = f ? n / g : 1 / 0,
        b = p ? r / _ : 1 / 0;
      if ((o <= n || !f) && (s <= r || !p)) break;
      if ((l < b && f) || !p) {
        ((v = e), (y += h * l));
        let t = new c(v, Math.round(y));
        (a[a.length - 1].x !== t.x || a[a.length - 1].y !== t.y) && a.push(t);
      } else {
        ((v += m * b), (y = t));
        let e = new c(Math.round(v), y);
        (a[a.length - 1].x !== e.x || a[a.length - 1].y !== e.y) && a.push(e);
      }
    }
    let b = new c(u, d);
    (a[a.length - 1].x !== b.x || a[a.length - 1].y !== b.y) && a.push(b);
  }
  return a;
}
function cx(e, t, n) {
  if (t.length === 0) throw Error(`Subdivision vertex ring is empty.`);
  let r = 0,
    i = e[t[0] * 2];
  for (let n = 1; n < t.length; n++) {
    let a = e[t[n] * 2];
    a < i && ((i = a), (r = n));
  }
  let a = t.length,
    o = r,
    s = (o + 1) % a;
  for (;;) {
    let r = o - 1 >= 0 ? o - 1 : a - 1,
      i = (s + 1) % a,
      c = e[t[r] * 2],
      l = e[t[r] * 2 + 1],
      u = e[t[i] * 2],
      d = e[t[i] * 2 + 1],
      f = e[t[o] * 2],
      p = e[t[o] * 2 + 1],
      m = e[t[s] * 2],
      h = e[t[s] * 2 + 1],
      g = !1;
    if (c < u) g = !0;
    else if (c > u) g = !1;
    else {
      let e = h - p,
        t = -(m - f),
        n = p < h ? 1 : -1;
      ((c - f) * e + (l - p) * t) * n > ((u - f) * e + (d - p) * t) * n && (g = !0);
    }
    if (g) {
      let e = t[r],
        i = t[o],
        c = t[s];
      (e !== i && e !== c && i !== c && n.push(c, i, e), --o < 0 && (o = a - 1));
    } else {
      let e = t[i],
        r = t[o],
        c = t[s];
      (e !== r && e !== c && r !== c && n.push(c, r, e), ++s >= a && (s = 0));
    }
    if (r === i) break;
  }
}
function lx(e, t, n, r, i, a, o, s, c) {
  let l = i.length / 2,
    u = o && s && c;
  if (l < _m.MAX_VERTEX_ARRAY_LENGTH) {
    let d = t.prepareSegment(l, n, r),
      f = d.vertexLength,
      p,
      m;
    for (let e = 0; e < a.length; e += 3) r.emplaceBack(f + a[e], f + a[e + 1], f + a[e + 2]);
    ((d.vertexLength += l),
      (d.primitiveLength += a.length / 3),
      u && ((m = o.prepareSegment(l, n, s)), (p = m.vertexLength), (m.vertexLength += l)));
    for (let t = 0; t < i.length; t += 2) e(i[t], i[t + 1]);
    if (u)
      for (let e of c) {
        for (let t = 1; t < e.length; t += 2) s.emplaceBack(p + e[t - 1], p + e[t]);
        m.primitiveLength += e.length / 2;
      }
  } else
    ((function (e, t, n, r, i, a) {
      let o = [];
      for (let e = 0; e < r.length / 2; e++) o.push(-1);
      let s = { count: 0 },
        c = 0,
        l = e.getOrCreateLatestSegment(t, n),
        u = l.vertexLength;
      for (let d = 2; d < i.length; d += 3) {
        let f = i[d - 2],
          p = i[d - 1],
          m = i[d],
          h = o[f] < c,
          g = o[p] < c,
          _ = o[m] < c,
          v = +!!h + +!!g + +!!_;
        l.vertexLength + v > _m.MAX_VERTEX_ARRAY_LENGTH &&
          ((l = e.createNewSegment(t, n)), (c = s.count), (h = !0), (g = !0), (_ = !0), (u = 0));
        let y = ux(o, r, a, s, f, h, l),
          b = ux(o, r, a, s, p, g, l),
          x = ux(o, r, a, s, m, _, l);
        (n.emplaceBack(u + y - c, u + b - c, u + x - c), l.primitiveLength++);
      }
    })(t, n, r, i, a, e),
      u &&
        (function (e, t, n, r, i, a) {
          let o = [];
          for (let e = 0; e < r.length / 2; e++) o.push(-1);
          let s = { count: 0 },
            c = 0,
            l = e.getOrCreateLatestSegment(t, n),
            u = l.vertexLength;
          for (let d of i)
            for (let i = 1; i < d.length; i += 2) {
              let f = d[i - 1],
                p = d[i],
                m = o[f] < c,
                h = o[p] < c,
                g = +!!m + +!!h;
              l.vertexLength + g > _m.MAX_VERTEX_ARRAY_LENGTH &&
                ((l = e.createNewSegment(t, n)), (c = s.count), (m = !0), (h = !0), (u = 0));
              let _ = ux(o, r, a, s, f, m, l),
                v = ux(o, r, a, s, p, h, l);
              (n.emplaceBack(u + _ - c, u + v - c), l.primitiveLength++);
            }
        })(o, n, s, i, c, e),
      t.forceNewSegmentOnNextPrepare(),
      o?.forceNewSegmentOnNextPrepare());
}
function ux(e, t, n, r, i, a, o) {
  if (a) {
    let a = r.count;
    return (n(t[i * 2], t[i * 2 + 1]), (e[i] = r.count), r.count++, o.vertexLength++, a);
  }
  return e[i];
}
function dx(e, t) {
  return t <= 0 || !e || e.length === 0
    ? e
    : e.map((e) =>
        (function (e, t) {
          if (!e || e.length < 3) return e;
          let n = e[0].x === e[e.length - 1].x && e[0].y === e[e.length - 1].y,
            r = n ? e.length - 1 : e.length;
          if (r < 3) return e;
          let i = [],
            a = ib(e[r - 1], e[0]);
          for (let n = 0; n < r; n++) {
            let o = e[(n - 1 + r) % r],
              s = e[n],
              c = e[(n + 1) % r],
              l = ib(s, c);
            (a || l ? i.push(s.clone()) : hx(i, o, s, c, t), (a = l));
          }
          let o = (function (e) {
            let t = [];
            for (let n of e) {
              let e = n.round(),
                r = t[t.length - 1];
              (r?.x !== e.x || r?.y !== e.y) && t.push(e);
            }
            for (; t.length > 1 && t[0].x === t[t.length - 1].x && t[0].y === t[t.length - 1].y;)
              t.pop();
            return t;
          })(i);
          return o.length < 3 ? e : (n && o.push(o[0].clone()), o);
        })(e, t),
      );
}
function fx(e, t) {
  let n = (function (e, t, n) {
      return (function (e, t, n) {
        let r = 1 / (1 << n.z);
        return new ad((e / m) * r + n.x * r, (t / m) * r + n.y * r);
      })(e, t, n).toLngLat();
    })(m / 2, m / 2, t),
    r = ad.fromLngLat(n).meterInMercatorCoordinateUnits(),
    i = (1 << t.z) * m;
  return e * r * i;
}
const px = Math.cos((35 * Math.PI) / 180);
function mx(e, t) {
  if (!t) return e.unit();
  let n = e.mag(),
    r = t.mag();
  return e.x * t.x + e.y * t.y < px * n * r || n >= 2 * r
    ? e.unit()
    : r >= 2 * n
      ? t.unit()
      : e.add(t)._unit();
}
function hx(e, t, n, r, i) {
  let a = t.sub(n),
    o = r.sub(n),
    s = a.mag(),
    c = o.mag();
  if (s < 1e-6 || c < 1e-6) {
    e.push(n.clone());
    return;
  }
  (a._div(s), o._div(c));
  let l = a.x * o.x + a.y * o.y;
  if (Math.abs(l) > Math.cos((5 * Math.PI) / 180)) {
    e.push(n.clone());
    return;
  }
  let u = Math.min(i, s * 0.2, c * 0.2),
    d = n.add(a.mult(u)),
    f = n.add(o.mult(u)),
    p = Math.sqrt((1 + l) / 2),
    m = n.add(
      a
        .add(o)
        ._unit()
        ._mult(u / p),
    ),
    h = d.sub(m).angleWith(f.sub(m)),
    g = Math.max(2, Math.ceil(Math.abs(h) / (Math.PI / 6) - 1e-6));
  for (let t = 0; t <= g; t++) e.push(d.rotateAround((t / g) * h, m));
}
var gx = class {
  constructor(e) {
    ((this.bucket = e), (this.hasDependencies = !1), (this.patternFeatures = []));
  }
  populate(e, t, n) {
    this.hasDependencies = db(`fill`, this.bucket.layers, t);
    let r = this.bucket.layers[0].layout.get(`fill-sort-key`),
      i = !r.isConstant(),
      a = [],
      o = new W(this.bucket.zoom),
      s = this.bucket.layers[0]._featureFilter.needGeometry,
      c = this.bucket.layers[0].paint.get(`fill-rounded-corner-distance`),
      l = c > 0 ? fx(c, n) : 0;
    for (let { feature: c, id: u, index: d, sourceLayerIndex: f } of e) {
      let e = T_(c, s);
      if (!this.bucket.layers[0]._featureFilter.filter(o, e, n)) continue;
      let p = i ? r.evaluate(e, {}, n, t.availableImages) : void 0,
        m = {
          id: u,
          properties: c.properties,
          type: c.type,
          sourceLayerIndex: f,
          index: d,
          geometry: dx(s ? e.geometry : w_(c), l),
          patterns: {},
          sortKey: p,
        };
      i ? a.push(m) : this.addBucketFeature(m, c, t, n);
    }
    if (i) {
      a.sort((e, t) => e.sortKey - t.sortKey);
      for (let r of a) this.addBucketFeature(r, e[r.index].feature, t, n);
    }
  }
  addBucketFeature(e, t, n, r) {
    let { geometry: i, index: a, sourceLayerIndex: o } = e;
    if (this.hasDependencies) {
      let t = fb(`fill`, this.bucket.layers, e, { zoom: this.bucket.zoom }, n);
      this.patternFeatures.push(t);
    } else this.addFeature(e, i, a, r, {}, n.subdivisionGranularity);
    n.featureIndex.insert(t, i, a, o, this.bucket.index);
  }
  build(e) {
    if (!this.hasDependencies) return this.bucket;
    let { options: t, canonical: n, patternPositions: r, patternMap: i } = e;
    this.detectSdfPatterns(i);
    for (let e of this.patternFeatures)
      this.addFeature(e, e.geometry, e.index, n, r, t.subdivisionGranularity);
    return this.bucket;
  }
  detectSdfPatterns(e) {
    for (let t of this.patternFeatures)
      for (let n in t.patterns) {
        let r = t.patterns[n];
        (this.recordSdfPattern(n, e[r.min]),
          this.recordSdfPattern(n, e[r.mid]),
          this.recordSdfPattern(n, e[r.max]));
      }
    for (let t of this.bucket.layers) {
      let n = t.paint.get(`fill-pattern`).constantOr(null);
      n &&
        (this.recordSdfPattern(t.id, e[n.from.toString()]),
        this.recordSdfPattern(t.id, e[n.to.toString()]));
    }
  }
  recordSdfPattern(e, t) {
    if (!t) return;
    let n = t.sdf === !0,
      r = this.bucket.sdfPatterns[e];
    r === void 0
      ? (this.bucket.sdfPatterns[e] = n)
      : r !== n &&
        S(`Style sheet warning: Cannot mix SDF and non-SDF fill patterns in layer "${e}"`);
  }
  addFeature(e, t, n, r, i, a) {
    for (let e of Sa(t, 500)) {
      let t = ox(e, r, a.fill.getGranularityForZoomLevel(r.z)),
        n = this.bucket.layoutVertexArray;
      lx(
        (e, t) => {
          n.emplaceBack(e, t);
        },
        this.bucket.segments,
        this.bucket.layoutVertexArray,
        this.bucket.indexArray,
        t.verticesFlattened,
        t.indicesTriangles,
        this.bucket.segments2,
        this.bucket.indexArray2,
        t.indicesLineList,
      );
    }
    this.bucket.programConfigurations.populatePaintArrays(
      this.bucket.layoutVertexArray.length,
      e,
      n,
      { imagePositions: i, canonical: r },
    );
  }
};
function _x(e, t, n, r, i, a, o, s) {
  e.emplaceBack(t, n, Math.floor(r * 8192) * 2 + o, i * 8192 * 2, a * 8192 * 2, Math.round(s));
}
var vx = class {
  constructor(e) {
    ((this.bucket = e), (this.hasDependencies = !1));
  }
  populate(e, t, n) {
    ((this.features = []), (this.hasDependencies = db(`fill-extrusion`, this.bucket.layers, t)));
    let r = new W(this.bucket.zoom),
      i = this.bucket.layers[0],
      a = i.layout.get(`fill-extrusion-rounded-corner-distance`),
      o = a > 0 ? fx(a, n) : 0,
      s = i._featureFilter.needGeometry;
    for (let { feature: a, id: c, index: l, sourceLayerIndex: u } of e) {
      let e = T_(a, s);
      if (!i._featureFilter.filter(r, e, n)) continue;
      let d = {
        id: c,
        sourceLayerIndex: u,
        index: l,
        geometry: dx(s ? e.geometry : w_(a), o),
        properties: a.properties,
        type: a.type,
        patterns: {},
      };
      (this.hasDependencies
        ? this.features.push(
            fb(`fill-extrusion`, this.bucket.layers, d, { zoom: this.bucket.zoom }, t),
          )
        : this.addFeature(d, d.geometry, l, n, {}, t.subdivisionGranularity),
        t.featureIndex.insert(a, d.geometry, l, u, this.bucket.index, !0));
    }
  }
  build(e) {
    if (!this.hasDependencies) return this.bucket;
    let { options: t, canonical: n, patternPositions: r } = e;
    for (let e of this.features) {
      let { geometry: i } = e;
      this.addFeature(e, i, e.index, n, r, t.subdivisionGranularity);
    }
    return this.bucket;
  }
  addFeature(e, t, n, r, i, a) {
    for (let n of Sa(t, 500)) {
      let t = this.bucket.layoutVertexArray.length;
      this.processPolygon(r, e, n, a);
      let i = this.bucket.layoutVertexArray.length - t;
      if (i === 0) continue;
      let o = vh(n);
      for (let e = 0; e < i; e++) this.bucket.centroidVertexArray.emplaceBack(o.x, o.y);
    }
    this.bucket.programConfigurations.populatePaintArrays(
      this.bucket.layoutVertexArray.length,
      e,
      n,
      { imagePositions: i, canonical: r },
    );
  }
  processPolygon(e, t, n, r) {
    if (n.length < 1 || ab(n[0])) return;
    let i = {
        segment: this.bucket.segments.prepareSegment(
          4,
          this.bucket.layoutVertexArray,
          this.bucket.indexArray,
        ),
      },
      a = r.fill.getGranularityForZoomLevel(e.z),
      o = e1.types[t.type] === `Polygon`;
    for (let e of n) {
      if (ab(e)) continue;
      let t = sx(e, a, o);
      this._generateSideFaces(t, i);
    }
    if (!o) return;
    let s = ox(n, e, a, !1),
      c = this.bucket.layoutVertexArray;
    lx(
      (e, t) => {
        _x(c, e, t, 0, 0, 1, 1, 0);
      },
      this.bucket.segments,
      this.bucket.layoutVertexArray,
      this.bucket.indexArray,
      s.verticesFlattened,
      s.indicesTriangles,
    );
  }
  _generateSideFaces(e, t) {
    let n = 0,
      r =
        this.bucket.layers[0].layout.get(`fill-extrusion-rounded-corner-distance`) > 0
          ? (function (e) {
              let t = [null];
              for (let n = 1; n < e.length; n++) {
                let r = e[n].sub(e[n - 1]),
                  i = !ib(e[n], e[n - 1]) && r.mag() > 0;
                t.push(i ? r._perp() : null);
              }
              let n = e.length - 1,
                r = n > 1 && e[0].equals(e[n]),
                i = [null];
              for (let e = 1; e <= n; e++) {
                let a = t[e];
                if (!a) {
                  i.push(null);
                  continue;
                }
                let o = r && e === 1 ? t[n] : t[e - 1],
                  s = r && e === n ? t[1] : t[e + 1];
                i.push({ start: mx(a, o), end: mx(a, s) });
              }
              return i;
            })(e)
          : null;
    for (let i = 1; i < e.length; i++) {
      let a = e[i],
        o = e[i - 1];
      if (ib(a, o) || (r && !r[i])) continue;
      t.segment.vertexLength + 4 > _m.MAX_VERTEX_ARRAY_LENGTH &&
        (t.segment = this.bucket.segments.prepareSegment(
          4,
          this.bucket.layoutVertexArray,
          this.bucket.indexArray,
        ));
      let s = a.sub(o)._perp()._unit(),
        { start: c, end: l } = r ? r[i] : { start: s, end: s },
        u = o.dist(a);
      (n + u > 32768 && (n = 0),
        _x(this.bucket.layoutVertexArray, a.x, a.y, l.x, l.y, 0, 0, n),
        _x(this.bucket.layoutVertexArray, a.x, a.y, l.x, l.y, 0, 1, n),
        (n += u),
        _x(this.bucket.layoutVertexArray, o.x, o.y, c.x, c.y, 0, 0, n),
        _x(this.bucket.layoutVertexArray, o.x, o.y, c.x, c.y, 0, 1, n));
      let d = t.segment.vertexLength;
      (this.bucket.indexArray.emplaceBack(d, d + 2, d + 1),
        this.bucket.indexArray.emplaceBack(d + 1, d + 2, d + 3),
        (t.segment.vertexLength += 4),
        (t.segment.primitiveLength += 2));
    }
  }
};
function yx(e, t, n, r, i) {
  let a = [];
  for (let o of e) {
    let e;
    for (let s = 0; s < o.length - 1; s++) {
      let l = o[s],
        u = o[s + 1];
      (l.x < t && u.x < t) ||
        (l.x < t
          ? (l = new c(t, l.y + (u.y - l.y) * ((t - l.x) / (u.x - l.x)))._round())
          : u.x < t && (u = new c(t, l.y + (u.y - l.y) * ((t - l.x) / (u.x - l.x)))._round()),
        l.y < n && u.y < n) ||
        (l.y < n
          ? (l = new c(l.x + (u.x - l.x) * ((n - l.y) / (u.y - l.y)), n)._round())
          : u.y < n && (u = new c(l.x + (u.x - l.x) * ((n - l.y) / (u.y - l.y)), n)._round()),
        (l.x >= r && u.x >= r) ||
          (l.x >= r
            ? (l = new c(r, l.y + (u.y - l.y) * ((r - l.x) / (u.x - l.x)))._round())
            : u.x >= r && (u = new c(r, l.y + (u.y - l.y) * ((r - l.x) / (u.x - l.x)))._round()),
          l.y >= i && u.y >= i) ||
          (l.y >= i
            ? (l = new c(l.x + (u.x - l.x) * ((i - l.y) / (u.y - l.y)), i)._round())
            : u.y >= i && (u = new c(l.x + (u.x - l.x) * ((i - l.y) / (u.y - l.y)), i)._round()),
          (e && l.equals(e[e.length - 1])) || ((e = [l]), a.push(e)),
          e.push(u)));
    }
  }
  return a;
}
function bx(e, t, n, r, i, a) {
  let o = xx(e, t, n, i, 0);
  return (o = xx(o, t, r, a, 1));
}
function xx(e, t, n, r, i) {
  switch (t) {
    case 1:
      return Sx(e, n, r, i);
    case 2:
      return wx(e, n, r, i, !1);
    case 3:
      return wx(e, n, r, i, !0);
  }
  return [];
}
function Sx(e, t, n, r) {
  let i = [];
  for (let a of e)
    for (let e of a) {
      let a = r === 0 ? e.x : e.y;
      a >= t && a <= n && i.push([e]);
    }
  return i;
}
function Cx(e, t, n, r, i) {
  let a = r === 0 ? Tx : Ex,
    o = [],
    s = [];
  for (let c = 0; c < e.length - 1; c++) {
    let l = e[c],
      u = e[c + 1],
      d = r === 0 ? l.x : l.y,
      f = r === 0 ? u.x : u.y,
      p = !1;
    (d < t ? f >= t && o.push(a(l, u, t)) : d > n ? f <= n && o.push(a(l, u, n)) : o.push(l),
      f < t && d >= t && (o.push(a(l, u, t)), (p = !0)),
      f > n && d <= n && (o.push(a(l, u, n)), (p = !0)),
      !i && p && (s.push(o), (o = [])));
  }
  let l = e.length - 1,
    u = r === 0 ? e[l].x : e[l].y;
  return (
    u >= t && u <= n && o.push(e[l]),
    i && o.length > 0 && !o[0].equals(o[o.length - 1]) && o.push(new c(o[0].x, o[0].y)),
    o.length > 0 && s.push(o),
    s
  );
}
function wx(e, t, n, r, i) {
  let a = [];
  for (let o of e) {
    let e = Cx(o, t, n, r, i);
    e.length > 0 && a.push(...e);
  }
  return a;
}
function Tx(e, t, n) {
  let r = (n - e.x) / (t.x - e.x);
  return new c(n, e.y + (t.y - e.y) * r);
}
function Ex(e, t, n) {
  let r = (n - e.y) / (t.y - e.y);
  return new c(e.x + (t.x - e.x) * r, n);
}
function e5(e) {
  return (bx([T(e)], 3, 0, 0, 8192, 8192)[0] ?? []).map((e) => e.round());
}
var t5 = class {
  constructor(e) {
    ((this.hasDependencies = !1), (this.bucket = e));
  }
  populate(e, t, n) {
    let r = this.bucket.layers[0],
      i = new W(this.bucket.zoom),
      a = r._featureFilter.needGeometry;
    for (let { feature: o, id: s, index: c, sourceLayerIndex: l } of e) {
      let e = T_(o, a);
      if (!r._featureFilter.filter(i, e, n)) continue;
      let u = a ? e.geometry : w_(o),
        d = {
          id: s,
          properties: o.properties,
          type: o.type,
          sourceLayerIndex: l,
          index: c,
          geometry: u,
          patterns: {},
        };
      (this.addFeature(d, u, c, n, t.subdivisionGranularity),
        t.featureIndex.insert(o, u, c, l, this.bucket.index));
    }
  }
  build() {
    return this.bucket;
  }
  addFeature(e, t, n, r, i) {
    let a = this.bucket.layers[0];
    a.isFillingPolygons() && e.type === 3
      ? this.addPolygonFeature(e, t, n, r, i)
      : a.isSpreadingLines() && e.type === 3
        ? this.addLineFeature(e, t.map(T), n, r, i)
        : a.isSpreadingLines() && e.type === 2
          ? this.addLineFeature(e, t, n, r, i)
          : this.addPointFeature(e, t, n, r, i);
  }
  addPointFeature(e, t, n, r, i) {
    let { points: a } = this.bucket;
    (lb(a, t, i.circle),
      a.programConfigurations.populatePaintArrays(a.layoutVertexArray.length, e, n, {
        imagePositions: {},
        canonical: r,
      }));
  }
  addLineFeature(e, t, n, r, i) {
    let a = Math.max(i.line.getGranularityForZoomLevel(r.z), 16),
      o = r.y === 2 ** r.z - 1,
      s = t.map((e) => sx(e, a));
    for (let e of yx(s, 0, 0, m, o ? 8193 : m))
      for (let t = 0; t < e.length - 1; t++) this.addLineSegment(e[t], e[t + 1]);
    this.bucket.lines.programConfigurations.populatePaintArrays(
      this.bucket.lines.layoutVertexArray.length,
      e,
      n,
      { imagePositions: {}, canonical: r },
    );
  }
  addLineSegment(e, t) {
    let n = Math.round(e.x),
      r = Math.round(e.y),
      i = Math.round(t.x),
      a = Math.round(t.y);
    if (n === i && r === a) return;
    let { layoutVertexArray: o, indexArray: s, segments: c } = this.bucket.lines,
      l = c.prepareSegment(4, o, s),
      u = l.vertexLength;
    (o.emplaceBack(n, r, i, a, 0, -1),
      o.emplaceBack(n, r, i, a, 0, 1),
      o.emplaceBack(n, r, i, a, 1, -1),
      o.emplaceBack(n, r, i, a, 1, 1),
      s.emplaceBack(u, u + 1, u + 2),
      s.emplaceBack(u + 1, u + 3, u + 2),
      (l.vertexLength += 4),
      (l.primitiveLength += 2));
  }
  addPolygonFeature(e, t, n, r, i) {
    let a = Math.max(i.fill.getGranularityForZoomLevel(r.z), 16),
      { layoutVertexArray: o, indexArray: s, segments: c } = this.bucket.fills;
    for (let e of Sa(t, 500)) {
      let t = e5(e[0]);
      if (t.length < 4) continue;
      let n = ox(
        [
          t,
          ...e
            .slice(1)
            .map(e5)
            .filter((e) => e.length >= 4),
        ],
        r,
        a,
        !1,
      );
      lx((e, t) => o.emplaceBack(e, t), c, o, s, n.verticesFlattened, n.indicesTriangles);
    }
    this.bucket.fills.programConfigurations.populatePaintArrays(o.length, e, n, {
      imagePositions: {},
      canonical: r,
    });
    for (let t of this.bucket.layers) this.bucket.recordPolygonRadius(t, e, {}, r);
    e.id !== void 0 && this.bucket.polygonFeatures.add(e.id, n, 0, 0);
  }
};
const n5 = [
    Int8Array,
    Uint8Array,
    Uint8ClampedArray,
    Int16Array,
    Uint16Array,
    Int32Array,
    Uint32Array,
    Float32Array,
    Float64Array,
  ],
  Q = /* @__PURE__ */ new Uint32Array(96);
var r5 = class e {
  static from(t) {
    if (!t || t.byteLength === void 0 || t.buffer)
      throw Error(`Data must be an instance of ArrayBuffer or SharedArrayBuffer.`);
    let [n, r] = new Uint8Array(t, 0, 2);
    if (n !== 219) throw Error(`Data does not appear to be in a KDBush format.`);
    let i = r >> 4;
    if (i !== 1) throw Error(`Got v${i} data when expected v1.`);
    let a = n5[r & 15];
    if (!a) throw Error(`Unrecognized array type.`);
    let [o] = new Uint16Array(t, 2, 1),
      [s] = new Uint32Array(t, 4, 1);
    return new e(s, o, a, void 0, t);
  }
  constructor(e, t = 64, n = Float64Array, r = ArrayBuffer, i) {
    if (isNaN(e) || e < 0) throw Error(`Unexpected numItems value: ${e}.`);
    ((this.numItems = +e),
      (this.nodeSize = Math.min(Math.max(+t, 2), 65535)),
      (this.ArrayType = n),
      (this.IndexArrayType = e < 65536 ? Uint16Array : Uint32Array));
    let a = n5.indexOf(this.ArrayType),
      o = e * 2 * this.ArrayType.BYTES_PER_ELEMENT,
      s = e * this.IndexArrayType.BYTES_PER_ELEMENT,
      c = (8 - (s % 8)) % 8;
    if (a < 0) throw Error(`Unexpected typed array class: ${n}.`);
    if (i)
      ((this.data = i),
        (this.ids = new this.IndexArrayType(i, 8, e)),
        (this.coords = new n(i, 8 + s + c, e * 2)),
        (this._pos = e * 2),
        (this._finished = !0));
    else {
      let i = (this.data = new r(8 + o + s + c));
      ((this.ids = new this.IndexArrayType(i, 8, e)),
        (this.coords = new n(i, 8 + s + c, e * 2)),
        (this._pos = 0),
        (this._finished = !1),
        new Uint8Array(i, 0, 2).set([219, 16 + a]),
        (new Uint16Array(i, 2, 1)[0] = t),
        (new Uint32Array(i, 4, 1)[0] = e));
    }
  }
  add(e, t) {
    let n = this._pos >> 1;
    return ((this.ids[n] = n), (this.coords[this._pos++] = e), (this.coords[this._pos++] = t), n);
  }
  finish() {
    let e = this._pos >> 1;
    if (e !== this.numItems) throw Error(`Added ${e} items when expected ${this.numItems}.`);
    return (
      i5(this.ids, this.coords, this.nodeSize, 0, this.numItems - 1, 0),
      (this._finished = !0),
      this
    );
  }
  range(e, t, n, r) {
    if (!this._finished) throw Error(`Data not yet indexed - call index.finish().`);
    let { ids: i, coords: a, nodeSize: o } = this;
    ((Q[0] = 0), (Q[1] = i.length - 1), (Q[2] = 0));
    let s = 3,
      c = [];
    for (; s > 0;) {
      let l = Q[--s],
        u = Q[--s],
        d = Q[--s];
      if (u - d <= o) {
        for (let o = d; o <= u; o++) {
          let s = a[2 * o],
            l = a[2 * o + 1];
          s >= e && s <= n && l >= t && l <= r && c.push(i[o]);
        }
        continue;
      }
      let f = (d + u) >> 1,
        p = a[2 * f],
        m = a[2 * f + 1];
      (p >= e && p <= n && m >= t && m <= r && c.push(i[f]),
        (l === 0 ? e <= p : t <= m) && ((Q[s++] = d), (Q[s++] = f - 1), (Q[s++] = 1 - l)),
        (l === 0 ? n >= p : r >= m) && ((Q[s++] = f + 1), (Q[s++] = u), (Q[s++] = 1 - l)));
    }
    return c;
  }
  within(e, t, n) {
    let r = [];
    return (this.withinInto(e, t, n, r), r);
  }
  withinInto(e, t, n, r) {
    if (!this._finished) throw Error(`Data not yet indexed - call index.finish().`);
    let { ids: i, coords: a, nodeSize: o } = this;
    ((Q[0] = 0), (Q[1] = i.length - 1), (Q[2] = 0));
    let s = 3,
      c = 0,
      l = n * n;
    for (; s > 0;) {
      let u = Q[--s],
        d = Q[--s],
        f = Q[--s];
      if (d - f <= o) {
        for (let n = f; n <= d; n++) c5(a[2 * n], a[2 * n + 1], e, t) <= l && (r[c++] = i[n]);
        continue;
      }
      let p = (f + d) >> 1,
        m = a[2 * p],
        h = a[2 * p + 1];
      (c5(m, h, e, t) <= l && (r[c++] = i[p]),
        (u === 0 ? e - n <= m : t - n <= h) && ((Q[s++] = f), (Q[s++] = p - 1), (Q[s++] = 1 - u)),
        (u === 0 ? e + n >= m : t + n >= h) && ((Q[s++] = p + 1), (Q[s++] = d), (Q[s++] = 1 - u)));
    }
    return c;
  }
};
function i5(e, t, n, r, i, a) {
  if (i - r <= n) return;
  let o = (r + i) >> 1;
  (a5(e, t, o, r, i, a), i5(e, t, n, r, o - 1, 1 - a), i5(e, t, n, o + 1, i, 1 - a));
}
function a5(e, t, n, r, i, a) {
  for (; i > r;) {
    if (i - r > 600) {
      let o = i - r + 1,
        s = n - r + 1,
        c = Math.log(o),
        l = 0.5 * Math.exp((2 * c) / 3),
        u = 0.5 * Math.sqrt((c * l * (o - l)) / o) * (s - o / 2 < 0 ? -1 : 1);
      a5(
        e,
        t,
        n,
        Math.max(r, Math.floor(n - (s * l) / o + u)),
        Math.min(i, Math.floor(n + ((o - s) * l) / o + u)),
        a,
      );
    }
    let o = t[2 * n + a],
      s = r,
      c = i;
    for (o5(e, t, r, n), t[2 * i + a] > o && o5(e, t, r, i); s < c;) {
      for (o5(e, t, s, c), s++, c--; t[2 * s + a] < o;) s++;
      for (; t[2 * c + a] > o;) c--;
    }
    (t[2 * r + a] === o ? o5(e, t, r, c) : (c++, o5(e, t, c, i)),
      c <= n && (r = c + 1),
      n <= c && (i = c - 1));
  }
}
function o5(e, t, n, r) {
  (s5(e, n, r), s5(t, 2 * n, 2 * r), s5(t, 2 * n + 1, 2 * r + 1));
}
function s5(e, t, n) {
  let r = e[t];
  ((e[t] = e[n]), (e[n] = r));
}
function c5(e, t, n, r) {
  let i = e - n,
    a = t - r;
  return i * i + a * a;
}
function l5(e, t, n, r, i) {
  let a = {
    id: e ?? null,
    type: t,
    geometry: n,
    tags: r,
    minX: 1 / 0,
    minY: 1 / 0,
    maxX: -1 / 0,
    maxY: -1 / 0,
    worldOffset: 0,
  };
  if ((i && (a.heights = i), t === `MultiPoint`)) return (v5(a, n, 0, n.length), a);
  let o = t === `Polygon` || t === `MultiPolygon`;
  for (let e = 0; e < n.length;) {
    let t = e + 2 + n[e] * 3;
    ((o && u5(n[e + 1])) || v5(a, n, e + 2, t), (e = t));
  }
  return a;
}
function u5(e) {
  return e < 0 || Object.is(e, -0);
}
function $(e) {
  return Math.floor(e / 3);
}
function d5(e) {
  return new Float32Array(Math.ceil(e.length / 3));
}
function f5(e, t, n) {
  return n === void 0 ? [e, t] : [e, t, n];
}
function p5(e, t, n, r, i) {
  let a = { id: e ?? null, type: `Point`, x: t, y: n, tags: r };
  return (i !== void 0 && (a.height = Math.fround(i)), a);
}
function m5(e) {
  return e.type === `Point` ? e.x : e.minX;
}
function h5(e) {
  return e.type === `Point` ? e.y : e.minY;
}
function g5(e) {
  return e.type === `Point` ? e.x : e.maxX;
}
function _5(e) {
  return e.type === `Point` ? e.y : e.maxY;
}
function v5(e, t, n, r) {
  for (let i = n; i < r; i += 3)
    ((e.minX = Math.min(e.minX, t[i])),
      (e.minY = Math.min(e.minY, t[i + 1])),
      (e.maxX = Math.max(e.maxX, t[i])),
      (e.maxY = Math.max(e.maxY, t[i + 1])));
}
const y5 = 40075016.686;
var b5 = class {
    projectX(e) {
      return e / 360 + 0.5;
    }
    projectY(e) {
      let t = Math.sin((e * Math.PI) / 180),
        n = 0.5 - (0.25 * Math.log((1 + t) / (1 - t))) / Math.PI;
      return n < 0 ? 0 : n > 1 ? 1 : n;
    }
    unprojectX(e) {
      return (e - 0.5) * 360;
    }
    unprojectY(e) {
      let t = ((180 - e * 360) * Math.PI) / 180;
      return (360 * Math.atan(Math.exp(t))) / Math.PI - 90;
    }
  },
  x5 = class {
    projectX(e) {
      return e;
    }
    projectY(e) {
      return e;
    }
    unprojectX(e) {
      return e;
    }
    unprojectY(e) {
      return e;
    }
  };
const S5 = new b5(),
  C5 = new x5();
function w5(e) {
  return e === `unitSquare` ? C5 : S5;
}
function T5(e, t, n, r, i) {
  let a = r,
    o = t + ((n - t) >> 1),
    s = n - t,
    c,
    l = e[t],
    u = e[t + 1],
    d = e[n],
    f = e[n + 1];
  for (let r = t + 3; r < n; r += 3) {
    let t = e7(e[r], e[r + 1], l, u, d, f);
    if (t > a) ((c = r), (a = t));
    else if (t === a) {
      let e = Math.abs(r - o);
      e < s && ((c = r), (s = e));
    }
  }
  a > r && ((e[c + 2] = a), c - t > 3 && i.push(t, c), n - c > 3 && i.push(c, n));
}
function E5(e, t, n, r, i, a) {
  let o = r,
    s = t + ((n - t) >> 1),
    c = n - t,
    l,
    u = $(t),
    d = e[t],
    f = e[t + 1],
    p = a[u] / y5,
    m = e[n],
    h = e[n + 1],
    g = a[$(n)] / y5,
    _ = m - d,
    v = h - f,
    y = g - p,
    b = _ * _ + v * v + y * y;
  for (let r = t + 3; r < n; r += 3) {
    let t = e[r],
      n = e[r + 1],
      i = a[++u] / y5,
      x = ((t - d) * _ + (n - f) * v + (i - p) * y) / b,
      S = t - (x > 1 ? m : x > 0 ? d + _ * x : d),
      C = n - (x > 1 ? h : x > 0 ? f + v * x : f),
      w = i - (x > 1 ? g : x > 0 ? p + y * x : p),
      T = S * S + C * C + w * w;
    if (T > o) ((l = r), (o = T));
    else if (T === o) {
      let e = Math.abs(r - s);
      e < c && ((l = r), (c = e));
    }
  }
  o > r && ((e[l + 2] = o), l - t > 3 && i.push(t, l), n - l > 3 && i.push(l, n));
}
function e7(e, t, n, r, i, a) {
  let o = i - n,
    s = a - r;
  if (o !== 0 || s !== 0) {
    let c = ((e - n) * o + (t - r) * s) / (o * o + s * s);
    c > 1 ? ((n = i), (r = a)) : c > 0 && ((n += o * c), (r += s * c));
  }
  return ((o = e - n), (s = t - r), o * o + s * s);
}
function t7(e, t, n) {
  let r = [];
  switch (e.type) {
    case `FeatureCollection`:
      for (let i = 0; i < e.features.length; i++) n7(r, e.features[i], t, n, i);
      break;
    case `Feature`:
      n7(r, e, t, n);
      break;
    default:
      n7(r, { type: `Feature`, geometry: e, properties: void 0 }, t, n);
  }
  return r;
}
function n7(e, t, n, r, i) {
  let a = e.length;
  if ((r7(e, t, n, i), !r)) return;
  let o = i7(t, n, i);
  o != null && (e.length > a ? r.delete(o) : r.set(o, { ...t, id: o }));
}
function r7(e, t, n, r, i = 0) {
  if (!t.geometry) return;
  if (i > 1024) throw Error(`GeometryCollection nesting exceeds supported depth: 1024`);
  if (t.geometry.type === `GeometryCollection`) {
    a7(e, t, t.geometry, n, r, i + 1);
    return;
  }
  if (!t.geometry.coordinates?.length) return;
  let a = i7(t, n, r),
    o = (n.tolerance / ((1 << n.maxZoom) * n.extent)) ** 2,
    s = w5(n.coordinates);
  switch (t.geometry.type) {
    case `Point`:
      e.push(
        p5(
          a,
          s.projectX(t.geometry.coordinates[0]),
          s.projectY(t.geometry.coordinates[1]),
          t.properties,
          n.height ? t.geometry.coordinates[2] || 0 : void 0,
        ),
      );
      return;
    case `MultiPoint`:
      o7(e, a, t.geometry, s, n, t.properties);
      return;
    case `LineString`:
      s7(e, a, t.geometry.coordinates, o, s, n, t.properties);
      return;
    case `MultiLineString`:
      if (n.lineMetrics) {
        for (let r of t.geometry.coordinates) s7(e, a, r, o, s, n, t.properties);
        return;
      }
      c7(e, a, `MultiLineString`, [t.geometry.coordinates], o, s, n, t.properties);
      return;
    case `Polygon`:
      c7(e, a, `Polygon`, [t.geometry.coordinates], o, s, n, t.properties);
      return;
    case `MultiPolygon`:
      c7(e, a, `MultiPolygon`, t.geometry.coordinates, o, s, n, t.properties);
      return;
    default:
      throw Error(`Input data is not a valid GeoJSON object.`);
  }
}
function i7(e, t, n) {
  return t.promoteId ? e.properties?.[t.promoteId] : t.generateId ? n || 0 : e.id;
}
function a7(e, t, n, r, i, a = 0) {
  for (let o of n.geometries)
    r7(e, { id: t.id, type: `Feature`, geometry: o, properties: t.properties }, r, i, a);
}
function o7(e, t, n, r, i, a) {
  let o = new Float64Array(n.coordinates.length * 3),
    s = i.height ? d5(o) : void 0;
  for (let e = 0; e < n.coordinates.length; e++)
    ((o[e * 3] = r.projectX(n.coordinates[e][0])),
      (o[e * 3 + 1] = r.projectY(n.coordinates[e][1])),
      s && (s[$(e * 3)] = n.coordinates[e][2] || 0));
  e.push(l5(t, `MultiPoint`, o, a, s));
}
function s7(e, t, n, r, i, a, o) {
  if (!n.length) return;
  let s = new Float64Array(2 + n.length * 3),
    c = a.height ? d5(s) : void 0;
  l7(n, s, 0, r, !1, !1, i, c);
  let l = l5(t, `LineString`, s, o, c);
  (a.lineMetrics && ((l.start = 0), (l.end = l.size = s[1])), e.push(l));
}
function c7(e, t, n, r, i, a, o, s) {
  let c = 0;
  for (let e of r) for (let t of e) t.length && (c += 2 + t.length * 3);
  if (!c) return;
  let l = n !== `MultiLineString`,
    u = new Float64Array(c),
    d = o.height ? d5(u) : void 0,
    f = 0;
  for (let e of r) {
    let t = !0;
    for (let n of e) n.length && ((f = l7(n, u, f, i, l, t, a, d)), (t = !1));
  }
  e.push(l5(t, n, u, s, d));
}
function l7(e, t, n, r, i, a, o, s) {
  let c = n + 2,
    l,
    u,
    d,
    f = 0,
    p = c;
  for (let n = 0; n < e.length; n++) {
    let r = o.projectX(e[n][0]),
      a = o.projectY(e[n][1]);
    ((t[p] = r), (t[p + 1] = a));
    let c = 0;
    (s && ((s[$(p)] = e[n][2] || 0), (c = s[$(p)])),
      (p += 3),
      n > 0 &&
        (f += i
          ? (l * a - r * u) / 2
          : Math.sqrt((r - l) ** 2 + (a - u) ** 2 + ((c - d) / y5) ** 2)),
      (l = r),
      (u = a),
      (d = c));
  }
  let m = p - 3;
  return (
    (t[c + 2] = 1),
    r > 0 &&
      (function (e, t, n, r, i) {
        let a = [t, n];
        for (; a.length;)
          ((n = a.pop()), (t = a.pop()), i ? E5(e, t, n, r, a, i) : T5(e, t, n, r, a));
      })(t, c, m, r, i ? void 0 : s),
    (t[m + 2] = 1),
    (t[n] = e.length),
    (t[n + 1] =
      i && !a
        ? (function (e) {
            let t = Math.abs(e);
            return Number.isNaN(t) ? -1 / 0 : -t;
          })(f)
        : Math.abs(f)),
    p
  );
}
function u7(e, t = S5) {
  return { type: `FeatureCollection`, features: e.map((e) => d7(e, t)) };
}
function d7(e, t = S5) {
  let n = {
    type: `Feature`,
    geometry: (function (e, t) {
      switch (e.type) {
        case `Point`:
          return { type: e.type, coordinates: f5(t.unprojectX(e.x), t.unprojectY(e.y), e.height) };
        case `MultiPoint`:
          return {
            type: e.type,
            coordinates: m7(e.geometry, e.worldOffset, 0, e.geometry.length, t, e.heights),
          };
        case `LineString`:
          return { type: e.type, coordinates: f7(e.geometry, e.worldOffset, t, e.heights)[0] };
        case `MultiLineString`:
        case `Polygon`:
          return { type: e.type, coordinates: f7(e.geometry, e.worldOffset, t, e.heights) };
        case `MultiPolygon`:
          return { type: e.type, coordinates: p7(e.geometry, e.worldOffset, t, e.heights) };
      }
    })(e, t),
    properties: e.tags,
  };
  return (e.id != null && (n.id = e.id), n);
}
function f7(e, t, n, r) {
  let i = [];
  for (let a = 0; a < e.length;) {
    let o = a + 2 + e[a] * 3;
    (i.push(m7(e, t, a + 2, o, n, r)), (a = o));
  }
  return i;
}
function p7(e, t, n, r) {
  let i = [];
  for (let a = 0; a < e.length;) {
    let o = a + 2 + e[a] * 3,
      s = m7(e, t, a + 2, o, n, r);
    (!u5(e[a + 1]) || !i.length ? i.push([s]) : i[i.length - 1].push(s), (a = o));
  }
  return i;
}
function m7(e, t, n, r, i, a) {
  let o = [];
  for (let s = n; s < r; s += 3)
    o.push(f5(i.unprojectX(e[s] + t), i.unprojectY(e[s + 1]), a?.[$(s)]));
  return o;
}
function h7(e, t, n, r, i, a, o, s) {
  if (((n /= t), (r /= t), a >= n && o < r)) return e;
  if (o < n || a >= r) return null;
  let c = [];
  for (let t of e) {
    if (t.type === `Point`) {
      let e = i === 0 ? t.x : t.y;
      e >= n && e < r && c.push(t);
      continue;
    }
    let e = i === 0 ? t.minX : t.minY,
      a = i === 0 ? t.maxX : t.maxY;
    e >= n && a < r
      ? c.push(t)
      : a < n || e >= r || (t.type === `MultiPoint` ? g7(t, c, n, r, i) : _7(t, c, n, r, i, s));
  }
  return c.length ? c : null;
}
function g7(e, t, n, r, i) {
  let a = e.geometry,
    o = e.worldOffset,
    s = i === 0 ? o : 0,
    c = 0,
    l = 0;
  for (let e = 0; e < a.length; e += 3) {
    let t = a[e + i] + s;
    t >= n && t <= r && (c++, (l = e));
  }
  if (!c) return;
  if (c === 1) {
    t.push(p5(e.id, a[l] + o, a[l + 1], e.tags, e.heights?.[$(l)]));
    return;
  }
  let u = new Float64Array(c * 3),
    d = e.heights && d5(u),
    f = 0;
  for (let t = 0; t < a.length; t += 3) {
    let c = a[t + i] + s;
    c >= n &&
      c <= r &&
      ((u[f] = a[t] + o),
      (u[f + 1] = a[t + 1]),
      (u[f + 2] = a[t + 2]),
      d && (d[$(f)] = e.heights[$(t)]),
      (f += 3));
  }
  t.push(l5(e.id, `MultiPoint`, u, e.tags, d));
}
function _7(e, t, n, r, i, a) {
  let o = e.geometry,
    s = e.worldOffset,
    c = e.type === `Polygon` || e.type === `MultiPolygon`,
    l = 0;
  for (let e = 0; e < o.length;) {
    let t = e + 2 + o[e] * 3;
    ((l += v7(o, s, e + 2, t, n, r, i, c)), (e = t));
  }
  if (!l) return;
  let u = a.lineMetrics && e.type === `LineString` ? e : null,
    d = [],
    f = new Float64Array(l),
    p = e.heights && d5(f),
    m = 0,
    h = !1;
  for (let t = 0; t < o.length;) {
    let a = t + 2 + o[t] * 3,
      l = o[t + 1];
    c && (u5(l) || (h = !1), h || (l = Math.abs(l)));
    let g = m;
    ((m = y7(o, s, t + 2, a, l, f, m, n, r, i, c, u, d, e.heights, p)) > g && (h = !0), (t = a));
  }
  if ((m < l && (f = f.subarray(0, m)), u)) {
    for (let n = 0, r = 0; n < f.length; r += 2) {
      let i = n + 2 + f[n] * 3,
        a = n === 0 && i === f.length,
        o = l5(e.id, `LineString`, a ? f : f.slice(n, i), e.tags, a ? p : p?.slice($(n + 2), $(i)));
      ((o.start = d[r]), (o.end = d[r + 1]), (o.size = u.size), t.push(o), (n = i));
    }
    return;
  }
  if (c) {
    t.push(l5(e.id, e.type, f, e.tags, p));
    return;
  }
  let g = 2 + f[0] * 3 === f.length;
  t.push(l5(e.id, g ? `LineString` : `MultiLineString`, f, e.tags, p));
}
function v7(e, t, n, r, i, a, o, s) {
  let c = o === 0 ? t : 0,
    l = 0,
    u = 0,
    d = 0;
  for (let t = n; t < r - 3; t += 3) {
    let n = e[t + o] + c,
      r = e[t + 3 + o] + c,
      f = !1;
    (n < i ? r >= i && d++ : n > a ? r <= a && d++ : d++,
      r < i && n >= i && (d++, (f = !0)),
      r > a && n <= a && (d++, (f = !0)),
      !s && f && ((u += d), l++, (d = 0)));
  }
  let f = e[r - 3 + o] + c;
  return (f >= i && f <= a && d++, s && d >= 2 && d++, d > 0 && ((u += d), l++), u * 3 + l * 2);
}
function y7(e, t, n, r, i, a, o, s, c, l, u, d, f, p, m) {
  let h = o;
  ((a[o + 1] = i), (o += 2));
  let g = o,
    _ = d ? d.start : 0,
    v = _,
    y,
    b;
  for (let x = n; x < r - 3; x += 3) {
    let n = e[x] + t,
      r = e[x + 1],
      S = e[x + 2],
      C = e[x + 3] + t,
      w = e[x + 4],
      T = l === 0 ? n : r,
      E = l === 0 ? C : w,
      D = !1;
    if (d) {
      let e = p ? (p[$(x + 3)] - p[$(x)]) / y5 : 0;
      y = Math.sqrt((n - C) ** 2 + (r - w) ** 2 + e ** 2);
    }
    (T < s
      ? E >= s && ((b = b7(a, o, n, r, C, w, s, l, x, p, m)), (o += 3), d && (v = _ + y * b))
      : T > c
        ? E <= c && ((b = b7(a, o, n, r, C, w, c, l, x, p, m)), (o += 3), d && (v = _ + y * b))
        : ((a[o] = n), (a[o + 1] = r), (a[o + 2] = S), m && (m[$(o)] = p[$(x)]), (o += 3)),
      E < s && T >= s && ((b = b7(a, o, n, r, C, w, s, l, x, p, m)), (o += 3), (D = !0)),
      E > c && T <= c && ((b = b7(a, o, n, r, C, w, c, l, x, p, m)), (o += 3), (D = !0)),
      !u &&
        D &&
        ((a[h] = (o - g) / 3),
        d && (f.push(v, _ + y * b), (v = d.start)),
        (h = o),
        (a[o + 1] = i),
        (g = o += 2)),
      d && (_ += y));
  }
  let x = r - 3,
    S = e[x] + t,
    C = e[x + 1],
    w = l === 0 ? S : C;
  return (
    w >= s &&
      w <= c &&
      ((a[o] = S), (a[o + 1] = C), (a[o + 2] = e[x + 2]), m && (m[$(o)] = p[$(x)]), (o += 3)),
    u &&
      o - g >= 6 &&
      (a[o - 3] !== a[g] || a[o - 2] !== a[g + 1]) &&
      ((a[o] = a[g]),
      (a[o + 1] = a[g + 1]),
      (a[o + 2] = a[g + 2]),
      m && (m[$(o)] = m[$(g)]),
      (o += 3)),
    o === g ? h : ((a[h] = (o - g) / 3), d && f.push(v, d.end), o)
  );
}
function b7(e, t, n, r, i, a, o, s, c, l, u) {
  let d;
  if (
    (s === 0
      ? ((d = (o - n) / (i - n)), (e[t] = o), (e[t + 1] = r + (a - r) * d))
      : ((d = (o - r) / (a - r)), (e[t] = n + (i - n) * d), (e[t + 1] = o)),
    (e[t + 2] = 1),
    u)
  ) {
    let e = l[$(c)],
      n = l[$(c + 3)];
    u[$(t)] = e + (n - e) * d;
  }
  return d;
}
function x7(e, t) {
  if (!t.wrap) return e;
  let n = t.buffer / t.extent,
    r = e,
    i = h7(e, 1, -1 - n, n, 0, -1, 2, t),
    a = h7(e, 1, 1 - n, 2 + n, 0, -1, 2, t);
  return (
    (!i && !a) ||
      ((r = h7(e, 1, -n, 1 + n, 0, -1, 2, t) || []),
      i && (r = S7(i, 1).concat(r)),
      a && (r = r.concat(S7(a, -1)))),
    r
  );
}
function S7(e, t) {
  let n = [];
  for (let r of e)
    r.type === `Point`
      ? n.push(p5(r.id, r.x + t, r.y, r.tags, r.height))
      : n.push({ ...r, minX: r.minX + t, maxX: r.maxX + t, worldOffset: r.worldOffset + t });
  return n;
}
function C7(e, t, n, r) {
  let i = !!t.newGeometry,
    a = E7(t);
  if (i) {
    let i = e[0],
      o = a ? e9(i.tags, t) : i.tags;
    return T7(i.id, t.newGeometry, o, n, r);
  }
  if (a) {
    let n = [];
    for (let r of e) {
      let e = { ...r };
      ((e.tags = e9(e.tags, t)), n.push(e));
    }
    return n;
  }
  return e;
}
function w7(e, t, n, r) {
  let i = r.get(e),
    a = E7(t) ? e9(i.properties, t) : i.properties;
  return t.newGeometry ? T7(e, t.newGeometry, a, n, r) : (r.set(e, { ...i, properties: a }), []);
}
function T7(e, t, n, r, i) {
  return x7(
    t7(
      {
        type: `FeatureCollection`,
        features: [{ type: `Feature`, id: e, geometry: t, properties: n }],
      },
      { ...r, promoteId: void 0, generateId: !1 },
      i,
    ),
    r,
  );
}
function E7(e) {
  return (
    e.removeAllProperties || e.removeProperties?.length > 0 || e.addOrUpdateProperties?.length > 0
  );
}
function e9(e, t) {
  if (t.removeAllProperties) return {};
  let n = { ...(e || {}) };
  if (t.removeProperties) for (let e of t.removeProperties) delete n[e];
  if (t.addOrUpdateProperties) for (let { key: e, value: r } of t.addOrUpdateProperties) n[e] = r;
  return n;
}
const t9 = {
    minZoom: 0,
    maxZoom: 16,
    minPoints: 2,
    radius: 40,
    extent: 512,
    nodeSize: 64,
    log: !1,
    generateId: !1,
    reduce: null,
    map: (e) => e,
    coordinates: `lngLat`,
    wrap: !0,
    height: !1,
  },
  n9 = 0x40000000;
function r9(e) {
  return (e - 0.5) * n9;
}
function i9(e) {
  return e / n9 + 0.5;
}
function a9(e) {
  return Math.abs(r9(e)) < 0x7fffffff;
}
var o9 = class {
  constructor(e) {
    ((this.options = s9(e)),
      (this.worldCoordinateHelper = w5(this.options.coordinates)),
      (this.trees = Array(this.options.maxZoom + 1)),
      (this.stride = this.options.reduce ? 5 : 4),
      (this.clusterProps = []),
      (this.points = []));
  }
  load(e) {
    let t = [];
    for (let n of e) {
      if (!n.geometry) continue;
      let e = n.geometry.type === `MultiPoint` ? n.geometry.coordinates : [n.geometry.coordinates];
      for (let [r, i, a] of e) {
        let [e, o] = [
          this.worldCoordinateHelper.projectX(r),
          this.worldCoordinateHelper.projectY(i),
        ];
        (this.options.wrap || d9(e, o)) &&
          t.push(p5(n.id, e, o, n.properties, this.options.height ? a || 0 : void 0));
      }
    }
    this.createIndex(t);
  }
  initialize(e) {
    let t = [];
    for (let n of e)
      if (n.type === `Point`) {
        if (!this.isClustered(n.x, n.y)) continue;
        t.push(n);
      } else if (n.type === `MultiPoint`)
        for (let e = 0; e < n.geometry.length; e += 3) {
          let r = n.geometry[e] + n.worldOffset,
            i = n.geometry[e + 1];
          this.isClustered(r, i) && t.push(p5(n.id, r, i, n.tags, n.heights?.[$(e)]));
        }
    this.createIndex(t);
  }
  isClustered(e, t) {
    return this.options.wrap ? e >= 0 && e < 1 : d9(e, t);
  }
  updateIndex(e, t, n) {
    ((this.options = s9({
      ...n.clusterOptions,
      coordinates: this.options.coordinates,
      wrap: this.options.wrap,
      height: this.options.height,
    })),
      this.initialize(e));
  }
  createIndex(e) {
    let { log: t, minZoom: n, maxZoom: r } = this.options;
    ((this.trees = Array(r + 1)),
      (this.stride = this.options.reduce ? 5 : 4),
      (this.clusterProps = []),
      t && console.time(`total time`));
    let i = `prepare ${e.length} points`;
    (t && console.time(i), (this.points = e));
    let a = this.stride,
      o = r + 1,
      s = new Int32Array(e.length * 2),
      c = new Int32Array(e.length * a),
      l = this.options.height ? new Float32Array(e.length) : void 0,
      u = 0;
    for (let t = 0; t < e.length; t++) {
      let n = e[t];
      if (!a9(n.x) || !a9(n.y)) continue;
      ((s[u * 2] = Math.round(r9(n.x))), (s[u * 2 + 1] = Math.round(r9(n.y))));
      let r = u * a;
      ((c[r + 0] = o),
        (c[r + 1] = t),
        (c[r + 2] = -1),
        (c[r + 3] = 1),
        l && (l[u] = n.height),
        u++);
    }
    let d = (this.trees[r + 1] = this.createTree(s, c, u, l));
    t && console.timeEnd(i);
    let f = new Int32Array(u * 2),
      p = new Int32Array(u * a),
      m = l && new Float32Array(u);
    for (let e = r; e >= n; e--) {
      let n = Date.now(),
        r = this.cluster(d, e, f, p, m);
      (this.isSameAsTree(d, p, r) ||
        (d = this.createTree(f.slice(0, r * 2), p.slice(0, r * a), r, m?.slice(0, r))),
        (this.trees[e] = d),
        t && console.log(`z%d: %d clusters in %dms`, e, d.numItems, Date.now() - n));
    }
    t && console.timeEnd(`total time`);
  }
  getClusters(e, t) {
    return (
      this.options.wrap
        ? this.options.coordinates === `unitSquare`
          ? this.getClustersAcrossEdge(e, t)
          : this.getClustersInternal(e, t)
        : this.getClustersInWorld(e, t)
    ).map((e) => d7(e, this.worldCoordinateHelper));
  }
  getClustersInWorld(e, t) {
    let n = this.options.coordinates !== `unitSquare`,
      r = this.worldCoordinateHelper.projectY(n ? Math.max(-90, Math.min(90, e[1])) : e[1]),
      i = this.worldCoordinateHelper.projectY(n ? Math.max(-90, Math.min(90, e[3])) : e[3]),
      a = Math.max(0, this.worldCoordinateHelper.projectX(e[0])),
      o = Math.min(1, this.worldCoordinateHelper.projectX(e[2]));
    return a > o ? [] : this.getClustersInRange([a, Math.min(r, i), o, Math.max(r, i)], t);
  }
  getClustersAcrossEdge([e, t, n, r], i) {
    if ((n < e && (n += 1), n - e >= 1)) return this.getClustersInRange([0, t, 1, r], i);
    let a = Math.floor(e),
      o = e - a,
      s = n - a;
    return s <= 1
      ? this.getClustersInRange([o, t, s, r], i)
      : this.getClustersInRange([o, t, 1, r], i).concat(
          this.getClustersInRange([0, t, s - 1, r], i),
        );
  }
  getClustersInternal(e, t) {
    let n = ((((e[0] + 180) % 360) + 360) % 360) - 180,
      r = Math.max(-90, Math.min(90, e[1])),
      i = e[2] === 180 ? 180 : ((((e[2] + 180) % 360) + 360) % 360) - 180,
      a = Math.max(-90, Math.min(90, e[3]));
    if (e[2] - e[0] >= 360) ((n = -180), (i = 180));
    else if (n > i) {
      let e = this.getClustersInternal([n, r, 180, a], t),
        o = this.getClustersInternal([-180, r, i, a], t);
      return e.concat(o);
    }
    return this.getClustersInRange(
      [
        this.worldCoordinateHelper.projectX(n),
        this.worldCoordinateHelper.projectY(a),
        this.worldCoordinateHelper.projectX(i),
        this.worldCoordinateHelper.projectY(r),
      ],
      t,
    );
  }
  getClustersInRange([e, t, n, r], i) {
    let a = this.trees[this.limitZoom(i)],
      o = a.range(r9(e), r9(t), r9(n), r9(r)),
      s = a.flatCoords,
      c = a.flatData,
      l = [];
    for (let e of o) {
      let t = this.stride * e;
      l.push(
        c[t + 3] > 1
          ? c9(s, e, c, t, this.clusterProps, a.flatHeights?.[e])
          : this.points[c[t + 1]],
      );
    }
    return l;
  }
  getChildren(e) {
    let t = this.getOriginId(e),
      n = this.getOriginZoom(e),
      r = /* @__PURE__ */ Error(`No cluster with the specified id: ` + e),
      i = this.trees[n];
    if (!i) throw r;
    let a = i.flatCoords,
      o = i.flatData;
    if (t >= i.numItems) throw r;
    let s = (this.options.radius / (this.options.extent * 2 ** (n - 1))) * n9,
      c = a[t * 2],
      l = a[t * 2 + 1],
      u = i.within(c, l, s),
      d = [];
    for (let t of u) {
      let n = t * this.stride;
      o[n + 2] === e &&
        d.push(
          o[n + 3] > 1
            ? l9(a, t, o, n, this.clusterProps, this.worldCoordinateHelper, i.flatHeights?.[t])
            : d7(this.points[o[n + 1]], this.worldCoordinateHelper),
        );
    }
    if (d.length === 0) throw r;
    return d;
  }
  getLeaves(e, t, n) {
    ((t ||= 10), (n ||= 0));
    let r = [];
    return (this.appendLeaves(r, e, t, n, 0), r);
  }
  getTile(e, t, n) {
    let r = this.trees[this.limitZoom(e)];
    if (!r) return null;
    let i = 2 ** e;
    if (n < 0 || n >= i || (!this.options.wrap && (t < 0 || t >= i))) return null;
    this.options.wrap && (t = ((t % i) + i) % i);
    let { extent: a, radius: o } = this.options,
      s = o / a,
      c = r9((n - s) / i),
      l = r9((n + 1 + s) / i),
      u = { features: [] };
    return (
      this.addTileFeatures(r.range(r9((t - s) / i), c, r9((t + 1 + s) / i), l), r, t, n, i, u),
      this.options.wrap &&
        t === 0 &&
        this.addTileFeatures(r.range(r9(1 - s / i), c, r9(1), l), r, i, n, i, u),
      this.options.wrap &&
        t === i - 1 &&
        this.addTileFeatures(r.range(r9(0), c, r9(s / i), l), r, -1, n, i, u),
      u
    );
  }
  getClusterExpansionZoom(e) {
    return this.getOriginZoom(e);
  }
  appendLeaves(e, t, n, r, i) {
    let a = this.getChildren(t);
    for (let t of a) {
      let a = t.properties;
      if (
        (a?.cluster
          ? i + a.point_count <= r
            ? (i += a.point_count)
            : (i = this.appendLeaves(e, a.cluster_id, n, r, i))
          : i < r
            ? i++
            : e.push(t),
        e.length === n)
      )
        break;
    }
    return i;
  }
  createTree(e, t, n, r) {
    let i = new r5(n, this.options.nodeSize, Int32Array);
    for (let t = 0; t < n; t++) i.add(e[t * 2], e[t * 2 + 1]);
    return (
      i.finish(),
      (i.flatCoords = e),
      (i.flatData = t),
      (i.flatHeights = r),
      (i.data = null),
      i
    );
  }
  isSameAsTree(e, t, n) {
    if (n !== e.numItems) return !1;
    let r = e.flatData;
    for (let e = 1; e < n * this.stride; e += this.stride) if (t[e] !== r[e]) return !1;
    return !0;
  }
  addTileFeatures(e, t, n, r, i, a) {
    let o = t.flatCoords,
      s = t.flatData;
    for (let c of e) {
      let e = c * this.stride,
        l = s[e + 3] > 1,
        u,
        d,
        f;
      if (l) ((u = u9(s, e, this.clusterProps)), (d = i9(o[c * 2])), (f = i9(o[c * 2 + 1])));
      else {
        let t = this.points[s[e + 1]];
        ((u = t.tags), (d = t.x), (f = t.y));
      }
      let p = {
          type: 1,
          geometry: [
            f5(
              Math.round(this.options.extent * (d * i - n)),
              Math.round(this.options.extent * (f * i - r)),
              t.flatHeights?.[c],
            ),
          ],
          tags: u,
        },
        m;
      ((m = l || this.options.generateId ? s[e + 1] : this.points[s[e + 1]].id) != null &&
        (p.id = m),
        a.features.push(p));
    }
  }
  limitZoom(e) {
    return Math.max(this.options.minZoom, Math.min(Math.floor(+e), this.options.maxZoom + 1));
  }
  cluster(e, t, n, r, i) {
    let { radius: a, extent: o, reduce: s, minPoints: c, maxZoom: l } = this.options,
      u = (a / (o * 2 ** t)) * n9,
      d = l + 1,
      f = e.flatCoords,
      p = e.flatData,
      m = e.flatHeights,
      h = this.stride,
      g = new Uint32Array(e.numItems),
      _ = 0;
    for (let a = 0; a < e.numItems; a++) {
      let o = a * h;
      if (p[o + 0] <= t) continue;
      p[o + 0] = t;
      let l = f[a * 2],
        v = f[a * 2 + 1],
        y = e.withinInto(l, v, u, g),
        b = p[o + 3],
        x = b;
      for (let e = 0; e < y; e++) {
        let n = g[e] * h;
        p[n + 0] > t && (x += p[n + 3]);
      }
      if (x > b && x >= c) {
        let e = l * b,
          c = v * b,
          u = m ? m[a] * b : 0,
          S,
          C = -1,
          w = (a << 5) + (t + 1) + this.points.length;
        for (let n = 0; n < y; n++) {
          let r = g[n],
            i = r * h;
          if (p[i + 0] <= t) continue;
          p[i + 0] = t;
          let a = p[i + 3];
          ((e += f[r * 2] * a),
            (c += f[r * 2 + 1] * a),
            m && (u += m[r] * a),
            (p[i + 2] = w),
            s &&
              (S ||
                ((S = this.map(p, o, !0)),
                (C = this.clusterProps.length),
                this.clusterProps.push(S)),
              s(S, this.map(p, i))));
        }
        ((p[o + 2] = w),
          (n[_ * 2] = Math.round(e / x)),
          (n[_ * 2 + 1] = Math.round(c / x)),
          i && (i[_] = u / x));
        let T = _ * h;
        ((r[T + 0] = d), (r[T + 1] = w), (r[T + 2] = -1), (r[T + 3] = x), s && (r[T + 4] = C), _++);
      } else {
        ((n[_ * 2] = l), (n[_ * 2 + 1] = v), i && (i[_] = m[a]));
        for (let e = 0; e < h; e++) r[_ * h + e] = p[o + e];
        if ((_++, x > 1))
          for (let e = 0; e < y; e++) {
            let a = g[e],
              o = a * h;
            if (!(p[o + 0] <= t)) {
              ((p[o + 0] = t),
                (n[_ * 2] = f[a * 2]),
                (n[_ * 2 + 1] = f[a * 2 + 1]),
                i && (i[_] = m[a]));
              for (let e = 0; e < h; e++) r[_ * h + e] = p[o + e];
              _++;
            }
          }
      }
    }
    return _;
  }
  getOriginId(e) {
    return (e - this.points.length) >> 5;
  }
  getOriginZoom(e) {
    return (e - this.points.length) % 32;
  }
  map(e, t, n) {
    if (e[t + 3] > 1) {
      let r = this.clusterProps[e[t + 4]];
      return n ? Object.assign({}, r) : r;
    }
    let r = this.points[e[t + 1]].tags,
      i = this.options.map(r);
    return n && i === r ? Object.assign({}, i) : i;
  }
};
function s9(e) {
  let t = Object.assign(Object.create(t9), e);
  return ((t.minZoom = Math.min(t.minZoom, 30)), (t.maxZoom = Math.min(t.maxZoom, 30)), t);
}
function c9(e, t, n, r, i, a) {
  return p5(n[r + 1], i9(e[t * 2]), i9(e[t * 2 + 1]), u9(n, r, i), a);
}
function l9(e, t, n, r, i, a, o) {
  return {
    type: `Feature`,
    id: n[r + 1],
    properties: u9(n, r, i),
    geometry: {
      type: `Point`,
      coordinates: f5(a.unprojectX(i9(e[t * 2])), a.unprojectY(i9(e[t * 2 + 1])), o),
    },
  };
}
function u9(e, t, n) {
  let r = e[t + 3],
    i = r >= 1e4 ? `${Math.round(r / 1e3)}k` : r >= 1e3 ? `${Math.round(r / 100) / 10}k` : r,
    a = e[t + 4],
    o = a === -1 ? {} : Object.assign({}, n[a]);
  return Object.assign(o, {
    cluster: !0,
    cluster_id: e[t + 1],
    point_count: r,
    point_count_abbreviated: i,
  });
}
function d9(e, t) {
  return e >= 0 && e <= 1 && t >= 0 && t <= 1;
}
const f9 = `geojsonvt_clip_start`,
  p9 = `geojsonvt_clip_end`;
function m9(e) {
  return e.extent + e.buffer <= 32767 ? Int16Array : Int32Array;
}
function h9(e, t, n, r, i, a = m9(i)) {
  let o = t === i.maxZoom ? 0 : i.tolerance / ((1 << t) * i.extent),
    s = {
      features: [],
      source: null,
      x: n,
      y: r,
      z: t,
      minX: 2,
      minY: 1,
      maxX: -1,
      maxY: 0,
      numPoints: 0,
      numSimplified: 0,
      numFeatures: e.length,
    },
    c = { z2: 1 << t, tx: n, ty: r, extent: i.extent, CoordArray: a };
  for (let t of e) g9(s, t, o, i, c);
  return s;
}
function g9(e, t, n, r, i) {
  t.type === `Point`
    ? (function (e, t, n) {
        ((e.minX = Math.min(e.minX, t.x)),
          (e.minY = Math.min(e.minY, t.y)),
          (e.maxX = Math.max(e.maxX, t.x)),
          (e.maxY = Math.max(e.maxY, t.y)),
          e.numPoints++,
          e.numSimplified++);
        let r = { type: 4, tags: t.tags || null, x: y9(t.x, n.tx, n), y: y9(t.y, n.ty, n) };
        (t.height !== void 0 && (r.height = t.height),
          t.id !== null && (r.id = t.id),
          e.features.push(r));
      })(e, t, i)
    : ((e.minX = Math.min(e.minX, t.minX)),
      (e.minY = Math.min(e.minY, t.minY)),
      (e.maxX = Math.max(e.maxX, t.maxX)),
      (e.maxY = Math.max(e.maxY, t.maxY)),
      t.type === `MultiPoint`
        ? (function (e, t, n) {
            let r = t.geometry.length / 3;
            if (!r) return;
            let i = b9(t.geometry, t.worldOffset, n);
            ((e.numPoints += r), (e.numSimplified += r));
            let a = { type: 1, tags: t.tags || null, geometry: i };
            (t.heights && (a.heights = t.heights),
              t.id !== null && (a.id = t.id),
              e.features.push(a));
          })(e, t, i)
        : (function (e, t, n, r, i) {
            let a = t.type === `Polygon` || t.type === `MultiPolygon`,
              o = t.geometry,
              s = [],
              c = t.heights ? [] : void 0;
            for (let r = 0; r < o.length;) {
              let l = r + 2 + o[r] * 3;
              (_9(s, o, t.worldOffset, r + 2, l, o[r + 1], e, n, a, i, t.heights, c), (r = l));
            }
            if (!s.length) return;
            let l = t.tags || null;
            if (t.type === `LineString` && r.lineMetrics) {
              l = {};
              for (let e in t.tags) l[e] = t.tags[e];
              ((l[f9] = t.start / t.size), (l[p9] = t.end / t.size));
            }
            let u = { type: a ? 3 : 2, tags: l, geometry: s };
            (c && (u.heights = c), t.id !== null && (u.id = t.id), e.features.push(u));
          })(e, t, n, r, i));
}
function _9(e, t, n, r, i, a, o, s, c, l, u, d) {
  let f = s * s,
    p = (i - r) / 3;
  if (((o.numPoints += p), s > 0 && Math.abs(a) < (c ? f : s))) return;
  let m = i - 3;
  for (; m > r && s > 0 && t[m + 2] <= f;) m -= 3;
  let h = t[m] + n,
    g = t[m + 1],
    _ = 0,
    v = 0;
  for (let e = r; e < i; e += 3)
    (s === 0 || t[e + 2] > f) &&
      ((_ += (t[e] + n - h) * (t[e + 1] + g)), (h = t[e] + n), (g = t[e + 1]), v++);
  o.numSimplified += v;
  let y = c && _ > 0 == !u5(a),
    b = u && new Float32Array(v),
    x = v9(t, n, r, i, s, v, y, l, u, b);
  (c &&
    (function (e, t, n, r, i, a, o) {
      let s = i * i,
        c = a ? -3 : 3,
        l = 0,
        u = 0,
        d = 0,
        f = 0,
        p = 0,
        m = 0,
        h = 0,
        g = 0,
        _ = 0;
      for (let v = a ? r - 3 : n; v >= n && v < r; v += c)
        if (!(i > 0 && !(e[v + 2] > s))) {
          if (_ === 0) ((l = e[v] + t), (u = e[v + 1]));
          else {
            let n = e[v] + t - l,
              r = e[v + 1] - u,
              i = o[_] - o[0],
              a = o[_ + 1] - o[1];
            ((h += d * r - n * f), (g += p * a - i * m), (d = n), (f = r), (p = i), (m = a));
          }
          _ += 2;
        }
      return h * g < 0;
    })(t, n, r, i, s, y, x) &&
    ((function (e) {
      for (let t = 0, n = e.length - 2; t < n; t += 2, n -= 2) {
        let r = e[t],
          i = e[t + 1];
        ((e[t] = e[n]), (e[t + 1] = e[n + 1]), (e[n] = r), (e[n + 1] = i));
      }
    })(x),
    b?.reverse()),
    e.push(x),
    b && d.push(b));
}
function v9(e, t, n, r, i, a, o, s, c, l, u = s.CoordArray) {
  let d = i * i,
    f = u === Int16Array ? 32767 : 0x7fffffff,
    p = new u(a * 2),
    m = o ? p.length - 2 : 0;
  for (let h = n; h < r; h += 3)
    if (i === 0 || e[h + 2] > d) {
      let d = y9(e[h] + t, s.tx, s),
        g = y9(e[h + 1], s.ty, s);
      if (u !== Float64Array && !(Math.abs(d) <= f && Math.abs(g) <= f))
        return v9(e, t, n, r, i, a, o, s, c, l, Float64Array);
      ((p[m] = d), (p[m + 1] = g), l && (l[m / 2] = c[$(h)]), (m += o ? -2 : 2));
    }
  return p;
}
function y9(e, t, n) {
  return Math.round(n.extent * (e * n.z2 - t));
}
function b9(e, t, n, r = n.CoordArray) {
  let i = r === Int16Array ? 32767 : 0x7fffffff,
    a = new r((e.length / 3) * 2);
  for (let o = 0, s = 0; o < e.length; o += 3, s += 2) {
    let c = y9(e[o] + t, n.tx, n),
      l = y9(e[o + 1], n.ty, n);
    if (r !== Float64Array && !(Math.abs(c) <= i && Math.abs(l) <= i))
      return b9(e, t, n, Float64Array);
    ((a[s] = c), (a[s + 1] = l));
  }
  return a;
}
function x9(e) {
  let t = [];
  for (let n of e.features) t.push(S9(n));
  return { features: t };
}
function S9(e) {
  let t;
  return (
    (t =
      e.type === 4
        ? { type: 1, tags: e.tags, geometry: [f5(e.x, e.y, e.height)] }
        : e.type === 1
          ? { type: 1, tags: e.tags, geometry: C9(e.geometry, e.heights) }
          : {
              type: e.type,
              tags: e.tags,
              geometry: e.geometry.map((t, n) => C9(t, e.heights?.[n])),
            }),
    e.id !== void 0 && (t.id = e.id),
    t
  );
}
function C9(e, t) {
  let n = [];
  for (let r = 0; r < e.length; r += 2) n.push(t ? [e[r], e[r + 1], t[r / 2]] : [e[r], e[r + 1]]);
  return n;
}
var w9 = class {
  constructor(e) {
    ((this.options = e),
      (this.total = 0),
      (this.stats = {}),
      (this.tiles = {}),
      (this.tileCoords = []),
      (this.stats = {}),
      (this.total = 0));
  }
  initialize(e) {
    (this.splitTile(this.clipToWorld(e), 0, 0, 0),
      this.options.debug &&
        (e.length &&
          console.log(
            `features: %d, points: %d`,
            this.tiles[0].numFeatures,
            this.tiles[0].numPoints,
          ),
        console.timeEnd(`generate tiles`),
        console.log(`tiles generated:`, this.total, JSON.stringify(this.stats))));
  }
  updateIndex(e, t, n) {
    (n.debug > 1 && (console.log(`invalidating tiles`), console.time(`invalidating`)),
      this.invalidateTiles(t),
      n.debug > 1 && console.timeEnd(`invalidating`));
    let [r, i, a] = [0, 0, 0],
      o = this.clipToWorld(e),
      s = h9(o, r, i, a, n);
    s.source = o;
    let c = T9(r, i, a);
    if (((this.tiles[c] = s), this.tileCoords.push({ z: r, x: i, y: a, id: c }), n.debug)) {
      let e = `z${r}`;
      ((this.stats[e] = (this.stats[e] || 0) + 1), this.total++);
    }
  }
  getClusterExpansionZoom(e) {
    return null;
  }
  getChildren(e) {
    return null;
  }
  getLeaves(e, t, n) {
    return null;
  }
  getTile(e, t, n) {
    let { debug: r } = this.options,
      i = 1 << e;
    if (!this.options.wrap && (t < 0 || t >= i)) return null;
    t = (t + i) & (i - 1);
    let a = T9(e, t, n);
    if (this.tiles[a]) return x9(this.tiles[a]);
    r > 1 && console.log(`drilling down to z%d-%d-%d`, e, t, n);
    let o = e,
      s = t,
      c = n,
      l;
    for (; !l && o > 0;) (o--, (s >>= 1), (c >>= 1), (l = this.tiles[T9(o, s, c)]));
    return !l?.source ||
      (r > 1 &&
        (console.log(`found parent tile z%d-%d-%d`, o, s, c), console.time(`drilling down`)),
      this.splitTile(l.source, o, s, c, e, t, n),
      r > 1 && console.timeEnd(`drilling down`),
      !this.tiles[a])
      ? null
      : x9(this.tiles[a]);
  }
  clipToWorld(e) {
    let { wrap: t, coordinates: n } = this.options;
    if (t && n !== `unitSquare`) return e;
    let r = this.options.buffer / this.options.extent;
    return (
      h7(
        t ? e : h7(e, 1, -r, 1 + r, 0, -1 / 0, 1 / 0, this.options) || [],
        1,
        -r,
        1 + r,
        1,
        -1 / 0,
        1 / 0,
        this.options,
      ) || []
    );
  }
  splitTile(e, t, n, r, i, a, o) {
    let s = [e, t, n, r],
      c = this.options,
      l = c.debug;
    for (; s.length;) {
      ((r = s.pop()), (n = s.pop()), (t = s.pop()), (e = s.pop()));
      let u = 1 << t,
        d = T9(t, n, r),
        f = this.tiles[d];
      if (
        !f &&
        (l > 1 && console.time(`creation`),
        (f = this.tiles[d] = h9(e, t, n, r, c)),
        this.tileCoords.push({ z: t, x: n, y: r, id: d }),
        l)
      ) {
        l > 1 &&
          (console.log(
            `tile z%d-%d-%d (features: %d, points: %d, simplified: %d)`,
            t,
            n,
            r,
            f.numFeatures,
            f.numPoints,
            f.numSimplified,
          ),
          console.timeEnd(`creation`));
        let e = `z${t}`;
        ((this.stats[e] = (this.stats[e] || 0) + 1), this.total++);
      }
      if (((f.source = e), i == null)) {
        if (t === c.indexMaxZoom || f.numPoints <= c.indexMaxPoints) continue;
      } else if (t === c.maxZoom || t === i) continue;
      else if (i != null) {
        let e = i - t;
        if (n !== a >> e || r !== o >> e) continue;
      }
      if (((f.source = null), !e.length)) continue;
      l > 1 && console.time(`clipping`);
      let p = (0.5 * c.buffer) / c.extent,
        m = 0.5 - p,
        h = 0.5 + p,
        g = 1 + p,
        _ = null,
        v = null,
        y = null,
        b = null,
        x = h7(e, u, n - p, n + h, 0, f.minX, f.maxX, c),
        S = h7(e, u, n + m, n + g, 0, f.minX, f.maxX, c);
      (x &&
        ((_ = h7(x, u, r - p, r + h, 1, f.minY, f.maxY, c)),
        (v = h7(x, u, r + m, r + g, 1, f.minY, f.maxY, c))),
        S &&
          ((y = h7(S, u, r - p, r + h, 1, f.minY, f.maxY, c)),
          (b = h7(S, u, r + m, r + g, 1, f.minY, f.maxY, c))),
        l > 1 && console.timeEnd(`clipping`),
        s.push(_ || [], t + 1, n * 2, r * 2),
        s.push(v || [], t + 1, n * 2, r * 2 + 1),
        s.push(y || [], t + 1, n * 2 + 1, r * 2),
        s.push(b || [], t + 1, n * 2 + 1, r * 2 + 1));
    }
  }
  invalidateTiles(e) {
    if (!e.length) return;
    let t = this.options,
      { debug: n } = t,
      r = 1 / 0,
      i = -1 / 0,
      a = 1 / 0,
      o = -1 / 0;
    for (let t of e)
      ((r = Math.min(r, m5(t))),
        (i = Math.max(i, g5(t))),
        (a = Math.min(a, h5(t))),
        (o = Math.max(o, _5(t))));
    let s = t.buffer / t.extent,
      c = /* @__PURE__ */ new Set();
    for (let t in this.tiles) {
      let l = this.tiles[t],
        u = 1 << l.z,
        d = (l.x - s) / u,
        f = (l.x + 1 + s) / u,
        p = (l.y - s) / u,
        m = (l.y + 1 + s) / u;
      if (i < d || r >= f || o < p || a >= m) continue;
      let h = !1;
      for (let t of e)
        if (g5(t) >= d && m5(t) < f && _5(t) >= p && h5(t) < m) {
          h = !0;
          break;
        }
      if (h) {
        if (n) {
          n > 1 &&
            console.log(
              `invalidate tile z%d-%d-%d (features: %d, points: %d, simplified: %d)`,
              l.z,
              l.x,
              l.y,
              l.numFeatures,
              l.numPoints,
              l.numSimplified,
            );
          let e = `z${l.z}`;
          ((this.stats[e] = (this.stats[e] || 0) - 1), this.total--);
        }
        (delete this.tiles[t], c.add(t));
      }
    }
    c.size && (this.tileCoords = this.tileCoords.filter((e) => !c.has(e.id)));
  }
};
function T9(e, t, n) {
  return ((1 << e) * n + t) * 32 + e;
}
const E9 = {
  maxZoom: 14,
  indexMaxZoom: 5,
  indexMaxPoints: 1e5,
  tolerance: 3,
  extent: 4096,
  buffer: 64,
  lineMetrics: !1,
  promoteId: null,
  generateId: !1,
  updateable: !1,
  cluster: !1,
  clusterOptions: t9,
  debug: 0,
  coordinates: `lngLat`,
  wrap: !0,
  height: !1,
};
var eS = class {
    constructor(e, t) {
      let n = (this.options = Object.assign({}, E9, t));
      this.worldCoordinateHelper = w5(n.coordinates);
      let r = n.debug;
      if ((r && console.time(`preprocess data`), n.maxZoom < 0 || n.maxZoom > 24))
        throw Error(`maxZoom should be in the 0-24 range`);
      if (n.promoteId && n.generateId)
        throw Error(`promoteId and generateId cannot be used together.`);
      (n.updateable && (this.unlocated = /* @__PURE__ */ new Map()),
        (this.nextId = e.type === `FeatureCollection` ? e.features.length : 1));
      let i = t7(e, n, this.unlocated);
      (r &&
        (console.timeEnd(`preprocess data`),
        console.log(`index: maxZoom: %d, maxPoints: %d`, n.indexMaxZoom, n.indexMaxPoints),
        console.time(`generate tiles`)),
        (i = x7(i, n)),
        n.updateable && (this.source = i),
        this.initializeIndex(i, n));
    }
    initializeIndex(e, t) {
      ((this.tileIndex = t.cluster
        ? new o9({
            ...t.clusterOptions,
            coordinates: t.coordinates,
            wrap: t.wrap,
            height: t.height,
          })
        : new w9(t)),
        e.length && this.tileIndex.initialize(e));
    }
    getTile(e, t, n) {
      return (
        (e = +e),
        (t = +t),
        (n = +n),
        e < 0 || e > 24 ? null : this.tileIndex.getTile(e, t, n)
      );
    }
    updateData(e, t) {
      let n = this.options;
      if (!n.updateable)
        throw Error('to update tile geojson `updateable` option must be set to true');
      n.generateId && e.add && (e = { ...e, add: e.add.map((e) => ({ ...e, id: this.nextId++ })) });
      let { affected: r, source: i } = (function (e, t, n, r) {
        let i = (function (e, t) {
            return e
              ? {
                  removeAll: e.removeAll,
                  remove: new Set(e.remove || []),
                  add: new Map(
                    e.add?.map((e) => [t.promoteId ? e.properties?.[t.promoteId] : e.id, e]),
                  ),
                  update: new Map(e.update?.map((e) => [e.id, e])),
                }
              : {
                  remove: /* @__PURE__ */ new Set(),
                  add: /* @__PURE__ */ new Map(),
                  update: /* @__PURE__ */ new Map(),
                };
          })(t, n),
          a = [];
        if ((i.removeAll && ((a = e), (e = []), r?.clear()), i.remove.size || i.add.size)) {
          for (let e of i.remove) r?.delete(e);
          let t = [];
          for (let n of e) (i.remove.has(n.id) || i.add.has(n.id)) && t.push(n);
          if (t.length) {
            a = a.concat(t);
            let n = new Set(t.map((e) => e.id));
            e = e.filter((e) => !n.has(e.id));
          }
          if (i.add.size) {
            let t = t7(
              { type: `FeatureCollection`, features: Array.from(i.add.values()) },
              { ...n, generateId: !1 },
              r,
            );
            ((t = x7(t, n)), (a = a.concat(t)), (e = e.concat(t)));
          }
        }
        if (i.update.size) {
          let t = /* @__PURE__ */ new Map(),
            o = [];
          for (let n of e)
            i.update.has(n.id) ? t.set(n.id, [...(t.get(n.id) || []), n]) : o.push(n);
          for (let [e, s] of i.update) {
            let i = t.get(e);
            if (!i || i.length === 0) {
              if (!r?.has(e)) continue;
              let t = w7(e, s, n, r);
              ((a = a.concat(t)), (o = o.concat(t)));
              continue;
            }
            let c = C7(i, s, n, r);
            ((a = a.concat(i, c)), (o = o.concat(c)));
          }
          e = o;
        }
        return { affected: a, source: e };
      })(this.source, e, n, this.unlocated);
      (t && ({ affected: r, source: i } = this.filterUpdate(i, r, t)),
        r.length && ((this.source = i), this.tileIndex.updateIndex(i, r, n)));
    }
    filterUpdate(e, t, n) {
      let r = /* @__PURE__ */ new Set();
      for (let i of e)
        i.id != null && (n(d7(i, this.worldCoordinateHelper)) || (t.push(i), r.add(i.id)));
      e = e.filter((e) => !r.has(e.id));
      for (let [e, t] of this.unlocated ?? []) t.geometry && !n(t) && this.unlocated.delete(e);
      return { affected: t, source: e };
    }
    getData() {
      if (!this.options.updateable)
        throw Error('to retrieve data the `updateable` option must be set to true');
      return u7(this.source, this.worldCoordinateHelper);
    }
    updateClusterOptions(e, t) {
      if (!this.options.updateable)
        throw Error('to update cluster options the `updateable` option must be set to true');
      let n = this.options.cluster;
      ((this.options.cluster = e),
        (this.options.clusterOptions = t),
        n == e
          ? this.tileIndex.updateIndex(this.source, [], this.options)
          : this.initializeIndex(this.source, this.options));
    }
    getClusterExpansionZoom(e) {
      return this.tileIndex.getClusterExpansionZoom(e);
    }
    getClusterChildren(e) {
      return this.tileIndex.getChildren(e);
    }
    getClusterLeaves(e, t, n) {
      return this.tileIndex.getLeaves(e, t, n);
    }
  },
  tS = class {
    constructor(e, t) {
      ((this.feature = e),
        (this.type = e.type),
        (this.properties = e.tags ?? {}),
        (this.extent = t));
      let n = typeof e.id == `string` ? parseInt(e.id, 10) : e.id;
      this.id = Number.isNaN(n) ? void 0 : n;
    }
    loadGeometry() {
      return this.rings().map((e) => e.map((e) => new c(e[0], e[1])));
    }
    loadHeights() {
      let e = this.rings();
      if (e[0]?.[0]?.length === 3) return e.map((e) => e.map((e) => e[2]));
    }
    rings() {
      return this.feature.type === 1 ? [this.feature.geometry] : this.feature.geometry;
    }
  },
  nS = class {
    constructor(e, t, n, r) {
      ((this.name = e),
        (this.version = n),
        (this.extent = r),
        (this.features = t.features),
        (this.length = t.features.length));
    }
    feature(e) {
      let t = this.features[e];
      if (!t) throw Error(`feature index out of bounds`);
      return new tS(t, this.extent);
    }
  },
  rS = class {
    constructor(e, t = {}) {
      this.layers = {};
      let { version: n = 2, extent: r = 4096 } = t;
      for (let [t, i] of Object.entries(e)) this.layers[t] = new nS(t, i, n, r);
    }
  };
const iS = Math.cos((Math.PI / 180) * 37.5),
  aS = [1];
function oS(e, t) {
  let n = t.x * e.x + t.y * e.y,
    r = t.sub(e.mult(n)),
    i = Math.sqrt(3),
    a = r.mag();
  return (a > i && r._mult(i / a), r._add(e));
}
function sS(e, t) {
  return (
    e.x * t.x < 0 ||
    e.y * t.y < 0 ||
    (e.x - 8192) * (t.x - 8192) < 0 ||
    (e.y - 8192) * (t.y - 8192) < 0
  );
}
const cS = 2 ** 14 / 0.5;
var lS = class {
  constructor(e) {
    ((this.bucket = e), (this.hasDependencies = !1), (this.patternFeatures = []));
  }
  populate(e, t, n) {
    this.hasDependencies =
      db(`line`, this.bucket.layers, t) || this.hasLineDasharray(this.bucket.layers);
    let r = this.bucket.layers[0].layout.get(`line-sort-key`),
      i = !r.isConstant(),
      a = [],
      o = new W(this.bucket.zoom),
      s = this.bucket.layers[0]._featureFilter.needGeometry;
    for (let { feature: c, id: l, index: u, sourceLayerIndex: d } of e) {
      let e = T_(c, s);
      if (!this.bucket.layers[0]._featureFilter.filter(o, e, n)) continue;
      let f = i ? r.evaluate(e, {}, n) : void 0,
        p = {
          id: l,
          properties: c.properties,
          type: c.type,
          sourceLayerIndex: d,
          index: u,
          geometry: s ? e.geometry : w_(c),
          heights: `loadHeights` in c ? c.loadHeights() : void 0,
          patterns: {},
          dashes: {},
          sortKey: f,
        };
      i ? a.push(p) : this.addBucketFeature(p, c, t, n);
    }
    if (i) {
      a.sort((e, t) => e.sortKey - t.sortKey);
      for (let r of a) this.addBucketFeature(r, e[r.index].feature, t, n);
    }
  }
  addBucketFeature(e, t, n, r) {
    let { geometry: i, index: a, sourceLayerIndex: o } = e;
    (this.hasDependencies
      ? (db(`line`, this.bucket.layers, n)
          ? fb(`line`, this.bucket.layers, e, { zoom: this.bucket.zoom }, n)
          : this.hasLineDasharray(this.bucket.layers) &&
            this.addLineDashDependencies(this.bucket.layers, e, this.bucket.zoom, n),
        this.patternFeatures.push(e))
      : this.addFeature(e, i, a, r, {}, {}, n.subdivisionGranularity),
      n.featureIndex.insert(t, i, a, o, this.bucket.index));
  }
  build(e) {
    if (!this.hasDependencies) return this.bucket;
    let { options: t, canonical: n, patternPositions: r, dashPositions: i } = e;
    for (let e of this.patternFeatures)
      this.addFeature(e, e.geometry, e.index, n, r, i, t.subdivisionGranularity);
    return this.bucket;
  }
  lineFeatureClips(e) {
    if (
      e.properties &&
      Object.hasOwn(e.properties, `geojsonvt_clip_start`) &&
      Object.hasOwn(e.properties, `geojsonvt_clip_end`)
    )
      return { start: +e.properties[f9], end: +e.properties[p9] };
  }
  addFeature(e, t, n, r, i, a, o) {
    let s = this.bucket.layers[0].layout,
      c = s.get(`line-join`).evaluate(e, {}),
      l = s.get(`line-cap`).evaluate(e, {}),
      u = s.get(`line-miter-limit`).evaluate(e, {}),
      d = s.get(`line-round-limit`).evaluate(e, {});
    this.lineClips = this.lineFeatureClips(e);
    for (let [n, i] of t.entries()) {
      let t = this.bucket.layoutVertexArray.length;
      (this.addLine(i, e, c, l, u, d, r, o, e.heights?.[n]),
        this.bucket.offsetDistanceArray && this.addOffsetDistances(t));
    }
    this.bucket.programConfigurations.populatePaintArrays(
      this.bucket.layoutVertexArray.length,
      e,
      n,
      { imagePositions: i, dashPositions: a, canonical: r },
    );
  }
  addLine(e, t, n, r, i, a, o, s, c) {
    ((this.distance = 0), (this.scaledDistance = 0), (this.totalDistance = 0), (this.height = 0));
    let l = o ? s.line.getGranularityForZoomLevel(o.z) : 1;
    if (c) {
      this.bucket.heightArray ??= new im();
      let t = this.bucket.heightMode === `ground` ? 64 : 1;
      ({ vertices: e, heights: c } = (function (e, t, n) {
        let r = m / n,
          i = { vertices: e.slice(0, 1), heights: t.slice(0, 1) };
        for (let n = 1; n < e.length; n++) {
          let a = e[n - 1],
            o = e[n];
          if (!sS(a, o) && a.dist(o) <= r) {
            (i.vertices.push(o), i.heights.push(t[n]));
            continue;
          }
          let s = [
              ...[0, m]
                .flatMap((e) => [(e - a.x) / (o.x - a.x), (e - a.y) / (o.y - a.y)])
                .filter((e) => e > 0 && e < 1)
                .sort((e, t) => e - t),
              1,
            ],
            c = 0;
          for (let e of s) {
            let s = Math.max(Math.ceil(((e - c) * a.dist(o)) / r), 1);
            for (let r = 1; r <= s; r++) {
              let l = _(c, e, r / s);
              (i.vertices.push(o.sub(a)._mult(l)._add(a)._round()),
                i.heights.push(_(t[n - 1], t[n], l)));
            }
            c = e;
          }
        }
        return i;
      })(e, c, Math.max(l, t)));
    } else e = sx(e, l);
    if (this.lineClips) {
      this.bucket.lineClipsArray.push(this.lineClips);
      for (let t = 0; t < e.length - 1; t++) this.totalDistance += e[t].dist(e[t + 1]);
      (this.updateScaledDistance(),
        (this.bucket.maxLineLength = Math.max(this.bucket.maxLineLength, this.totalDistance)));
    }
    let u = e1.types[t.type] === `Polygon`,
      d = e.length;
    for (; d >= 2 && e[d - 1].equals(e[d - 2]);) d--;
    let f = 0;
    for (; f < d - 1 && e[f].equals(e[f + 1]);) f++;
    if (d - f < (u ? 3 : 2)) return;
    n === `bevel` && (i = 1.05);
    let p = this.bucket.overscaling <= 16 ? (15 * m) / (512 * this.bucket.overscaling) : 0,
      h = this.bucket.segments.prepareSegment(
        d * 10,
        this.bucket.layoutVertexArray,
        this.bucket.indexArray,
      ),
      g,
      y,
      b,
      x,
      S;
    ((this.e1 = this.e2 = -1), u && ((g = e[d - 2]), (S = e[f].sub(g)._unit()._perp())));
    for (let t = f; t < d; t++) {
      if ((b = t === d - 1 ? (u ? e[f + 1] : void 0) : e[t + 1]) && e[t].equals(b)) continue;
      (S && (x = S), g && (y = g), (g = e[t]), (S = b ? b.sub(g)._unit()._perp() : x), (x ||= S));
      let o = x.add(S);
      (o.x !== 0 || o.y !== 0) && o._unit();
      let s = x.x * S.x + x.y * S.y,
        l = o.x * S.x + o.y * S.y,
        m = l === 0 ? 1 / 0 : 1 / l,
        C = 2 * Math.sqrt(2 - 2 * l),
        w = l < iS && y && b,
        T = x.x * S.y - x.y * S.x > 0,
        E = o.mult(Math.min(m, 2)),
        D = v((m - 3) / 5, 0, 1);
      if (w && t > f) {
        let e = g.dist(y);
        if (e > 2 * p) {
          let n = g.sub(
            g
              .sub(y)
              ._mult(p / e)
              ._round(),
          );
          (this.updateDistance(y, n),
            c && (this.height = _(c[t], this.height, p / e)),
            this.addCurrentVertex(n, x, 0, 0, h, !1, oS(x, E), D),
            (y = n));
        }
      }
      c && (this.height = c[t]);
      let ee = y && b,
        O = ee ? n : u ? `butt` : r;
      if (
        (ee && O === `round` && (m < a ? (O = `miter`) : m <= 2 && (O = `fakeround`)),
        O === `miter` && m > i && (O = `bevel`),
        O === `bevel` && (m > 2 && (O = `flipbevel`), m < i && (O = `miter`)),
        y && this.updateDistance(y, g),
        O === `miter`)
      )
        (o._mult(m), this.addCurrentVertex(g, o, 0, 0, h, !1, E));
      else if (O === `flipbevel`) {
        if (m > 100) o = S.mult(-1);
        else {
          let e = (m * x.add(S).mag()) / x.sub(S).mag();
          o._perp()._mult(e * (T ? -1 : 1));
        }
        (this.addCurrentVertex(g, o, 0, 0, h, !1, E, D),
          this.addCurrentVertex(g, o.mult(-1), 0, 0, h, !1, E, D));
      } else if (O === `bevel` || O === `fakeround`) {
        let e = -Math.sqrt(m * m - 1),
          t = T ? e : 0,
          n = T ? 0 : e;
        if ((y && this.addCurrentVertex(g, x, t, n, h, !1, E), O === `fakeround`)) {
          let e = Math.round((C * 180) / Math.PI / 20);
          for (let t = 1; t < e; t++) {
            let n = t / e;
            if (n !== 0.5) {
              let e = n - 0.5,
                t = 1.0904 + s * (-3.2452 + s * (3.55645 - s * 1.43519)),
                r = 0.848013 + s * (-1.06021 + s * 0.215638);
              n += n * e * (n - 1) * (t * e * e + r);
            }
            let r = S.sub(x)
              ._mult(n)
              ._add(x)
              ._unit()
              ._mult(T ? -1 : 1);
            this.addHalfVertex(g, r.x, r.y, T ? -E.x : E.x, T ? -E.y : E.y, !1, T, h);
          }
        }
        b && this.addCurrentVertex(g, S, -t, -n, h, !1, E);
      } else if (O === `butt`) this.addCurrentVertex(g, o, 0, 0, h, !1, E);
      else if (O === `square`) {
        let e = y ? 1 : -1;
        this.addCurrentVertex(g, o, e, e, h, !1, E);
      } else
        O === `round` &&
          (y &&
            (this.addCurrentVertex(g, x, 0, 0, h, !1, E, D),
            this.addCurrentVertex(g, x, 1, 1, h, !0, E, D)),
          b &&
            (this.addCurrentVertex(g, S, -1, -1, h, !0, E, D),
            this.addCurrentVertex(g, S, 0, 0, h, !1, E, D)));
      if (w && t < d - 1) {
        let e = g.dist(b);
        if (e > 2 * p) {
          let n = g.add(
            b
              .sub(g)
              ._mult(p / e)
              ._round(),
          );
          (this.updateDistance(g, n),
            c && (this.height = _(c[t], c[t + 1], p / e)),
            this.addCurrentVertex(n, S, 0, 0, h, !1, oS(S, E), D),
            (g = n));
        }
      }
    }
  }
  addCurrentVertex(e, t, n, r, i, a = !1, o = t, s = 0) {
    let c = t.x + t.y * n,
      l = t.y - t.x * n,
      u = -t.x + t.y * r,
      d = -t.y - t.x * r,
      f = o.x + (t.x - o.x) * s,
      p = o.y + (t.y - o.y) * s;
    (this.addHalfVertex(e, c, l, f, p, a, !1, i),
      this.addHalfVertex(e, u, d, -f, -p, a, !0, i),
      this.distance > cS / 2 &&
        this.totalDistance === 0 &&
        ((this.distance = 0),
        this.updateScaledDistance(),
        this.addCurrentVertex(e, t, n, r, i, a, o, s)));
  }
  addHalfVertex({ x: e, y: t }, n, r, i, a, o, s, c) {
    let l = (this.lineClips ? this.scaledDistance * (cS - 1) : this.scaledDistance) * 0.5;
    if (
      (this.bucket.layoutVertexArray.emplaceBack(
        (e << 1) + +!!o,
        (t << 1) + +!!s,
        Math.round(63 * n) + 128,
        Math.round(63 * r) + 128,
        (l & 63) << 2,
        l >> 6,
        Math.round(63 * i),
        Math.round(63 * a),
      ),
      this.lineClips)
    ) {
      let e =
        (this.scaledDistance - this.lineClips.start) / (this.lineClips.end - this.lineClips.start);
      this.bucket.layoutVertexArray2.emplaceBack(e, this.bucket.lineClipsArray.length);
    }
    this.bucket.heightArray?.emplaceBack(this.height);
    let u = c.vertexLength++;
    (this.e1 >= 0 &&
      this.e2 >= 0 &&
      (this.bucket.indexArray.emplaceBack(this.e1, u, this.e2), c.primitiveLength++),
      s ? (this.e2 = u) : (this.e1 = u));
  }
  updateScaledDistance() {
    this.scaledDistance = this.lineClips
      ? this.lineClips.start +
        ((this.lineClips.end - this.lineClips.start) * this.distance) / this.totalDistance
      : this.distance;
  }
  updateDistance(e, t) {
    ((this.distance += e.dist(t)), this.updateScaledDistance());
  }
  addOffsetDistances(e) {
    let { int16: t, int8: n } = this.bucket.layoutVertexArray,
      r = this.lineClips
        ? ((this.lineClips.end - this.lineClips.start) * (cS - 1)) / this.totalDistance
        : 1,
      i = 0,
      a = 0,
      o = 0,
      s = 0,
      c = 0;
    for (let l = e; l < this.bucket.layoutVertexArray.length; l++) {
      let u = t[l * 5] >> 1,
        d = t[l * 5 + 1] >> 1,
        f = t[l * 5 + 1] & 1 ? -1 : 1,
        p = (f * n[l * 10 + 8]) / 63,
        m = (f * n[l * 10 + 9]) / 63,
        h = u - a,
        g = d - o;
      (l > e && (h !== 0 || g !== 0) && (i += ((p - s) * h + (m - c) * g) / Math.hypot(h, g)),
        this.bucket.offsetDistanceArray.emplaceBack(i * r),
        (a = u),
        (o = d),
        (s = p),
        (c = m));
    }
  }
  hasLineDasharray(e) {
    for (let t of e) {
      let e = t.paint.get(`line-dasharray`);
      if (e && !e.isConstant()) return !0;
    }
    return !1;
  }
  addLineDashDependencies(e, t, n, r) {
    for (let i of e) {
      let e = i.paint.get(`line-dasharray`);
      if (!e || e.value.kind === `constant`) continue;
      let a = i.layout.get(`line-cap`).evaluate(t, {}) === `round`,
        o = { dasharray: e.value.evaluate({ zoom: n - 1 }, t, {}) ?? aS, round: a },
        s = { dasharray: e.value.evaluate({ zoom: n }, t, {}) ?? aS, round: a },
        c = { dasharray: e.value.evaluate({ zoom: n + 1 }, t, {}) ?? aS, round: a },
        l = `${o.dasharray.join(`,`)},${o.round}`,
        u = `${s.dasharray.join(`,`)},${s.round}`,
        d = `${c.dasharray.join(`,`)},${c.round}`;
      ((r.dashDependencies[l] = o),
        (r.dashDependencies[u] = s),
        (r.dashDependencies[d] = c),
        (t.dashes[i.id] = { min: l, mid: u, max: d }));
    }
  }
};
const uS = new (class {
  constructor() {
    ((this.TIMEOUT = 5e3),
      (this.applyArabicShaping = null),
      (this.processBidirectionalText = null),
      (this.processStyledBidirectionalText = null),
      (this.pluginStatus = `unavailable`),
      (this.pluginURL = null),
      (this.loadScriptResolve = () => {}));
  }
  setState(e) {
    ((this.pluginStatus = e.pluginStatus), (this.pluginURL = e.pluginURL));
  }
  getState() {
    return { pluginStatus: this.pluginStatus, pluginURL: this.pluginURL };
  }
  setMethods(e) {
    if (uS.isParsed()) throw Error(`RTL text plugin already registered.`);
    ((this.applyArabicShaping = e.applyArabicShaping),
      (this.processBidirectionalText = e.processBidirectionalText),
      (this.processStyledBidirectionalText = e.processStyledBidirectionalText),
      this.loadScriptResolve());
  }
  isParsed() {
    return (
      this.applyArabicShaping != null &&
      this.processBidirectionalText != null &&
      this.processStyledBidirectionalText != null
    );
  }
  getRTLTextPluginStatus() {
    return this.pluginStatus;
  }
  async syncState(e, t) {
    if (this.isParsed()) return this.getState();
    if (e.pluginStatus !== `loading`) return (this.setState(e), e);
    let n = e.pluginURL,
      r = new Promise((e) => {
        this.loadScriptResolve = e;
      }),
      i = new Promise((e) => setTimeout(() => e(), this.TIMEOUT));
    if ((await t(n), await Promise.race([r, i]), this.isParsed())) {
      let e = { pluginStatus: `loaded`, pluginURL: n };
      return (this.setState(e), e);
    }
    throw (
      this.setState({ pluginStatus: `error`, pluginURL: `` }),
      Error(`RTL Text Plugin failed to import scripts from ${n}`)
    );
  }
})();
function dS(e) {
  return /[\u02EA\u02EB\u2E80-\u2FDF\u2FF0-\u303F\u3041-\u3096\u309D-\u309F\u30A1-\u30FA\u30FD-\u30FF\u3105-\u312F\u31A0-\u4DBF\u4E00-\uA48C\uA490-\uA4C6\uF900-\uFA6D\uFA70-\uFAD9\uFE10-\uFE1F\uFE30-\uFE4F\uFF00-\uFFEF]|\uD81B[\uDFE0-\uDFFF]|[\uD81C-\uD822\uD840-\uD868\uD86A-\uD86D\uD86F-\uD872\uD874-\uD879\uD880-\uD883\uD885-\uD88C][\uDC00-\uDFFF]|\uD823[\uDC00-\uDCD5\uDCFF-\uDD1E\uDD80-\uDDF2]|\uD82B[\uDFF0-\uDFFF]|\uD82C[\uDC00-\uDEFB]|\uD83C[\uDE00-\uDEFF]|\uD869[\uDC00-\uDEDF\uDF00-\uDFFF]|\uD86E[\uDC00-\uDC1D\uDC20-\uDFFF]|\uD873[\uDC00-\uDEAD\uDEB0-\uDFFF]|\uD87A[\uDC00-\uDFE0\uDFF0-\uDFFF]|\uD87B[\uDC00-\uDE5D]|\uD87E[\uDC00-\uDE1D]|\uD884[\uDC00-\uDF4A\uDF50-\uDFFF]|\uD88D[\uDC00-\uDC79]/gim.test(
    String.fromCodePoint(e),
  );
}
function fS(e) {
  return /[\u02EA\u02EB\u1100-\u11FF\u1401-\u167F\u18B0-\u18FF\u2065\u20DD-\u20E0\u20E2-\u20E4\u2B97\u2BF0-\u2BFF\u2E50\u2E51\u2E80-\u3007\u3012\u3013\u3020-\u302F\u3031-\u30FB\u30FD-\uA4CF\uA960-\uA97F\uAC00-\uD7FF\uF900-\uFAFF\uFE10-\uFE1F\uFE30-\uFE48\uFE50-\uFE57\uFE5F-\uFE62\uFE67-\uFE6F\uFF00-\uFF07\uFF0A-\uFF0C\uFF0E-\uFF19\uFF1F-\uFF3A\uFF3C\uFF3E\uFF40-\uFF5A\uFFE0-\uFFE2\uFFE4-\uFFE7\uFFF0-\uFFF8]|\uD802[\uDD80-\uDD9F]|\uD805[\uDD80-\uDDFF]|\uD806[\uDE00-\uDEBF]|[\uD80C-\uD810\uD81C-\uD822\uD83C\uD83D\uD840-\uD87E\uD880-\uD8BE][\uDC00-\uDFFF]|\uD811[\uDC00-\uDE7F]|\uD81B[\uDFE0-\uDFFF]|\uD823[\uDC00-\uDDFF]|\uD82B[\uDFF0-\uDFFF]|\uD82C[\uDC00-\uDEFF]|\uD833[\uDEC0-\uDFCF]|\uD834[\uDC00-\uDDFF\uDEE0-\uDF7F]|\uD836[\uDC00-\uDEAF]|\uD83E[\uDD00-\uDEFF]|[\uD87F\uD8BF][\uDC00-\uDFFD]/gim.test(
    String.fromCodePoint(e),
  );
}
function pS(e) {
  return /[\u0E01-\u0E3A\u0E40-\u0E4E\u0E81\u0E82\u0E84\u0E86-\u0E8A\u0E8C-\u0EA3\u0EA5\u0EA7-\u0EBD\u0EC0-\u0EC4\u0EC6\u0EC8-\u0ECE\u0EDC-\u0EDF\u0F00-\u0F47\u0F49-\u0F6C\u0F71-\u0F97\u0F99-\u0FBC\u0FBE-\u0FCC\u0FCE-\u0FD4\u0FD9\u0FDA\u1000-\u103F\u1050-\u108F\u109A-\u109F\u1780-\u17D3\u17D7\u17DC\u17DD\u1950-\u196D\u1970-\u1974\u1980-\u19AB\u19B0-\u19C9\u19DE\u19DF\u1A20-\u1A5E\u1A60-\u1A7C\u1AA0-\u1AAD\u1B00-\u1B4C\u1B4E-\u1B7F\uA980-\uA9CD\uA9D0-\uA9D9\uA9DE-\uA9EF\uA9FA-\uA9FE\uAA60-\uAAC2\uAADB-\uAADF]|\uD805[\uDF00-\uDF1A\uDF1D-\uDF2B\uDF3A\uDF3B\uDF3F-\uDF46]/gim.test(
    String.fromCodePoint(e),
  );
}
function mS(e, t) {
  return (
    /(?:[\u1039\u17D2\u1A60\u1BAB\u200D\uAAF6]|\uD802\uDE3F|\uD804[\uDD33\uDFD0]|\uD806[\uDD3E\uDE47\uDE99]|\uD807[\uDD45\uDD97\uDF42])$/.test(
      e,
    ) || /^\p{gc=Mc}/u.test(t)
  );
}
const hS = {
    C: `18g,1;g2,3;4nb,1`,
    D: `17k,1;5,1;1,1;1,5;4,d;1,7;1,2;z,2;8,g;i,12;1,2;9,1;1,1;1,2;14,3;2,1;28,9;3,f;2,4;1,1;2,3;2,6;7a,1;2,5;1,1;g,a;5,2;2,6;1,f`,
    R: `17m,4;1,1;1,1;5,4;l,1;14,3;1,3;g,i;12,1;2,9;1,1;1,1;2,2;1,1;o,2;2x,3;f,2;4,1;1,2;3,2;6u,j;b,1;r,3;1,1;2,2;6,1`,
    T: `174,b;1,1;1a,l;g,1;2t,7;2,6;2,2;1,4;bt,9;16,o;1,t;1clb,1`,
  },
  gS = {
    1569: [65152, 0, 0, 0],
    1570: [65153, 65154, 0, 0],
    1571: [65155, 65156, 0, 0],
    1572: [65157, 65158, 0, 0],
    1573: [65159, 65160, 0, 0],
    1574: [65161, 65162, 65163, 65164],
    1575: [65165, 65166, 0, 0],
    1576: [65167, 65168, 65169, 65170],
    1577: [65171, 65172, 0, 0],
    1578: [65173, 65174, 65175, 65176],
    1579: [65177, 65178, 65179, 65180],
    1580: [65181, 65182, 65183, 65184],
    1581: [65185, 65186, 65187, 65188],
    1582: [65189, 65190, 65191, 65192],
    1583: [65193, 65194, 0, 0],
    1584: [65195, 65196, 0, 0],
    1585: [65197, 65198, 0, 0],
    1586: [65199, 65200, 0, 0],
    1587: [65201, 65202, 65203, 65204],
    1588: [65205, 65206, 65207, 65208],
    1589: [65209, 65210, 65211, 65212],
    1590: [65213, 65214, 65215, 65216],
    1591: [65217, 65218, 65219, 65220],
    1592: [65221, 65222, 65223, 65224],
    1593: [65225, 65226, 65227, 65228],
    1594: [65229, 65230, 65231, 65232],
    1601: [65233, 65234, 65235, 65236],
    1602: [65237, 65238, 65239, 65240],
    1603: [65241, 65242, 65243, 65244],
    1604: [65245, 65246, 65247, 65248],
    1605: [65249, 65250, 65251, 65252],
    1606: [65253, 65254, 65255, 65256],
    1607: [65257, 65258, 65259, 65260],
    1608: [65261, 65262, 0, 0],
    1609: [65263, 65264, 64488, 64489],
    1610: [65265, 65266, 65267, 65268],
    1611: [65136, 0, 0, 65137],
    1612: [65138, 0, 0, 0],
    1613: [65140, 0, 0, 0],
    1614: [65142, 0, 0, 65143],
    1615: [65144, 0, 0, 65145],
    1616: [65146, 0, 0, 65147],
    1617: [65148, 0, 0, 65149],
    1618: [65150, 0, 0, 65151],
    1649: [64336, 64337, 0, 0],
    1655: [64477, 0, 0, 0],
    1657: [64358, 64359, 64360, 64361],
    1658: [64350, 64351, 64352, 64353],
    1659: [64338, 64339, 64340, 64341],
    1662: [64342, 64343, 64344, 64345],
    1663: [64354, 64355, 64356, 64357],
    1664: [64346, 64347, 64348, 64349],
    1667: [64374, 64375, 64376, 64377],
    1668: [64370, 64371, 64372, 64373],
    1670: [64378, 64379, 64380, 64381],
    1671: [64382, 64383, 64384, 64385],
    1672: [64392, 64393, 0, 0],
    1676: [64388, 64389, 0, 0],
    1677: [64386, 64387, 0, 0],
    1678: [64390, 64391, 0, 0],
    1681: [64396, 64397, 0, 0],
    1688: [64394, 64395, 0, 0],
    1700: [64362, 64363, 64364, 64365],
    1702: [64366, 64367, 64368, 64369],
    1705: [64398, 64399, 64400, 64401],
    1709: [64467, 64468, 64469, 64470],
    1711: [64402, 64403, 64404, 64405],
    1713: [64410, 64411, 64412, 64413],
    1715: [64406, 64407, 64408, 64409],
    1722: [64414, 64415, 0, 0],
    1723: [64416, 64417, 64418, 64419],
    1726: [64426, 64427, 64428, 64429],
    1728: [64420, 64421, 0, 0],
    1729: [64422, 64423, 64424, 64425],
    1733: [64480, 64481, 0, 0],
    1734: [64473, 64474, 0, 0],
    1735: [64471, 64472, 0, 0],
    1736: [64475, 64476, 0, 0],
    1737: [64482, 64483, 0, 0],
    1739: [64478, 64479, 0, 0],
    1740: [64508, 64509, 64510, 64511],
    1744: [64484, 64485, 64486, 64487],
    1746: [64430, 64431, 0, 0],
    1747: [64432, 64433, 0, 0],
  },
  _S = { لآ: [65269, 65270], لأ: [65271, 65272], لإ: [65273, 65274], لا: [65275, 65276] },
  vS = /[\u0600-\u06ff\u0750-\u077f\u0870-\u089f\u08a0-\u08ff\ufb50-\ufdff\ufe70-\ufeff]/;
function yS(e, t, n) {
  let r = 0;
  for (let i of e.split(`;`)) {
    let [e, a] = i.split(`,`).map((e) => parseInt(e, 36)),
      o = r + e;
    for (let e = o; e < o + a; e++) n.set(e, t);
    r = o + a;
  }
}
const bS = /* @__PURE__ */ new Map();
for (let [e, t] of Object.entries(hS)) yS(t, e, bS);
function xS(e) {
  return e === `D` || e === `L` || e === `C`;
}
function SS(e) {
  return e === `D` || e === `R` || e === `C`;
}
function CS(e, t, n) {
  return e === `D`
    ? t && n
      ? 3
      : t
        ? 1
        : n
          ? 2
          : 0
    : e === `R`
      ? +!!t
      : e === `L`
        ? n
          ? 2
          : 0
        : null;
}
function wS(e) {
  if (!vS.test(e)) return e;
  let t = (function (e) {
    return [...e].map((e) => {
      let t = e.codePointAt(0);
      return {
        codePoint: t,
        type: (function (e) {
          return bS.get(e) ?? `U`;
        })(t),
        form: null,
      };
    });
  })(e);
  return (
    (function (e) {
      let t = e.filter((e) => e.type !== `T`);
      for (let e = 0; e < t.length; e++) {
        let n = t[e],
          r = e > 0 && xS(t[e - 1].type),
          i = e + 1 < t.length && SS(t[e + 1].type);
        n.form = CS(n.type, r, i);
      }
    })(t),
    (function (e) {
      let t = !1;
      for (let n of e) n.type === `T` ? (n.form = t ? 3 : 0) : (t = n.form === 2 || n.form === 3);
    })(t),
    (function (e) {
      let t = [];
      for (let n = 0; n < e.length; n++) {
        let r = e[n];
        if (r.codePoint !== 1604) {
          t.push(r);
          continue;
        }
        let i = n + 1;
        for (; i < e.length && e[i].type === `T`;) i++;
        let a = e[i],
          o = a && _S[String.fromCodePoint(1604, a.codePoint)];
        if (!o) {
          t.push(r);
          continue;
        }
        let s = r.form === 3 || r.form === 1;
        (t.push({ codePoint: o[+!!s], type: `R`, form: 0 }), t.push(...e.slice(n + 1, i)), (n = i));
      }
      return t;
    })(t)
      .map((e) =>
        String.fromCodePoint(
          (function (e) {
            if (e.form === null) return e.codePoint;
            let t = gS[e.codePoint];
            return (t && (t[e.form] || t[0])) || e.codePoint;
          })(e),
        ),
      )
      .join(``)
  );
}
function TS(e, t, n) {
  let r = t.layout.get(`text-transform`).evaluate(n, {});
  return (
    r === `uppercase`
      ? (e = e.toLocaleUpperCase())
      : r === `lowercase` && (e = e.toLocaleLowerCase()),
    (uS.applyArabicShaping ?? wS)(e)
  );
}
function ES(e, t, n) {
  for (let r of e.sections) r.text = TS(r.text, t, n);
  return e;
}
function eC(e, t, n) {
  let r = n ? t.last.points : t.first.points,
    i = n ? r[r.length - 1] : r[0];
  return `${e}:${i.x}:${i.y}`;
}
function tC(e) {
  let t = e.first.points,
    n = t.length;
  for (let t = e.first.next; t; t = t.next) n += t.points.length - 1;
  let r = Array(n);
  for (let e = 0; e < t.length; e++) r[e] = t[e];
  let i = t.length;
  for (let t = e.first.next; t; t = t.next) {
    let e = t.points;
    for (let t = 1; t < e.length; t++) r[i++] = e[t];
  }
  return r;
}
function nC(e, t) {
  let n = e.get(t.feature);
  (n.delete(t), n.size || e.delete(t.feature));
}
function rC(e, t, n, r, i) {
  let a = t[n];
  return (delete t[n], (t[r] = a), (a.last.next = i.first), (a.last = i.last), nC(e, i), a);
}
function iC(e, t, n, r, i) {
  let a = t[r];
  return (delete t[r], (t[n] = a), (i.last.next = a.first), (a.first = i.first), nC(e, i), a);
}
const aC = typeof Intl < `u` && `Segmenter` in Intl;
let oC, sC;
function cC(e) {
  if (
    !aC ||
    !(function (e) {
      return /[\r\u0300-\u036F\u0483-\u0489\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7\u0600-\u0605\u0610-\u061A\u064B-\u065F\u0670\u06D6-\u06DD\u06DF-\u06E4\u06E7\u06E8\u06EA-\u06ED\u070F\u0711\u0730-\u074A\u07A6-\u07B0\u07EB-\u07F3\u07FD\u0816-\u0819\u081B-\u0823\u0825-\u0827\u0829-\u082D\u0859-\u085B\u0890\u0891\u0897-\u089F\u08CA-\u0903\u093A-\u093C\u093E-\u094F\u0951-\u0957\u0962\u0963\u0981-\u0983\u09BC\u09BE-\u09C4\u09C7\u09C8\u09CB-\u09CD\u09D7\u09E2\u09E3\u09FE\u0A01-\u0A03\u0A3C\u0A3E-\u0A42\u0A47\u0A48\u0A4B-\u0A4D\u0A51\u0A70\u0A71\u0A75\u0A81-\u0A83\u0ABC\u0ABE-\u0AC5\u0AC7-\u0AC9\u0ACB-\u0ACD\u0AE2\u0AE3\u0AFA-\u0AFF\u0B01-\u0B03\u0B3C\u0B3E-\u0B44\u0B47\u0B48\u0B4B-\u0B4D\u0B55-\u0B57\u0B62\u0B63\u0B82\u0BBE-\u0BC2\u0BC6-\u0BC8\u0BCA-\u0BCD\u0BD7\u0C00-\u0C04\u0C3C\u0C3E-\u0C44\u0C46-\u0C48\u0C4A-\u0C4D\u0C55\u0C56\u0C62\u0C63\u0C81-\u0C83\u0CBC\u0CBE-\u0CC4\u0CC6-\u0CC8\u0CCA-\u0CCD\u0CD5\u0CD6\u0CE2\u0CE3\u0CF3\u0D00-\u0D03\u0D3B\u0D3C\u0D3E-\u0D44\u0D46-\u0D48\u0D4A-\u0D4E\u0D57\u0D62\u0D63\u0D81-\u0D83\u0DCA\u0DCF-\u0DD4\u0DD6\u0DD8-\u0DDF\u0DF2\u0DF3\u0E31\u0E33-\u0E3A\u0E47-\u0E4E\u0EB1\u0EB3-\u0EBC\u0EC8-\u0ECE\u0F18\u0F19\u0F35\u0F37\u0F39\u0F3E\u0F3F\u0F71-\u0F84\u0F86\u0F87\u0F8D-\u0F97\u0F99-\u0FBC\u0FC6\u102D-\u1037\u1039-\u103E\u1056-\u1059\u105E-\u1060\u1071-\u1074\u1082\u1084-\u1086\u108D\u109D\u1100-\u11FF\u135D-\u135F\u1712-\u1715\u1732-\u1734\u1752\u1753\u1772\u1773\u17B4-\u17D3\u17DD\u180B-\u180D\u180F\u1885\u1886\u18A9\u1920-\u192B\u1930-\u193B\u1A17-\u1A1B\u1A55-\u1A5E\u1A60\u1A62\u1A65-\u1A7C\u1A7F\u1AB0-\u1ADD\u1AE0-\u1AEB\u1B00-\u1B04\u1B34-\u1B44\u1B6B-\u1B73\u1B80-\u1B82\u1BA1-\u1BAD\u1BE6-\u1BF3\u1C24-\u1C37\u1CD0-\u1CD2\u1CD4-\u1CE8\u1CED\u1CF4\u1CF7-\u1CF9\u1DC0-\u1DFF\u200C\u200D\u20D0-\u20F0\u2CEF-\u2CF1\u2D7F\u2DE0-\u2DFF\u302A-\u302F\u3099\u309A\uA66F-\uA672\uA674-\uA67D\uA69E\uA69F\uA6F0\uA6F1\uA802\uA806\uA80B\uA823-\uA827\uA82C\uA880\uA881\uA8B4-\uA8C5\uA8E0-\uA8F1\uA8FF\uA926-\uA92D\uA947-\uA953\uA960-\uA97C\uA980-\uA983\uA9B3-\uA9C0\uA9E5\uAA29-\uAA36\uAA43\uAA4C\uAA4D\uAA7C\uAAB0\uAAB2-\uAAB4\uAAB7\uAAB8\uAABE\uAABF\uAAC1\uAAEB-\uAAEF\uAAF5\uAAF6\uABE3-\uABEA\uABEC\uABED\uAC00-\uD7A3\uD7B0-\uD7C6\uD7CB-\uD7FB\uFB1E\uFE00-\uFE0F\uFE20-\uFE2F\uFF9E\uFF9F]|\uD800[\uDDFD\uDEE0\uDF76-\uDF7A]|\uD802[\uDE01-\uDE03\uDE05\uDE06\uDE0C-\uDE0F\uDE38-\uDE3A\uDE3F\uDEE5\uDEE6]|\uD803[\uDD24-\uDD27\uDD69-\uDD6D\uDEAB\uDEAC\uDEFA-\uDEFF\uDF46-\uDF50\uDF82-\uDF85]|\uD804[\uDC00-\uDC02\uDC38-\uDC46\uDC70\uDC73\uDC74\uDC7F-\uDC82\uDCB0-\uDCBA\uDCBD\uDCC2\uDCCD\uDD00-\uDD02\uDD27-\uDD34\uDD45\uDD46\uDD73\uDD80-\uDD82\uDDB3-\uDDC0\uDDC2\uDDC3\uDDC9-\uDDCC\uDDCE\uDDCF\uDE2C-\uDE37\uDE3E\uDE41\uDEDF-\uDEEA\uDF00-\uDF03\uDF3B\uDF3C\uDF3E-\uDF44\uDF47\uDF48\uDF4B-\uDF4D\uDF57\uDF62\uDF63\uDF66-\uDF6C\uDF70-\uDF74\uDFB8-\uDFC0\uDFC2\uDFC5\uDFC7-\uDFCA\uDFCC-\uDFD2\uDFE1\uDFE2]|\uD805[\uDC35-\uDC46\uDC5E\uDCB0-\uDCC3\uDDAF-\uDDB5\uDDB8-\uDDC0\uDDDC\uDDDD\uDE30-\uDE40\uDEAB-\uDEB7\uDF1D-\uDF1F\uDF22-\uDF2B]|\uD806[\uDC2C-\uDC3A\uDD30-\uDD35\uDD37\uDD38\uDD3B-\uDD43\uDDD1-\uDDD7\uDDDA-\uDDE0\uDDE4\uDE01-\uDE0A\uDE33-\uDE39\uDE3B-\uDE3E\uDE47\uDE51-\uDE5B\uDE84-\uDE99\uDF60-\uDF67]|\uD807[\uDC2F-\uDC36\uDC38-\uDC3F\uDC92-\uDCA7\uDCA9-\uDCB6\uDD31-\uDD36\uDD3A\uDD3C\uDD3D\uDD3F-\uDD47\uDD8A-\uDD8E\uDD90\uDD91\uDD93-\uDD97\uDEF3-\uDEF6\uDF00-\uDF03\uDF34-\uDF3A\uDF3E-\uDF42\uDF5A]|\uD80D[\uDC40\uDC47-\uDC55]|\uD818[\uDD1E-\uDD2F]|\uD81A[\uDEF0-\uDEF4\uDF30-\uDF36]|\uD81B[\uDD63\uDD67-\uDD6A\uDF4F\uDF51-\uDF87\uDF8F-\uDF92\uDFE4\uDFF0\uDFF1]|\uD82F[\uDC9D\uDC9E]|\uD833[\uDF00-\uDF2D\uDF30-\uDF46]|\uD834[\uDD65-\uDD69\uDD6D-\uDD72\uDD7B-\uDD82\uDD85-\uDD8B\uDDAA-\uDDAD\uDE42-\uDE44]|\uD836[\uDE00-\uDE36\uDE3B-\uDE6C\uDE75\uDE84\uDE9B-\uDE9F\uDEA1-\uDEAF]|\uD838[\uDC00-\uDC06\uDC08-\uDC18\uDC1B-\uDC21\uDC23\uDC24\uDC26-\uDC2A\uDC8F\uDD30-\uDD36\uDEAE\uDEEC-\uDEEF]|\uD839[\uDCEC-\uDCEF\uDDEE\uDDEF\uDEE3\uDEE6\uDEEE\uDEEF\uDEF5]|\uD83A[\uDCD0-\uDCD6\uDD44-\uDD4A]|\uD83C[\uDDE6-\uDDFF\uDFFB-\uDFFF]|\uDB40[\uDC20-\uDC7F\uDD00-\uDDEF]/.test(
        e,
      );
    })(e)
  )
    return [...e];
  oC ??= new Intl.Segmenter(void 0, { granularity: `grapheme` });
  let t = [];
  for (let { segment: n } of oC.segment(e)) {
    let e = t.length - 1;
    e >= 0 && mS(t[e], n) ? (t[e] += n) : t.push(n);
  }
  return t;
}
function lC(e) {
  let t = /* @__PURE__ */ new Set();
  if (aC) {
    sC ??= new Intl.Segmenter(void 0, { granularity: `word` });
    for (let { index: n } of sC.segment(e)) t.add(n);
    return t;
  }
  let n = 0;
  for (let r of e.split(/\b|(?=\p{Ideo})/u)) (t.add(n), (n += r.length));
  return t;
}
function uC(e) {
  let t = e.codePointAt(0);
  return e.length > (t > 65535 ? 2 : 1);
}
function dC(e) {
  return /\s/u.test(String.fromCodePoint(e));
}
function fC(e) {
  return /[\p{P}\p{S}]/u.test(String.fromCodePoint(e));
}
function pC(e) {
  for (let t of e) if (fS(t.codePointAt(0))) return !0;
  return !1;
}
function mC(e) {
  for (let t of e) if (!hC(t.codePointAt(0))) return !1;
  return !0;
}
function hC(e) {
  return !(function (e) {
    return /[\u0600-\u0604\u0606-\u060B\u060D-\u061A\u061C-\u061E\u0620-\u063F\u0641-\u064A\u0656-\u066F\u0671-\u06DC\u06DE-\u070D\u070F-\u074A\u074D-\u077F\u07C0-\u07FA\u07FD-\u07FF\u0840-\u085B\u085E\u0860-\u086A\u0870-\u0891\u0897-\u08E1\u08E3-\u08FF\u1800\u1801\u1804\u1806-\u1819\u1820-\u1878\u1880-\u18AA\uA840-\uA877\uFB50-\uFD3D\uFD40-\uFDCF\uFDF0-\uFDFF\uFE70-\uFE74\uFE76-\uFEFC]|\uD802[\uDEC0-\uDEE6\uDEEB-\uDEF6\uDF80-\uDF91\uDF99-\uDF9C\uDFA9-\uDFAF]|\uD803[\uDD00-\uDD27\uDD30-\uDD39\uDE60-\uDE7E\uDEC2-\uDEC7\uDED0-\uDED8\uDEFA-\uDEFF\uDF30-\uDF59\uDF70-\uDF89\uDFB0-\uDFCB]|\uD805[\uDE60-\uDE6C]|\uD82F[\uDC00-\uDC6A\uDC70-\uDC7C\uDC80-\uDC88\uDC90-\uDC99\uDC9C-\uDC9F]|\uD83A[\uDD00-\uDD4B\uDD50-\uDD59\uDD5E\uDD5F]|\uD83B[\uDE00-\uDE03\uDE05-\uDE1F\uDE21\uDE22\uDE24\uDE27\uDE29-\uDE32\uDE34-\uDE37\uDE39\uDE3B\uDE42\uDE47\uDE49\uDE4B\uDE4D-\uDE4F\uDE51\uDE52\uDE54\uDE57\uDE59\uDE5B\uDE5D\uDE5F\uDE61\uDE62\uDE64\uDE67-\uDE6A\uDE6C-\uDE72\uDE74-\uDE77\uDE79-\uDE7C\uDE7E\uDE80-\uDE89\uDE8B-\uDE9B\uDEA1-\uDEA3\uDEA5-\uDEA9\uDEAB-\uDEBB\uDEF0\uDEF1]/gim.test(
      String.fromCodePoint(e),
    );
  })(e);
}
function gC(e) {
  return !(
    fS(e) ||
    (function (e) {
      return /[\xA7\xA9\xAE\xB1\xBC-\xBE\xD7\xF7\u2016\u2020\u2021\u2030\u2031\u203B\u203C\u2042\u2047-\u2049\u2051\u2100-\u218F\u221E\u2234\u2235\u2300-\u2307\u230C-\u231F\u2324-\u2328\u232B\u237D-\u239A\u23BE-\u23CD\u23CF\u23D1-\u23DB\u23E2-\u2422\u2424-\u24FF\u25A0-\u2619\u2620-\u2767\u2776-\u2793\u2B12-\u2B2F\u2B50-\u2B59\u2BB8-\u2BEB\u3000-\u303F\u30A0-\u30FF\uE000-\uF8FF\uFE30-\uFE6F\uFF00-\uFFEF\uFFFC\uFFFD]|[\uDB80-\uDBFF][\uDC00-\uDFFF]/gim.test(
        String.fromCodePoint(e),
      );
    })(e)
  );
}
function _C(e) {
  return /\p{sc=Arab}/u.test(String.fromCodePoint(e));
}
function vC(e) {
  return (function (e) {
    return /[\u0591-\u05C7\u05D0-\u05EA\u05EF-\u05F4\u0600-\u0604\u0606-\u060B\u060D-\u061A\u061C-\u061E\u0620-\u063F\u0641-\u064A\u0656-\u066F\u0671-\u06DC\u06DE-\u070D\u070F-\u074A\u074D-\u07B1\u07C0-\u07FA\u07FD-\u082D\u0830-\u083E\u0840-\u085B\u085E\u0860-\u086A\u0870-\u0891\u0897-\u08E1\u08E3-\u08FF\uFB1D-\uFB36\uFB38-\uFB3C\uFB3E\uFB40\uFB41\uFB43\uFB44\uFB46-\uFD3D\uFD40-\uFDCF\uFDF0-\uFDFF\uFE70-\uFE74\uFE76-\uFEFC]|\uD802[\uDC00-\uDC05\uDC08\uDC0A-\uDC35\uDC37\uDC38\uDC3C\uDC3F-\uDC55\uDC57-\uDC9E\uDCA7-\uDCAF\uDCE0-\uDCF2\uDCF4\uDCF5\uDCFB-\uDD1B\uDD1F-\uDD39\uDD3F-\uDD59\uDD80-\uDDB7\uDDBC-\uDDCF\uDDD2-\uDE03\uDE05\uDE06\uDE0C-\uDE13\uDE15-\uDE17\uDE19-\uDE35\uDE38-\uDE3A\uDE3F-\uDE48\uDE50-\uDE58\uDE60-\uDE9F\uDEC0-\uDEE6\uDEEB-\uDEF6\uDF00-\uDF35\uDF39-\uDF55\uDF58-\uDF72\uDF78-\uDF91\uDF99-\uDF9C\uDFA9-\uDFAF]|\uD803[\uDC00-\uDC48\uDC80-\uDCB2\uDCC0-\uDCF2\uDCFA-\uDD27\uDD30-\uDD39\uDD40-\uDD65\uDD69-\uDD85\uDD8E\uDD8F\uDE60-\uDE7E\uDE80-\uDEA9\uDEAB-\uDEAD\uDEB0\uDEB1\uDEC2-\uDEC7\uDED0-\uDED8\uDEFA-\uDF27\uDF30-\uDF59\uDF70-\uDF89\uDFB0-\uDFCB\uDFE0-\uDFF6]|\uD83A[\uDC00-\uDCC4\uDCC7-\uDCD6\uDD00-\uDD4B\uDD50-\uDD59\uDD5E\uDD5F]|\uD83B[\uDE00-\uDE03\uDE05-\uDE1F\uDE21\uDE22\uDE24\uDE27\uDE29-\uDE32\uDE34-\uDE37\uDE39\uDE3B\uDE42\uDE47\uDE49\uDE4B\uDE4D-\uDE4F\uDE51\uDE52\uDE54\uDE57\uDE59\uDE5B\uDE5D\uDE5F\uDE61\uDE62\uDE64\uDE67-\uDE6A\uDE6C-\uDE72\uDE74-\uDE77\uDE79-\uDE7C\uDE7E\uDE80-\uDE89\uDE8B-\uDE9B\uDEA1-\uDEA3\uDEA5-\uDEA9\uDEAB-\uDEBB\uDEF0\uDEF1]/gim.test(
      String.fromCodePoint(e),
    );
  })(e);
}
function yC(e) {
  for (let t of e) if (vC(t.codePointAt(0))) return !0;
  return !1;
}
const bC = {
    '!': `︕`,
    '#': `＃`,
    $: `＄`,
    '%': `％`,
    '&': `＆`,
    '(': `︵`,
    ')': `︶`,
    '*': `＊`,
    '+': `＋`,
    ',': `︐`,
    '-': `︲`,
    '.': `・`,
    '/': `／`,
    ':': `︓`,
    ';': `︔`,
    '<': `︿`,
    '=': `＝`,
    '>': `﹀`,
    '?': `︖`,
    '@': `＠`,
    '[': `﹇`,
    '\\': `＼`,
    ']': `﹈`,
    '^': `＾`,
    _: `︳`,
    '`': `｀`,
    '{': `︷`,
    '|': `―`,
    '}': `︸`,
    '~': `～`,
    '¢': `￠`,
    '£': `￡`,
    '¥': `￥`,
    '¦': `￤`,
    '¬': `￢`,
    '¯': `￣`,
    '–': `︲`,
    '—': `︱`,
    '‘': `﹃`,
    '’': `﹄`,
    '“': `﹁`,
    '”': `﹂`,
    '…': `︙`,
    '⋯': `︙`,
    '‧': `・`,
    '₩': `￦`,
    '、': `︑`,
    '。': `︒`,
    '〈': `︿`,
    '〉': `﹀`,
    '《': `︽`,
    '》': `︾`,
    '「': `﹁`,
    '」': `﹂`,
    '『': `﹃`,
    '』': `﹄`,
    '【': `︻`,
    '】': `︼`,
    '〔': `︹`,
    '〕': `︺`,
    '〖': `︗`,
    '〗': `︘`,
    '！': `︕`,
    '（': `︵`,
    '）': `︶`,
    '，': `︐`,
    '－': `︲`,
    '．': `・`,
    '：': `︓`,
    '；': `︔`,
    '＜': `︿`,
    '＞': `﹀`,
    '？': `︖`,
    '［': `﹇`,
    '］': `﹈`,
    '＿': `︳`,
    '｛': `︷`,
    '｜': `―`,
    '｝': `︸`,
    '｟': `︵`,
    '｠': `︶`,
    '｡': `︒`,
    '｢': `﹁`,
    '｣': `﹂`,
  },
  xC = {
    10: !0,
    13: !0,
    32: !0,
    38: !0,
    41: !0,
    43: !0,
    45: !0,
    47: !0,
    173: !0,
    183: !0,
    8203: !0,
    8208: !0,
    8211: !0,
    8231: !0,
  },
  SC = { 40: !0 };
function CC(e, t, n, r, i, a) {
  if (`fontStack` in t) {
    let r = n[t.fontStack]?.default,
      a = r?.[e];
    if (a) return a.metrics.advance * t.scale + i;
    let o = 0;
    for (let n of e) {
      let e = r?.[n];
      e && (o += e.metrics.advance * t.scale + i);
    }
    return o;
  }
  {
    let e = r[t.imageName];
    return e ? (e.displaySize[0] * t.scale * 24) / a + i : 0;
  }
}
function wC(e, t, n, r) {
  let i = (e - t) ** 2;
  return r ? (e < t ? i / 2 : i * 2) : i + Math.abs(n) * n;
}
function TC(e) {
  return /^\s+$/u.test(e);
}
function EC(e, t, n) {
  let r = 0;
  return (
    (e === 10 || e === 13) && (r -= 1e4),
    n && (r += 150),
    (e === 40 || e === 65288) && (r += 50),
    (t === 41 || t === 65289) && (r += 50),
    r
  );
}
function ew(e, t, n, r, i, a) {
  let o = null,
    s = wC(t, n, i, a);
  for (let e of r) {
    let r = wC(t - e.x, n, i, a) + e.badness;
    r <= s && ((o = e), (s = r));
  }
  return { index: e, x: t, priorBreak: o, badness: s };
}
function tw(e) {
  return e ? tw(e.priorBreak).concat(e.index) : [];
}
var nw = class e {
  constructor(e = ``, t = [], n = []) {
    ((this.text = e),
      (this.sections = t),
      (this.sectionIndex = n),
      (this.imageSectionID = null),
      (this.cachedGraphemes = null));
  }
  graphemes() {
    return ((this.cachedGraphemes ??= cC(this.text)), this.cachedGraphemes);
  }
  static fromFeature(t, n, r, i) {
    let a = new e();
    for (let e of t.sections) e.image ? a.addImageSection(e) : a.addTextSection(e, n);
    return (r && a.verticalizePunctuation(i), a);
  }
  length() {
    return this.graphemes().length;
  }
  getSection(e) {
    return this.sections[this.sectionIndex[e]];
  }
  getSectionIndex(e) {
    return this.sectionIndex[e];
  }
  verticalizePunctuation(e = {}, t) {
    let n = (function (e) {
        let t = ``,
          n = { premature: !0, value: void 0 },
          r = e[Symbol.iterator](),
          i = r.next(),
          a = e[Symbol.iterator]();
        a.next();
        let o = a.next();
        for (; !i.done;)
          ((o.done || !gC(o.value.codePointAt(0)) || bC[o.value]) &&
          (n.premature || !gC(n.value.codePointAt(0)) || bC[n.value]) &&
          bC[i.value]
            ? (t += bC[i.value])
            : (t += i.value),
            (n = { value: i.value, premature: !1 }),
            (i = r.next()),
            (o = a.next()));
        return t;
      })(this.text),
      r = 0;
    ((this.cachedGraphemes = this.graphemes().map((i, a) => {
      let o = n.slice(r, r + i.length);
      r += i.length;
      let s = this.getSection(a);
      return t?.[a] !== !1 && `fontStack` in s && e[s.fontStack]?.vertical?.[i] ? i : o;
    })),
      (this.text = this.cachedGraphemes.join(``)));
  }
  hasZeroWidthSpaces() {
    return this.text.includes(`​`);
  }
  trim() {
    let e = this.graphemes(),
      t = 0;
    for (; t < e.length && TC(e[t]);) t++;
    let n = e.length;
    for (; n > t && TC(e[n - 1]);) n--;
    ((this.text = e.slice(t, n).join(``)),
      (this.sectionIndex = this.sectionIndex.slice(t, n)),
      (this.cachedGraphemes = null));
  }
  substring(t, n) {
    let r = this.graphemes().slice(t, n).join(``),
      i = this.sectionIndex.slice(t, n);
    return new e(r, this.sections, i);
  }
  toCodeUnitIndex(e) {
    return this.graphemes().slice(0, e).join(``).length;
  }
  toString() {
    return this.text;
  }
  getMaxScale() {
    return this.sectionIndex.reduce((e, t) => Math.max(e, this.sections[t].scale), 0);
  }
  getMaxImageSize(e) {
    let t = 0,
      n = 0;
    for (let r = 0; r < this.length(); r++) {
      let i = this.getSection(r);
      if (`imageName` in i) {
        let r = e[i.imageName];
        if (!r) continue;
        let a = r.displaySize;
        ((t = Math.max(t, a[0])), (n = Math.max(n, a[1])));
      }
    }
    return { maxImageWidth: t, maxImageHeight: n };
  }
  _appendSection(e, t) {
    let n = this.graphemes(),
      r = n.length > 0 ? n[n.length - 1] : ``,
      i = cC(r + e);
    ((this.text += e), (this.cachedGraphemes = n.slice(0, r ? -1 : void 0).concat(i)));
    let a = i.length - +!!r;
    for (let e = 0; e < a; e++) this.sectionIndex.push(t);
  }
  addTextSection(e, t) {
    (this.sections.push({
      scale: e.scale || 1,
      verticalAlign: e.verticalAlign || `bottom`,
      fontStack: e.fontStack || t,
    }),
      this._appendSection(e.text, this.sections.length - 1));
  }
  addImageSection(e) {
    let t = e.image ? e.image.name : ``;
    if (t.length === 0) {
      S(`Can't add FormattedSection with an empty image.`);
      return;
    }
    let n = this.getNextImageSectionCharCode();
    n
      ? (this.sections.push({ scale: 1, verticalAlign: e.verticalAlign || `bottom`, imageName: t }),
        this._appendSection(String.fromCharCode(n), this.sections.length - 1))
      : S(`Reached maximum number of images 6401`);
  }
  getNextImageSectionCharCode() {
    return this.imageSectionID
      ? this.imageSectionID >= 63743
        ? null
        : ++this.imageSectionID
      : ((this.imageSectionID = 57344), this.imageSectionID);
  }
  determineLineBreaks(e, t, n, r, i) {
    let a = this.determineTotalWidth(e, n, r, i);
    if (e >= 0 && a > 0 && a <= t && !/[\n\r]/.test(this.text)) return [this.length()];
    let o = [],
      s = a / Math.max(1, Math.ceil(a / t)),
      c = this.hasZeroWidthSpaces(),
      l = this.graphemes(),
      u = null,
      d = 0,
      f = 0;
    for (let t = 0; t < l.length; t++) {
      let a = l[t];
      if (t > 0) {
        let e = l[t - 1].codePointAt(0),
          n = a.codePointAt(0),
          r = dS(e),
          i = pS(e) && pS(n);
        (xC[e] ||
          r ||
          `imageName` in this.getSection(t - 1) ||
          (l[t + 1] !== void 0 && SC[n]) ||
          (i && (u ??= lC(this.text)).has(f))) &&
          o.push(ew(t, d, s, o, EC(e, n, r && c), !1));
      }
      (dC(a.codePointAt(0)) || (d += CC(a, this.getSection(t), n, r, e, i)), (f += a.length));
    }
    return tw(ew(this.length(), d, s, o, 0, !0));
  }
  determineTotalWidth(e, t, n, r) {
    let i = 0,
      a = 0;
    for (let o of this.graphemes()) {
      let s = this.getSection(a);
      ((i += CC(o, s, t, n, e, r)), a++);
    }
    return i;
  }
};
const rw = (function (e) {
    var t = {
        R: `13k,1a,2,3,3,2+1j,ch+16,a+1,5+2,2+n,5,a,4,6+16,4+3,h+1b,4mo,179q,2+9,2+11,2i9+7y,2+68,4,3+4,5+13,4+3,2+4k,3+29,8+cf,1t+7z,w+17,3+3m,1t+3z,16o1+5r,8+30,8+mc,29+1r,29+4v,75+73`,
        EN: `1c+9,3d+1,6,187+9,513,4+5,7+9,sf+j,175h+9,qw+q,161f+1d,4xt+a,25i+9`,
        ES: `17,2,6dp+1,f+1,av,16vr,mx+1,4o,2`,
        ET: `z+2,3h+3,b+1,ym,3e+1,2o,p4+1,8,6u,7c,g6,1wc,1n9+4,30+1b,2n,6d,qhx+1,h0m,a+1,49+2,63+1,4+1,6bb+3,12jj`,
        AN: `16o+5,2j+9,2+1,35,ed,1ff2+9,87+u`,
        CS: `18,2+1,b,2u,12k,55v,l,17v0,2,3,53,2+1,b`,
        B: `a,3,f+2,2v,690`,
        S: `9,2,k`,
        WS: `c,k,4f4,1vk+a,u,1j,335`,
        ON: `x+1,4+4,h+5,r+5,r+3,z,5+3,2+1,2+1,5,2+2,3+4,o,w,ci+1,8+d,3+d,6+8,2+g,39+1,9,6+1,2,33,b8,3+1,3c+1,7+1,5r,b,7h+3,sa+5,2,3i+6,jg+3,ur+9,2v,ij+1,9g+9,7+a,8m,4+1,49+x,14u,2+2,c+2,e+2,e+2,e+1,i+n,e+e,2+p,u+2,e+2,36+1,2+3,2+1,b,2+2,6+5,2,2,2,h+1,5+4,6+3,3+f,16+2,5+3l,3+81,1y+p,2+40,q+a,m+13,2r+ch,2+9e,75+hf,3+v,2+2w,6e+5,f+6,75+2a,1a+p,2+2g,d+5x,r+b,6+3,4+o,g,6+1,6+2,2k+1,4,2j,5h+z,1m+1,1e+f,t+2,1f+e,d+3,4o+3,2s+1,w,535+1r,h3l+1i,93+2,2s,b+1,3l+x,2v,4g+3,21+3,kz+1,g5v+1,5a,j+9,n+v,2,3,2+8,2+1,3+2,2,3,46+1,4+4,h+5,r+5,r+a,3h+2,4+6,b+4,78,1r+24,4+c,4,1hb,ey+6,103+j,16j+c,1ux+7,5+g,fsh,jdq+1t,4,57+2e,p1,1m,1m,1m,1m,4kt+1,7j+17,5+2r,d+e,3+e,2+e,2+10,m+4,w,1n+5,1q,4z+5,4b+rb,9+c,4+c,4+37,d+2g,8+b,l+b,5+1j,9+9,7+13,9+t,3+1,27+3c,2+29,2+3q,d+d,3+4,4+2,6+6,a+o,8+6,a+2,e+6,16+42,2+1i`,
        BN: `0+8,6+d,2s+5,2+p,e,4m9,1kt+2,2b+5,5+5,17q9+v,7k,6p+8,6+1,119d+3,440+7,96s+1,1ekf+1,1ekf+1,1ekf+1,1ekf+1,1ekf+1,1ekf+1,1ekf+1,1ekf+1,1ekf+1,1ekf+1,1ekf+1,1ekf+75,6p+2rz,1ben+1,1ekf+1,1ekf+1`,
        NSM: `lc+33,7o+6,7c+18,2,2+1,2+1,2,21+a,1d+k,h,2u+6,3+5,3+1,2+3,10,v+q,2k+a,1n+8,a,p+3,2+8,2+2,2+4,18+2,3c+e,2+v,1k,2,5+7,5,4+6,b+1,u,1n,5+3,9,l+1,r,3+1,1m,5+1,5+1,3+2,4,v+1,4,c+1,1m,5+4,2+1,5,l+1,n+5,2,1n,3,2+3,9,8+1,c+1,v,1q,d,1f,4,1m+2,6+2,2+3,8+1,c+1,u,1n,g+1,l+1,t+1,1m+1,5+3,9,l+1,u,21,8+2,2,2j,3+6,d+7,2r,3+8,c+5,23+1,s,2,2,1k+d,2+4,2+1,6+a,2+z,a,2v+3,2+5,2+1,3+1,q+1,5+2,h+3,e,3+1,7,g,jk+2,qb+2,u+2,u+1,v+1,1t+1,2+6,9,3+a,a,1a+2,3c+1,z,3b+2,5+1,a,7+2,64+1,3,1n,2+6,2,2,3+7,7+9,3,1d+g,1s+3,1d,2+4,2,6,15+8,d+1,x+3,3+1,2+2,1l,2+1,4,2+2,1n+7,3+1,49+2,2+c,2+6,5,7,4+1,5j+1l,2+4,k1+w,2db+2,3y,2p+v,ff+3,30+1,n9x+3,2+9,x+1,29+1,7l,4,5,q+1,6,48+1,r+h,e,13+7,q+a,1b+2,1d,3+3,3+1,14,1w+5,3+1,3+1,d,9,1c,1g,2+2,3+1,6+1,2,17+1,9,6n,3,5,fn5,ki+f,h+f,r2,6b,46+4,1af+2,2+1,6+3,15+2,5,4m+1,fy+3,as+1,4a+a,4x,1j+e,1l+2,1e+3,3+1,1y+2,11+4,2+7,1r,d+1,1h+8,b+3,3,2o+2,3,2+1,7,4h,4+7,m+1,1m+1,4,12+6,4+4,5g+7,3+2,2,o,2d+5,2,5+1,2+1,6n+3,7+1,2+1,s+1,2e+7,3,2+1,2z,2,3+5,2,2u+2,3+3,2+4,78+8,2+1,75+1,2,5,41+3,3+1,5,x+5,3+1,15+5,3+3,9,a+5,3+2,1b+c,2+1,bb+6,2+5,2d+l,3+6,2+1,2+1,3f+5,4,2+1,2+6,2,21+1,4,2,9o+1,f0c+4,1o+6,t5,1s+3,2a,f5l+1,43t+2,i+7,3+6,v+3,45+2,1j0+1i,5+1d,9,f,n+4,2+e,11t+6,2+g,3+6,2+1,2+4,7a+6,c6+3,15t+6,32+6,gzhy+6n`,
        AL: `16w,3,2,e+1b,z+2,2+2s,g+1,8+1,b+m,2+t,s+2i,c+e,4h+f,1d+1e,1bwe+dp,3+3z,x+c,2+1,35+3y,2rm+z,5+7,b+5,dt+l,c+u,17nl+27,1t+27,4x+6n,3+d`,
        LRO: `6ct`,
        RLO: `6cu`,
        LRE: `6cq`,
        RLE: `6cr`,
        PDF: `6cs`,
        LRI: `6ee`,
        RLI: `6ef`,
        FSI: `6eg`,
        PDI: `6eh`,
      },
      n = {},
      r = {};
    ((n.L = 1),
      (r[1] = `L`),
      Object.keys(t).forEach(function (e, t) {
        ((n[e] = 1 << (t + 1)), (r[n[e]] = e));
      }),
      Object.freeze(n));
    var i = n.LRI | n.RLI | n.FSI,
      a = n.L | n.R | n.AL,
      o = n.B | n.S | n.WS | n.ON | n.FSI | n.LRI | n.RLI | n.PDI,
      s = n.BN | n.RLE | n.LRE | n.RLO | n.LRO | n.PDF,
      c = n.S | n.WS | n.B | i | n.PDI | s,
      l = null;
    function u(e) {
      return (
        (function () {
          if (!l) {
            l = /* @__PURE__ */ new Map();
            var e = 0;
            for (var r in t)
              if (t.hasOwnProperty(r))
                for (
                  var i = t[r], a = ``, o = void 0, s = !1, c = 0, u = 0;
                  u <= i.length + 1;
                  u += 1
                ) {
                  var d = i[u];
                  if (d !== `,` && u !== i.length)
                    d === `+` ? ((s = !0), (c = e = c + parseInt(a, 36)), (a = ``)) : (a += d);
                  else {
                    (s ? (o = e + parseInt(a, 36)) : ((c = e = c + parseInt(a, 36)), (o = e)),
                      (s = !1),
                      (a = ``),
                      (c = o));
                    for (var f = e; f < o + 1; f += 1) l.set(f, n[r]);
                  }
                }
          }
        })(),
        l.get(e.codePointAt(0)) || n.L
      );
    }
    var d = {
      pairs: `14>1,1e>2,u>2,2wt>1,1>1,1ge>1,1wp>1,1j>1,f>1,hm>1,1>1,u>1,u6>1,1>1,+5,28>1,w>1,1>1,+3,b8>1,1>1,+3,1>3,-1>-1,3>1,1>1,+2,1s>1,1>1,x>1,th>1,1>1,+2,db>1,1>1,+3,3>1,1>1,+2,14qm>1,1>1,+1,4q>1,1e>2,u>2,2>1,+1`,
      canonical: `6f1>-6dx,6dy>-6dx,6ec>-6ed,6ee>-6ed,6ww>2jj,-2ji>2jj,14r4>-1e7l,1e7m>-1e7l,1e7m>-1e5c,1e5d>-1e5b,1e5c>-14qx,14qy>-14qx,14vn>-1ecg,1ech>-1ecg,1edu>-1ecg,1eci>-1ecg,1eda>-1ecg,1eci>-1ecg,1eci>-168q,168r>-168q,168s>-14ye,14yf>-14ye`,
    };
    function f(e, t) {
      var n = 0,
        r = /* @__PURE__ */ new Map(),
        i = t && /* @__PURE__ */ new Map(),
        a;
      return (
        e.split(`,`).forEach(function e(o) {
          if (o.indexOf(`+`) !== -1) for (var s = +o; s--;) e(a);
          else {
            a = o;
            var c = o.split(`>`),
              l = c[0],
              u = c[1];
            ((l = String.fromCodePoint((n += parseInt(l, 36)))),
              (u = String.fromCodePoint((n += parseInt(u, 36)))),
              r.set(l, u),
              t && i.set(u, l));
          }
        }),
        { map: r, reverseMap: i }
      );
    }
    var p, m, h;
    function g() {
      if (!p) {
        var e = f(d.pairs, !0),
          t = e.map,
          n = e.reverseMap;
        ((p = t), (m = n), (h = f(d.canonical, !1).map));
      }
    }
    function _(e) {
      return (g(), p.get(e) || null);
    }
    function v(e) {
      return (g(), m.get(e) || null);
    }
    function y(e) {
      return (g(), h.get(e) || null);
    }
    var b = n.L,
      x = n.R,
      S = n.EN,
      C = n.ES,
      w = n.ET,
      T = n.AN,
      E = n.CS,
      D = n.B,
      ee = n.S,
      O = n.ON,
      k = n.BN,
      A = n.NSM,
      te = n.AL,
      ne = n.LRO,
      re = n.RLO,
      ie = n.LRE,
      ae = n.RLE,
      oe = n.PDF,
      se = n.LRI,
      ce = n.RLI,
      le = n.FSI,
      ue = n.PDI,
      de;
    function fe(e) {
      return (
        (function () {
          if (!de) {
            var e = f(
                `14>1,j>2,t>2,u>2,1a>g,2v3>1,1>1,1ge>1,1wd>1,b>1,1j>1,f>1,ai>3,-2>3,+1,8>1k0,-1jq>1y7,-1y6>1hf,-1he>1h6,-1h5>1ha,-1h8>1qi,-1pu>1,6>3u,-3s>7,6>1,1>1,f>1,1>1,+2,3>1,1>1,+13,4>1,1>1,6>1eo,-1ee>1,3>1mg,-1me>1mk,-1mj>1mi,-1mg>1mi,-1md>1,1>1,+2,1>10k,-103>1,1>1,4>1,5>1,1>1,+10,3>1,1>8,-7>8,+1,-6>7,+1,a>1,1>1,u>1,u6>1,1>1,+5,26>1,1>1,2>1,2>2,8>1,7>1,4>1,1>1,+5,b8>1,1>1,+3,1>3,-2>1,2>1,1>1,+2,c>1,3>1,1>1,+2,h>1,3>1,a>1,1>1,2>1,3>1,1>1,d>1,f>1,3>1,1a>1,1>1,6>1,7>1,13>1,k>1,1>1,+19,4>1,1>1,+2,2>1,1>1,+18,m>1,a>1,1>1,lk>1,1>1,4>1,2>1,f>1,3>1,1>1,+3,db>1,1>1,+3,3>1,1>1,+2,14qm>1,1>1,+1,6>1,4j>1,j>2,t>2,u>2,2>1,+1`,
                !0,
              ),
              t = e.map;
            (e.reverseMap.forEach(function (e, n) {
              t.set(n, e);
            }),
              (de = t));
          }
        })(),
        de.get(e) || null
      );
    }
    function j(e, t, n, r) {
      var i = e.length;
      ((n = Math.max(0, n == null ? 0 : +n)), (r = Math.min(i - 1, r == null ? i - 1 : +r)));
      var a = [];
      return (
        t.paragraphs.forEach(function (i) {
          var o = Math.max(n, i.start),
            s = Math.min(r, i.end);
          if (o < s) {
            for (var l = t.levels.slice(o, s + 1), d = s; d >= o && u(e[d]) & c; d--)
              l[d] = i.level;
            for (var f = i.level, p = 1 / 0, m = 0; m < l.length; m++) {
              var h = l[m];
              (h > f && (f = h), h < p && (p = h | 1));
            }
            for (var g = f; g >= p; g--)
              for (var _ = 0; _ < l.length; _++)
                if (l[_] >= g) {
                  for (var v = _; _ + 1 < l.length && l[_ + 1] >= g;) _++;
                  _ > v && a.push([v + o, _ + o]);
                }
          }
        }),
        a
      );
    }
    function pe(e, t, n, r) {
      for (var i = j(e, t, n, r), a = [], o = 0; o < e.length; o++) a[o] = o;
      return (
        i.forEach(function (e) {
          for (var t = e[0], n = e[1], r = a.slice(t, n + 1), i = r.length; i--;) a[n - i] = r[i];
        }),
        a
      );
    }
    return (
      (e.closingToOpeningBracket = v),
      (e.getBidiCharType = u),
      (e.getBidiCharTypeName = function (e) {
        return r[u(e)];
      }),
      (e.getCanonicalBracket = y),
      (e.getEmbeddingLevels = function (e, t) {
        for (var n = new Uint32Array(e.length), r = 0; r < e.length; r++) n[r] = u(e[r]);
        var l = /* @__PURE__ */ new Map();
        function d(e, t) {
          var r = n[e];
          ((n[e] = t),
            l.set(r, l.get(r) - 1),
            r & o && l.set(o, l.get(o) - 1),
            l.set(t, (l.get(t) || 0) + 1),
            t & o && l.set(o, (l.get(o) || 0) + 1));
        }
        for (
          var f = new Uint8Array(e.length), p = /* @__PURE__ */ new Map(), m = [], h = null, g = 0;
          g < e.length;
          g++
        )
          (h ||
            m.push(
              (h = {
                start: g,
                end: e.length - 1,
                level: t === `rtl` ? 1 : t === `ltr` ? 0 : Tr(g, !1),
              }),
            ),
            n[g] & D && ((h.end = g), (h = null)));
        for (
          var de = ae | ie | re | ne | i | ue | oe | D,
            fe = function (e) {
              return e + (e & 1 ? 1 : 2);
            },
            j = function (e) {
              return e + (e & 1 ? 2 : 1);
            },
            pe = 0;
          pe < m.length;
          pe++
        ) {
          h = m[pe];
          var M = [{ _level: h.level, _override: 0, _isolate: 0 }],
            me = void 0,
            he = 0,
            N = 0,
            P = 0;
          l.clear();
          for (var F = h.start; F <= h.end; F++) {
            var I = n[F];
            if (
              ((me = M[M.length - 1]),
              l.set(I, (l.get(I) || 0) + 1),
              I & o && l.set(o, (l.get(o) || 0) + 1),
              I & de)
            ) {
              if (I & (ae | ie)) {
                f[F] = me._level;
                var ge = (I === ae ? j : fe)(me._level);
                ge <= 125 && !he && !N
                  ? M.push({ _level: ge, _override: 0, _isolate: 0 })
                  : he || N++;
              } else if (I & (re | ne)) {
                f[F] = me._level;
                var _e = (I === re ? j : fe)(me._level);
                _e <= 125 && !he && !N
                  ? M.push({ _level: _e, _override: I & re ? x : b, _isolate: 0 })
                  : he || N++;
              } else if (I & i) {
                (I & le && (I = Tr(F + 1, !0) === 1 ? ce : se),
                  (f[F] = me._level),
                  me._override && d(F, me._override));
                var L = (I === ce ? j : fe)(me._level);
                L <= 125 && he === 0 && N === 0
                  ? (P++, M.push({ _level: L, _override: 0, _isolate: 1, _isolInitIndex: F }))
                  : he++;
              } else if (I & ue) {
                if (he > 0) he--;
                else if (P > 0) {
                  for (N = 0; !M[M.length - 1]._isolate;) M.pop();
                  var ve = M[M.length - 1]._isolInitIndex;
                  (ve != null && (p.set(ve, F), p.set(F, ve)), M.pop(), P--);
                }
                ((me = M[M.length - 1]), (f[F] = me._level), me._override && d(F, me._override));
              } else
                I & oe
                  ? (he === 0 &&
                      (N > 0
                        ? N--
                        : !me._isolate && M.length > 1 && (M.pop(), (me = M[M.length - 1]))),
                    (f[F] = me._level))
                  : I & D && (f[F] = h.level);
            } else ((f[F] = me._level), me._override && I !== k && d(F, me._override));
          }
          for (var ye = [], be = null, xe = h.start; xe <= h.end; xe++) {
            var Se = n[xe];
            if (!(Se & s)) {
              var Ce = f[xe],
                we = Se & i,
                Te = Se === ue;
              be && Ce === be._level
                ? ((be._end = xe), (be._endsWithIsolInit = we))
                : ye.push(
                    (be = {
                      _start: xe,
                      _end: xe,
                      _level: Ce,
                      _startsWithPDI: Te,
                      _endsWithIsolInit: we,
                    }),
                  );
            }
          }
          for (var Ee = [], R = 0; R < ye.length; R++) {
            var et = ye[R];
            if (!et._startsWithPDI || (et._startsWithPDI && !p.has(et._start))) {
              for (
                var tt = [(be = et)], nt = void 0;
                be && be._endsWithIsolInit && (nt = p.get(be._end)) != null;
              )
                for (var rt = R + 1; rt < ye.length; rt++)
                  if (ye[rt]._start === nt) {
                    tt.push((be = ye[rt]));
                    break;
                  }
              for (var it = [], at = 0; at < tt.length; at++)
                for (var ot = tt[at], st = ot._start; st <= ot._end; st++) it.push(st);
              for (var ct = f[it[0]], lt = h.level, ut = it[0] - 1; ut >= 0; ut--)
                if (!(n[ut] & s)) {
                  lt = f[ut];
                  break;
                }
              var dt = it[it.length - 1],
                ft = f[dt],
                pt = h.level;
              if (!(n[dt] & i)) {
                for (var mt = dt + 1; mt <= h.end; mt++)
                  if (!(n[mt] & s)) {
                    pt = f[mt];
                    break;
                  }
              }
              Ee.push({
                _seqIndices: it,
                _sosType: Math.max(lt, ct) % 2 ? x : b,
                _eosType: Math.max(pt, ft) % 2 ? x : b,
              });
            }
          }
          for (var ht = 0; ht < Ee.length; ht++) {
            var gt = Ee[ht],
              z = gt._seqIndices,
              _t = gt._sosType,
              vt = gt._eosType,
              yt = f[z[0]] & 1 ? x : b;
            if (l.get(A))
              for (var bt = 0; bt < z.length; bt++) {
                var xt = z[bt];
                if (n[xt] & A) {
                  for (var St = _t, Ct = bt - 1; Ct >= 0; Ct--)
                    if (!(n[z[Ct]] & s)) {
                      St = n[z[Ct]];
                      break;
                    }
                  d(xt, St & (i | ue) ? O : St);
                }
              }
            if (l.get(S))
              for (var wt = 0; wt < z.length; wt++) {
                var Tt = z[wt];
                if (n[Tt] & S)
                  for (var Et = wt - 1; Et >= -1; Et--) {
                    var en = Et === -1 ? _t : n[z[Et]];
                    if (en & a) {
                      en === te && d(Tt, T);
                      break;
                    }
                  }
              }
            if (l.get(te))
              for (var tn = 0; tn < z.length; tn++) {
                var nn = z[tn];
                n[nn] & te && d(nn, x);
              }
            if (l.get(C) || l.get(E))
              for (var rn = 1; rn < z.length - 1; rn++) {
                var an = z[rn];
                if (n[an] & (C | E)) {
                  for (var on = 0, sn = 0, cn = rn - 1; cn >= 0 && (on = n[z[cn]]) & s; cn--);
                  for (var ln = rn + 1; ln < z.length && (sn = n[z[ln]]) & s; ln++);
                  on === sn && (n[an] === C ? on === S : on & (S | T)) && d(an, on);
                }
              }
            if (l.get(S)) {
              for (var un = 0; un < z.length; un++)
                if (n[z[un]] & S) {
                  for (var dn = un - 1; dn >= 0 && n[z[dn]] & (w | s); dn--) d(z[dn], S);
                  for (un++; un < z.length && n[z[un]] & (w | s | S); un++)
                    n[z[un]] !== S && d(z[un], S);
                }
            }
            if (l.get(w) || l.get(C) || l.get(E))
              for (var fn = 0; fn < z.length; fn++) {
                var pn = z[fn];
                if (n[pn] & (w | C | E)) {
                  d(pn, O);
                  for (var mn = fn - 1; mn >= 0 && n[z[mn]] & s; mn--) d(z[mn], O);
                  for (var hn = fn + 1; hn < z.length && n[z[hn]] & s; hn++) d(z[hn], O);
                }
              }
            if (l.get(S))
              for (var gn = 0, _n = _t; gn < z.length; gn++) {
                var vn = z[gn],
                  yn = n[vn];
                yn & S ? _n === b && d(vn, b) : yn & a && (_n = yn);
              }
            if (l.get(o)) {
              for (var bn = x | S | T, xn = bn | b, Sn = [], Cn = [], B = 0; B < z.length; B++)
                if (n[z[B]] & o) {
                  var wn = e[z[B]],
                    Tn = void 0;
                  if (_(wn) !== null) {
                    if (Cn.length < 63) Cn.push({ char: wn, seqIndex: B });
                    else break;
                  } else if ((Tn = v(wn)) !== null)
                    for (var En = Cn.length - 1; En >= 0; En--) {
                      var er = Cn[En].char;
                      if (er === Tn || er === v(y(wn)) || _(y(er)) === wn) {
                        (Sn.push([Cn[En].seqIndex, B]), (Cn.length = En));
                        break;
                      }
                    }
                }
              Sn.sort(function (e, t) {
                return e[0] - t[0];
              });
              for (var tr = 0; tr < Sn.length; tr++) {
                for (
                  var nr = Sn[tr], rr = nr[0], V = nr[1], ir = !1, ar = 0, or = rr + 1;
                  or < V;
                  or++
                ) {
                  var sr = z[or];
                  if (n[sr] & xn) {
                    ir = !0;
                    var cr = n[sr] & bn ? x : b;
                    if (cr === yt) {
                      ar = cr;
                      break;
                    }
                  }
                }
                if (ir && !ar) {
                  ar = _t;
                  for (var lr = rr - 1; lr >= 0; lr--) {
                    var H = z[lr];
                    if (n[H] & xn) {
                      var ur = n[H] & bn ? x : b;
                      ar = ur === yt ? yt : ur;
                      break;
                    }
                  }
                }
                if (ar) {
                  if (((n[z[rr]] = n[z[V]] = ar), ar !== yt)) {
                    for (var dr = rr + 1; dr < z.length; dr++)
                      if (!(n[z[dr]] & s)) {
                        u(e[z[dr]]) & A && (n[z[dr]] = ar);
                        break;
                      }
                  }
                  if (ar !== yt) {
                    for (var fr = V + 1; fr < z.length; fr++)
                      if (!(n[z[fr]] & s)) {
                        u(e[z[fr]]) & A && (n[z[fr]] = ar);
                        break;
                      }
                  }
                }
              }
              for (var pr = 0; pr < z.length; pr++)
                if (n[z[pr]] & o) {
                  for (var mr = pr, hr = pr, gr = _t, _r = pr - 1; _r >= 0; _r--)
                    if (n[z[_r]] & s) mr = _r;
                    else {
                      gr = n[z[_r]] & bn ? x : b;
                      break;
                    }
                  for (var vr = vt, yr = pr + 1; yr < z.length; yr++)
                    if (n[z[yr]] & (o | s)) hr = yr;
                    else {
                      vr = n[z[yr]] & bn ? x : b;
                      break;
                    }
                  for (var br = mr; br <= hr; br++) n[z[br]] = gr === vr ? gr : yt;
                  pr = hr;
                }
            }
          }
          for (var xr = h.start; xr <= h.end; xr++) {
            var Sr = f[xr],
              Cr = n[xr];
            if (
              (Sr & 1
                ? Cr & (b | S | T) && f[xr]++
                : Cr & x
                  ? f[xr]++
                  : Cr & (T | S) && (f[xr] += 2),
              Cr & s && (f[xr] = xr === 0 ? h.level : f[xr - 1]),
              xr === h.end || u(e[xr]) & (ee | D))
            )
              for (var wr = xr; wr >= 0 && u(e[wr]) & c; wr--) f[wr] = h.level;
          }
        }
        return { levels: f, paragraphs: m };
        function Tr(t, r) {
          for (var a = t; a < e.length; a++) {
            var o = n[a];
            if (o & (x | te)) return 1;
            if (o & (D | b) || (r && o === ue)) return 0;
            if (o & i) {
              var s = Er(a);
              a = s === -1 ? e.length : s;
            }
          }
          return 0;
        }
        function Er(t) {
          for (var r = 1, a = t + 1; a < e.length; a++) {
            var o = n[a];
            if (o & D) break;
            if (o & ue) {
              if (--r === 0) return a;
            } else o & i && r++;
          }
          return -1;
        }
      }),
      (e.getMirroredCharacter = fe),
      (e.getMirroredCharactersMap = function (e, t, n, r) {
        var i = e.length;
        ((n = Math.max(0, n == null ? 0 : +n)), (r = Math.min(i - 1, r == null ? i - 1 : +r)));
        for (var a = /* @__PURE__ */ new Map(), o = n; o <= r; o++)
          if (t[o] & 1) {
            var s = fe(e[o]);
            s !== null && a.set(o, s);
          }
        return a;
      }),
      (e.getReorderSegments = j),
      (e.getReorderedIndices = pe),
      (e.getReorderedString = function (e, t, n, r) {
        var i = pe(e, t, n, r),
          a = [].concat(e);
        return (
          i.forEach(function (n, r) {
            a[r] = (t.levels[n] & 1 ? fe(e[n]) : null) || e[n];
          }),
          a.join(``)
        );
      }),
      (e.openingToClosingBracket = _),
      Object.defineProperty(e, '__esModule', { value: !0 }),
      e
    );
  })({}),
  iw = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/,
  aw = /* @__PURE__ */ new Set([`WS`, `FSI`, `LRI`, `RLI`, `PDI`]),
  ow = /* @__PURE__ */ new Set([`S`, `B`]);
function sw(e, t) {
  let n = t,
    r = 1 / 0;
  for (let { level: t } of e) (t > n && (n = t), (t | 1) < r && (r = t | 1));
  let i = e.slice();
  for (let e = n; e >= r; e--)
    for (let t = 0; t < i.length; t++) {
      if (i[t].level < e) continue;
      let n = t;
      for (; n + 1 < i.length && i[n + 1].level >= e;) n++;
      for (let e = t, r = n; e < r; e++, r--) [i[e], i[r]] = [i[r], i[e]];
      t = n;
    }
  return i;
}
function cw(e) {
  return e.level % 2 == 0 ? e.text : (rw.getMirroredCharacter(e.text) ?? e.text);
}
function lw(e, t) {
  let { levels: n, paragraphs: r } = rw.getEmbeddingLevels(e);
  return (function (e, t) {
    let n = t.filter((t) => t > 0 && t < e.length),
      r = [.../* @__PURE__ */ new Set([0, ...n, e.length])].sort((e, t) => e - t),
      i = [];
    for (let e = 0; e + 1 < r.length; e++) i.push([r[e], r[e + 1]]);
    return i;
  })(e, t.concat(r.map((e) => e.start))).map(([t, i]) =>
    (function (e, t, n, r, i) {
      let a = (function (e, t, n, r) {
        let i = [],
          a = n;
        for (let o of cC(e.slice(n, r)))
          (i.push({ index: a, text: o, level: t[a] }), (a += o.length));
        return i;
      })(e, t, r, i);
      {
        let e = !0;
        for (let t = a.length - 1; t >= 0; t--) {
          let r = rw.getBidiCharTypeName(a[t].text[0]);
          ow.has(r) ? ((a[t].level = n), (e = !0)) : e && aw.has(r) ? (a[t].level = n) : (e = !1);
        }
      }
      let o = ``,
        s = [];
      for (let e of sw(a, n)) {
        if (iw.test(e.text)) continue;
        let t = cw(e);
        ((o += t), s.push(...Array(t.length).fill(e.index)));
      }
      return { text: o, sourceIndices: s };
    })(
      e,
      n,
      (function (e, t) {
        return e.find((e) => t >= e.start && t <= e.end)?.level ?? 0;
      })(r, t),
      t,
      i,
    ),
  );
}
function uw(e) {
  let t = 0.5,
    n = 0.5;
  switch (e) {
    case `right`:
    case `top-right`:
    case `bottom-right`:
      t = 1;
      break;
    case `left`:
    case `top-left`:
    case `bottom-left`:
      t = 0;
  }
  switch (e) {
    case `bottom`:
    case `bottom-right`:
    case `bottom-left`:
      n = 1;
      break;
    case `top`:
    case `top-right`:
    case `top-left`:
      n = 0;
  }
  return { horizontalAlign: t, verticalAlign: n };
}
function dw(e) {
  switch (e) {
    case `right`:
    case `top-right`:
    case `bottom-right`:
      return `right`;
    case `left`:
    case `top-left`:
    case `bottom-left`:
      return `left`;
  }
  return `center`;
}
const fw = /^\p{gc=M}$/u;
function pw(e, t, n) {
  let r = new nw(e.join(``), t, []),
    i = 0;
  for (let e of r.graphemes()) (r.sectionIndex.push(n[i] ?? 0), (i += [...e].length));
  return r;
}
function mw(e) {
  let t = [],
    n = 0;
  for (let r of e) (t.push(n), (n += r.length));
  return t;
}
function hw(e, t, n) {
  let r = [...e],
    i = mw(r),
    a = (function (e) {
      let t = [],
        n = 0;
      for (; n < e.length;) {
        if (!fw.test(e[n])) {
          (t.push(n), n++);
          continue;
        }
        let r = n;
        for (; r < e.length && fw.test(e[r]);) r++;
        let i = e[r];
        if (i !== void 0 && vC(i.codePointAt(0))) {
          t.push(r);
          for (let e = r - 1; e >= n; e--) t.push(e);
          n = r + 1;
        } else {
          for (let e = n; e < r; e++) t.push(e);
          n = r;
        }
      }
      return t;
    })(r);
  return pw(
    a.map((e) => r[e]),
    t,
    a.map((e) => n[i[e]] ?? 0),
  );
}
function gw(e, t, n, r, i, a, o, s, c, l, u, d, f, p, m) {
  let h = nw.fromFeature(e, i, d === 2, t),
    g = h.determineLineBreaks(l, a, t, r, p),
    _ = yC(h.text)
      ? (function (e, t) {
          let n = t.map((t) => e.toCodeUnitIndex(t)),
            r = uS.isParsed() ? uS : null;
          if (e.sections.length === 1)
            return r
              ? r.processBidirectionalText(e.toString(), n).map((t) =>
                  hw(
                    t,
                    e.sections,
                    [...t].map(() => 0),
                  ),
                )
              : (function (e, t) {
                  return lw(e, t).map((e) => e.text);
                })(e.toString(), n).map((t) =>
                  pw(
                    [...t],
                    e.sections,
                    [...t].map(() => 0),
                  ),
                );
          let i = (function (e) {
            let t = [],
              n = 0;
            for (let r of e.graphemes()) (t.push(...Array(r.length).fill(e.sectionIndex[n])), n++);
            return t;
          })(e);
          return r
            ? r.processStyledBidirectionalText(e.text, i, n).map(([t, n]) => hw(t, e.sections, n))
            : (function (e, t, n) {
                return lw(e, n).map((e) => [e.text, e.sourceIndices.map((e) => t[e] ?? 0)]);
              })(e.text, i, n).map(([t, n]) => {
                let r = [...t];
                return pw(
                  r,
                  e.sections,
                  mw(r).map((e) => n[e] ?? 0),
                );
              });
        })(h, g)
      : (function (e, t) {
          let n = [],
            r = 0;
          for (let i of t) (n.push(e.substring(r, i)), (r = i));
          return (r < e.length() && n.push(e.substring(r, e.length())), n);
        })(h, g),
    v = [],
    y = {
      positionedLines: v,
      text: h.toString(),
      top: u[1],
      bottom: u[1],
      left: u[0],
      right: u[0],
      writingMode: d,
      iconsInText: !1,
      verticalizable: !1,
    };
  return (
    (function (e, t, n, r, i, a, o, s, c, l, u, d) {
      let f = 0,
        p = 0,
        m = 0,
        h = 0,
        g = s === `right` ? 1 : s === `left` ? 0 : 0.5,
        _ = 24 / d,
        v = 0;
      for (let o of i) {
        o.trim();
        let i = o.getMaxScale(),
          s = { positionedGlyphs: [], lineOffset: 0 };
        e.positionedLines[v] = s;
        let d = s.positionedGlyphs,
          y = 0;
        if (!o.length()) {
          ((p += a), ++v);
          continue;
        }
        let b = _w(r, o, _),
          x = c === 2 && !u ? Ew(o, t) : null,
          S = o.graphemes();
        for (let a = 0; a < S.length; a++) {
          let s = o.getSection(a),
            m = S[a],
            h = m.codePointAt(0),
            g = x ? x[a] : yw(c, u, h),
            v = `fontStack` in s && uC(m) && !t[s.fontStack]?.default?.[m] ? [...m] : [m];
          for (let c of v) {
            let u = {
                glyph: c.codePointAt(0),
                grapheme: c,
                imageName: null,
                x: f,
                y: p + -17,
                vertical: g,
                scale: 1,
                fontStack: ``,
                sectionIndex: o.getSectionIndex(a),
                metrics: null,
                rect: null,
              },
              m;
            if (`fontStack` in s) {
              if (!(m = eT(s, c, g, b, t, n))) continue;
              u.fontStack = s.fontStack;
            } else {
              if (((e.iconsInText = !0), (s.scale *= _), !(m = tT(s, g, i, b, r)))) continue;
              ((y = Math.max(y, m.imageOffset)), (u.imageName = s.imageName));
            }
            let { rect: h, metrics: v, baselineOffset: x } = m;
            if (((u.y += x), (u.scale = s.scale), (u.metrics = v), (u.rect = h), d.push(u), !g))
              f += v.advance * s.scale + l;
            else {
              e.verticalizable = !0;
              let t = `imageName` in s ? v.advance : 24;
              f += t * s.scale + l;
            }
          }
        }
        if (d.length !== 0) {
          let e = f - l;
          ((m = Math.max(e, m)), nT(d, 0, d.length - 1, g));
        }
        f = 0;
        let C = (i - 1) * 24;
        s.lineOffset = Math.max(y, C);
        let w = a * i + y;
        ((p += w), (h = Math.max(w, h)), ++v);
      }
      let { horizontalAlign: y, verticalAlign: b } = uw(o);
      ((function (e, t, n, r, i, a, o, s, c) {
        let l = (t - n) * i,
          u = 0;
        u = a === o ? -r * c * o + 0.5 * o : -s * r - -17;
        for (let t of e) for (let e of t.positionedGlyphs) ((e.x += l), (e.y += u));
      })(e.positionedLines, g, y, b, m, h, a, p, i.length),
        (e.top += -b * p),
        (e.bottom = e.top + p),
        (e.left += -y * m),
        (e.right = e.left + m));
    })(y, t, n, r, _, o, s, c, d, l, f, m),
    !(function (e) {
      for (let t of e) if (t.positionedGlyphs.length !== 0) return !1;
      return !0;
    })(v) && y
  );
}
function _w(e, t, n) {
  let r = t.getMaxScale() * 24,
    { maxImageWidth: i, maxImageHeight: a } = t.getMaxImageSize(e),
    o = Math.max(r, a * n);
  return { verticalLineContentWidth: Math.max(r, i * n), horizontalLineContentHeight: o };
}
function vw(e) {
  switch (e) {
    case `top`:
      return 0;
    case `center`:
      return 0.5;
    default:
      return 1;
  }
}
function yw(e, t, n) {
  return !(e === 1 || (!t && !fS(n)) || (t && (dC(n) || _C(n))));
}
function bw(e) {
  return /\p{Nd}/u.test(String.fromCodePoint(e));
}
function xw(e) {
  return /\p{Lu}/u.test(String.fromCodePoint(e));
}
function Sw(e) {
  let t = e.some(bw) && e.every((e) => bw(e) || fC(e)),
    n = e.length <= 3 && e.every((e) => xw(e) || bw(e));
  return t || n;
}
function Cw(e) {
  return (bw(e) || xw(e)) && !_C(e);
}
function ww(e, t) {
  return t ? yw(2, !0, e) : !gC(e) || Cw(e) || fC(e);
}
function Tw(e, t, n) {
  for (; t >= 0 && t < e.length && dC(e[t]);) t += n;
  let r = [];
  for (; t >= 0 && t < e.length && !fS(e[t]) && !dC(e[t]);) (r.push(e[t]), (t += n));
  return !Sw(r) && !r.every(fC) && r.some(gC);
}
function Ew(e, t) {
  let n = e.graphemes().slice(),
    r = n.map((e) => e.codePointAt(0)),
    i = n.map((n, r) => {
      let i = e.getSection(r);
      return `fontStack` in i && !!t[i.fontStack]?.vertical?.[n];
    }),
    a = r.map(fS),
    o = (t) => !a[t] && !dC(r[t]) && !(`imageName` in e.getSection(t));
  for (let e = 0; e < r.length; e++) {
    if (!o(e)) continue;
    let t = e;
    for (; t + 1 < r.length && o(t + 1);) t++;
    let n = r.slice(e, t + 1),
      s = Sw(n),
      c = n.every(fC),
      l = c && (Tw(r, e - 1, -1) || Tw(r, t + 1, 1)),
      u = !s && n.some(gC);
    for (let n = e; n <= t; n++) a[n] = (s && Cw(r[n])) || (i[n] && !l && (c || (!u && !gC(r[n]))));
    e = t;
  }
  if (i.some((e, t) => e && !a[t])) {
    let n = e.text;
    if ((e.verticalizePunctuation(t, a), e.text !== n)) return Ew(e, t);
  }
  return (
    (function (e, t, n) {
      let r = !1;
      for (let i = 0; i < e.length; i++) {
        if (t[i]) continue;
        let a = bC[e[i]];
        if (a && (i === 0 || t[i - 1]) && (i === e.length - 1 || t[i + 1])) {
          if (((t[i] = !0), n[i])) continue;
          ((e[i] = a), (r = !0));
        }
      }
      return r;
    })(n, a, i) && ((e.text = n.join(``)), (e.cachedGraphemes = n)),
    a
  );
}
function eT(e, t, n, r, i, a) {
  let o = n && i[e.fontStack]?.vertical?.[t] ? `vertical` : `default`,
    s = (function (e, t) {
      return e?.rect ? e : t ? { rect: null, metrics: t.metrics } : null;
    })(a[e.fontStack]?.[o]?.[t], i[e.fontStack]?.[o]?.[t]),
    c;
  if (s === null) return null;
  if (n) c = r.verticalLineContentWidth - e.scale * 24;
  else {
    let t = vw(e.verticalAlign);
    c = (r.horizontalLineContentHeight - e.scale * 24) * t;
  }
  return { rect: s.rect, metrics: s.metrics, baselineOffset: c };
}
function tT(e, t, n, r, i) {
  let a = i[e.imageName];
  if (!a) return null;
  let o = a.paddedRect,
    s = a.displaySize,
    c = { width: s[0], height: s[1], left: 1, top: -3, advance: t ? s[1] : s[0] },
    l;
  if (t) l = r.verticalLineContentWidth - s[1] * e.scale;
  else {
    let t = vw(e.verticalAlign);
    l = (r.horizontalLineContentHeight - s[1] * e.scale) * t;
  }
  let u = (t ? s[0] : s[1]) * e.scale - 24 * n;
  return { rect: o, metrics: c, baselineOffset: l, imageOffset: u };
}
function nT(e, t, n, r) {
  if (r === 0) return;
  let i = e[n],
    a = i.metrics.advance * i.scale,
    o = (e[n].x + a) * r;
  for (let r = t; r <= n; r++) e[r].x -= o;
}
function rT(e, t, n) {
  let { horizontalAlign: r, verticalAlign: i } = uw(n),
    a = t[0],
    o = t[1],
    s = a - e.displaySize[0] * r,
    c = s + e.displaySize[0],
    l = o - e.displaySize[1] * i;
  return { image: e, top: l, bottom: l + e.displaySize[1], left: s, right: c };
}
function iT(e) {
  let t = e.left,
    n = e.top,
    r = e.right - t,
    i = e.bottom - n,
    a = e.image.content[2] - e.image.content[0],
    o = e.image.content[3] - e.image.content[1],
    s = e.image.textFitWidth ?? `stretchOrShrink`,
    c = e.image.textFitHeight ?? `stretchOrShrink`,
    l = a / o;
  if (c === `proportional`) {
    if ((s === `stretchOnly` && r / i < l) || s === `proportional`) {
      let e = Math.ceil(i * l);
      ((t *= e / r), (r = e));
    }
  } else if (s === `proportional` && c === `stretchOnly` && l !== 0 && r / i > l) {
    let e = Math.ceil(r / l);
    ((n *= e / i), (i = e));
  }
  return { x1: t, y1: n, x2: t + r, y2: n + i };
}
function aT(e, t, n, r, i, a, o = 1) {
  let s = e.image,
    c;
  if (s.content) {
    let e = s.content,
      t = s.pixelRatio || 1;
    c = [e[0] / t, e[1] / t, s.displaySize[0] - e[2] / t, s.displaySize[1] - e[3] / t];
  }
  let l = o > 0 ? a / o : a,
    u = o > 0 ? 1 / o : 1,
    d = t.left * l,
    f = t.right * l,
    p,
    m,
    h,
    g;
  n === `width` || n === `both`
    ? ((g = i[0] + d - r[3] * u), (m = i[0] + f + r[1] * u))
    : ((g = i[0] + (d + f - s.displaySize[0]) / 2), (m = g + s.displaySize[0]));
  let _ = t.top * l,
    v = t.bottom * l;
  return (
    n === `height` || n === `both`
      ? ((p = i[1] + _ - r[0] * u), (h = i[1] + v + r[2] * u))
      : ((p = i[1] + (_ + v - s.displaySize[1]) / 2), (h = p + s.displaySize[1])),
    { image: s, top: p, right: m, bottom: h, left: g, collisionPadding: c }
  );
}
var oT = class e extends c {
  constructor(e, t, n, r) {
    (super(e, t), (this.angle = n), r !== void 0 && (this.segment = r));
  }
  clone() {
    return new e(this.x, this.y, this.angle, this.segment);
  }
};
U(`Anchor`, oT);
function sT(e, t, n, r, i) {
  if (t.segment === void 0 || n === 0) return !0;
  let a = t,
    o = t.segment + 1,
    s = 0;
  for (; s > -n / 2;) {
    if (--o < 0) return !1;
    ((s -= e[o].dist(a)), (a = e[o]));
  }
  ((s += e[o].dist(e[o + 1])), o++);
  let c = [],
    l = 0;
  for (; s < n / 2;) {
    let t = e[o - 1],
      n = e[o],
      a = e[o + 1];
    if (!a) return !1;
    let u = t.angleTo(n) - n.angleTo(a);
    for (
      u = Math.abs(((u + 3 * Math.PI) % (Math.PI * 2)) - Math.PI),
        c.push({ distance: s, angleDelta: u }),
        l += u;
      s - c[0].distance > r;
    )
      l -= c.shift().angleDelta;
    if (l > i) return !1;
    (o++, (s += n.dist(a)));
  }
  return !0;
}
function cT(e) {
  let t = 0;
  for (let n = 0; n < e.length - 1; n++) t += e[n].dist(e[n + 1]);
  return t;
}
function lT(e, t, n) {
  return e ? 0.6 * t * n : 0;
}
function uT(e, t) {
  return Math.max(e ? e.right - e.left : 0, t ? t.right - t.left : 0);
}
function dT(e, t, n, r, i, a) {
  let o = lT(n, i, a),
    s = uT(n, r) * a,
    c = 0,
    l = cT(e) / 2;
  for (let n = 0; n < e.length - 1; n++) {
    let r = e[n],
      i = e[n + 1],
      a = r.dist(i);
    if (c + a > l) {
      let u = (l - c) / a,
        d = new oT(ai.number(r.x, i.x, u), ai.number(r.y, i.y, u), i.angleTo(r), n);
      return (d._round(), !o || sT(e, d, s, o, t) ? d : void 0);
    }
    c += a;
  }
}
function fT(e, t, n, r, i, a, o, s, c) {
  let l = lT(r, a, o),
    u = uT(r, i),
    d = u * o,
    f = e[0].x === 0 || e[0].x === c || e[0].y === 0 || e[0].y === c;
  t - d < t / 4 && (t = d + t / 4);
  let p = a * 2;
  return pT(e, f ? ((t / 2) * s) % t : ((u / 2 + p) * o * s) % t, t, l, n, d, f, !1, c);
}
function pT(e, t, n, r, i, a, o, s, c) {
  let l = a / 2,
    u = cT(e),
    d = 0,
    f = t - n,
    p = [];
  for (let t = 0; t < e.length - 1; t++) {
    let o = e[t],
      s = e[t + 1],
      m = o.dist(s),
      h = s.angleTo(o);
    for (; f + n < d + m;) {
      f += n;
      let g = (f - d) / m,
        _ = ai.number(o.x, s.x, g),
        v = ai.number(o.y, s.y, g);
      if (_ >= 0 && _ < c && v >= 0 && v < c && f - l >= 0 && f + l <= u) {
        let n = new oT(_, v, h, t);
        (n._round(), (!r || sT(e, n, a, r, i)) && p.push(n));
      }
    }
    d += m;
  }
  return (s || p.length || o || (p = pT(e, d / 2, n, r, i, a, o, !0, c)), p);
}
function mT(e, t, n, r, i = 1) {
  let a = [],
    o = e.image,
    s = o.pixelRatio,
    l = o.paddedRect.w - 2,
    u = o.paddedRect.h - 2,
    d = { x1: e.left, y1: e.top, x2: e.right, y2: e.bottom },
    f = o.stretchX || [[0, l]],
    p = o.stretchY || [[0, u]],
    m = (e, t) => e + t[1] - t[0],
    h = f.reduce(m, 0),
    g = p.reduce(m, 0),
    _ = l - h,
    v = u - g,
    y = 0,
    b = h,
    x = 0,
    S = g,
    C = 0,
    w = _,
    T = 0,
    E = v;
  if (o.content && r) {
    let t = o.content,
      n = t[2] - t[0],
      r = t[3] - t[1];
    ((o.textFitWidth || o.textFitHeight) && (d = iT(e)),
      (y = hT(f, 0, t[0])),
      (x = hT(p, 0, t[1])),
      (b = hT(f, t[0], t[2])),
      (S = hT(p, t[1], t[3])),
      (C = t[0] - y),
      (T = t[1] - x),
      (w = n - b),
      (E = r - S));
  }
  let D = d.x1,
    ee = d.y1,
    O = d.x2 - D,
    k = d.y2 - ee,
    A = (e, r, a, l) => {
      let u = _T(e.stretch - y, b, O, D),
        d = vT(e.fixed - C, w, e.stretch, h),
        f = _T(r.stretch - x, S, k, ee),
        p = vT(r.fixed - T, E, r.stretch, g),
        m = _T(a.stretch - y, b, O, D),
        _ = vT(a.fixed - C, w, a.stretch, h),
        v = _T(l.stretch - x, S, k, ee),
        A = vT(l.fixed - T, E, l.stretch, g),
        te = new c(u, f),
        ne = new c(m, f),
        re = new c(m, v),
        ie = new c(u, v),
        ae = i / s,
        oe = new c(d * ae, p * ae),
        se = new c(_ * ae, A * ae),
        ce = (t * Math.PI) / 180;
      if (ce) {
        let e = Math.sin(ce),
          t = Math.cos(ce),
          n = [t, -e, e, t];
        (te._matMult(n), ne._matMult(n), ie._matMult(n), re._matMult(n));
      }
      let le = e.stretch + e.fixed,
        ue = a.stretch + a.fixed,
        de = r.stretch + r.fixed,
        fe = l.stretch + l.fixed;
      return {
        tl: te,
        tr: ne,
        bl: ie,
        br: re,
        tex: { x: o.paddedRect.x + 1 + le, y: o.paddedRect.y + 1 + de, w: ue - le, h: fe - de },
        writingMode: void 0,
        glyphOffset: [0, 0],
        sectionIndex: 0,
        pixelOffsetTL: oe,
        pixelOffsetBR: se,
        minFontScaleX: (w * ae) / O,
        minFontScaleY: (E * ae) / k,
        isSDF: n,
      };
    };
  if (!r || (!o.stretchX && !o.stretchY))
    a.push(
      A(
        { fixed: 0, stretch: -1 },
        { fixed: 0, stretch: -1 },
        { fixed: 0, stretch: l + 1 },
        { fixed: 0, stretch: u + 1 },
      ),
    );
  else {
    let e = gT(f, _, h),
      t = gT(p, v, g);
    for (let n = 0; n < e.length - 1; n++) {
      let r = e[n],
        i = e[n + 1];
      for (let e = 0; e < t.length - 1; e++) {
        let n = t[e],
          o = t[e + 1];
        a.push(A(r, n, i, o));
      }
    }
  }
  return a;
}
function hT(e, t, n) {
  let r = 0;
  for (let i of e) r += Math.max(t, Math.min(n, i[1])) - Math.max(t, Math.min(n, i[0]));
  return r;
}
function gT(e, t, n) {
  let r = [{ fixed: -1, stretch: 0 }];
  for (let [t, n] of e) {
    let e = r[r.length - 1];
    (r.push({ fixed: t - e.stretch, stretch: e.stretch }),
      r.push({ fixed: t - e.stretch, stretch: e.stretch + (n - t) }));
  }
  return (r.push({ fixed: t + 1, stretch: n }), r);
}
function _T(e, t, n, r) {
  return (e / t) * n + r;
}
function vT(e, t, n, r) {
  return e - (t * n) / r;
}
var yT = class {
    constructor(e, t, n, r, i, a, o, s, l, u) {
      if (((this.boxStartIndex = e.length), l)) {
        let e = a.top,
          t = a.bottom,
          n = a.collisionPadding;
        n && ((e -= n[1]), (t += n[3]));
        let r = t - e;
        r > 0 && ((r = Math.max(10, r)), (this.circleDiameter = r));
      } else {
        let l =
          a.image?.content && (a.image.textFitWidth || a.image.textFitHeight)
            ? iT(a)
            : { x1: a.left, y1: a.top, x2: a.right, y2: a.bottom };
        ((l.y1 = l.y1 * o - s[0]),
          (l.y2 = l.y2 * o + s[2]),
          (l.x1 = l.x1 * o - s[3]),
          (l.x2 = l.x2 * o + s[1]));
        let d = a.collisionPadding;
        if (
          (d && ((l.x1 -= d[0] * o), (l.y1 -= d[1] * o), (l.x2 += d[2] * o), (l.y2 += d[3] * o)), u)
        ) {
          let e = new c(l.x1, l.y1),
            t = new c(l.x2, l.y1),
            n = new c(l.x1, l.y2),
            r = new c(l.x2, l.y2),
            i = (u * Math.PI) / 180;
          (e._rotate(i),
            t._rotate(i),
            n._rotate(i),
            r._rotate(i),
            (l.x1 = Math.min(e.x, t.x, n.x, r.x)),
            (l.x2 = Math.max(e.x, t.x, n.x, r.x)),
            (l.y1 = Math.min(e.y, t.y, n.y, r.y)),
            (l.y2 = Math.max(e.y, t.y, n.y, r.y)));
        }
        e.emplaceBack(t.x, t.y, l.x1, l.y1, l.x2, l.y2, n, r, i);
      }
      this.boxEndIndex = e.length;
    }
  },
  bT = class {
    constructor(e = [], t = (e, t) => (e < t ? -1 : +(e > t))) {
      if (((this.data = e), (this.length = this.data.length), (this.compare = t), this.length > 0))
        for (let e = (this.length >> 1) - 1; e >= 0; e--) this._down(e);
    }
    push(e) {
      (this.data.push(e), this._up(this.length++));
    }
    pop() {
      if (this.length === 0) return;
      let e = this.data[0],
        t = this.data.pop();
      return (--this.length > 0 && ((this.data[0] = t), this._down(0)), e);
    }
    peek() {
      return this.data[0];
    }
    _up(e) {
      let { data: t, compare: n } = this,
        r = t[e];
      for (; e > 0;) {
        let i = (e - 1) >> 1,
          a = t[i];
        if (n(r, a) >= 0) break;
        ((t[e] = a), (e = i));
      }
      t[e] = r;
    }
    _down(e) {
      let { data: t, compare: n } = this,
        r = this.length >> 1,
        i = t[e];
      for (; e < r;) {
        let r = (e << 1) + 1,
          a = r + 1;
        if ((a < this.length && n(t[a], t[r]) < 0 && (r = a), n(t[r], i) >= 0)) break;
        ((t[e] = t[r]), (e = r));
      }
      t[e] = i;
    }
  };
function xT(e, t = 1) {
  let n = yu.fromPoints(e[0]),
    r = Math.min(n.width(), n.height()),
    i = r / 2,
    a = new bT([], ST),
    { minX: o, minY: s, maxX: l, maxY: u } = n;
  if (r === 0) return new c(o, s);
  for (let t = o; t < l; t += r) for (let n = s; n < u; n += r) a.push(new CT(t + i, n + i, i, e));
  let d = (function (e) {
      let t = 0,
        n = 0,
        r = 0,
        i = e[0];
      for (let e = 0, a = i.length, o = a - 1; e < a; o = e++) {
        let a = i[e],
          s = i[o],
          c = a.x * s.y - s.x * a.y;
        ((n += (a.x + s.x) * c), (r += (a.y + s.y) * c), (t += c * 3));
      }
      return new CT(n / t, r / t, 0, e);
    })(e),
    f = d;
  for (; a.length;) {
    let n = a.pop();
    ((n.d > f.d || !f.d) && (f = n),
      n.max - f.d <= t ||
        ((i = n.h / 2),
        a.push(new CT(n.p.x - i, n.p.y - i, i, e)),
        a.push(new CT(n.p.x + i, n.p.y - i, i, e)),
        a.push(new CT(n.p.x - i, n.p.y + i, i, e)),
        a.push(new CT(n.p.x + i, n.p.y + i, i, e))));
  }
  return d.d > 0 && f.d - d.d <= t ? d.p : f.p;
}
function ST(e, t) {
  return t.max - e.max;
}
var CT = class {
  constructor(e, t, n, r) {
    ((this.p = new c(e, t)),
      (this.h = n),
      (this.d = (function (e, t) {
        let n = !1,
          r = 1 / 0;
        for (let i of t)
          for (let t = 0, a = i.length, o = a - 1; t < a; o = t++) {
            let a = i[t],
              s = i[o];
            (a.y > e.y != s.y > e.y &&
              e.x < ((s.x - a.x) * (e.y - a.y)) / (s.y - a.y) + a.x &&
              (n = !n),
              (r = Math.min(r, hu(e, a, s))));
          }
        return (n ? 1 : -1) * Math.sqrt(r);
      })(this.p, r)),
      (this.max = this.d + this.h * Math.SQRT2));
  }
};
let wT = /* @__PURE__ */ (function (e) {
  return (
    (e[(e.center = 1)] = `center`),
    (e[(e.left = 2)] = `left`),
    (e[(e.right = 3)] = `right`),
    (e[(e.top = 4)] = `top`),
    (e[(e.bottom = 5)] = `bottom`),
    (e[(e[`top-left`] = 6)] = `top-left`),
    (e[(e[`top-right`] = 7)] = `top-right`),
    (e[(e[`bottom-left`] = 8)] = `bottom-left`),
    (e[(e[`bottom-right`] = 9)] = `bottom-right`),
    e
  );
})({});
const TT = 1 / 0;
function ET(e, t) {
  return t[1] === TT
    ? (function (e, t) {
        let n = 0,
          r = 0;
        t < 0 && (t = 0);
        let i = t / Math.SQRT2;
        switch (e) {
          case `top-right`:
          case `top-left`:
            r = i - 7;
            break;
          case `bottom-right`:
          case `bottom-left`:
            r = -i + 7;
            break;
          case `bottom`:
            r = -t + 7;
            break;
          case `top`:
            r = t - 7;
        }
        switch (e) {
          case `top-right`:
          case `bottom-right`:
            n = -i;
            break;
          case `top-left`:
          case `bottom-left`:
            n = i;
            break;
          case `left`:
            n = t;
            break;
          case `right`:
            n = -t;
        }
        return [n, r];
      })(e, t[0])
    : (function (e, t, n) {
        let r = 0,
          i = 0;
        switch (((t = Math.abs(t)), (n = Math.abs(n)), e)) {
          case `top-right`:
          case `top-left`:
          case `top`:
            i = n - 7;
            break;
          case `bottom-right`:
          case `bottom-left`:
          case `bottom`:
            i = -n + 7;
        }
        switch (e) {
          case `top-right`:
          case `bottom-right`:
          case `right`:
            r = -t;
            break;
          case `top-left`:
          case `bottom-left`:
          case `left`:
            r = t;
        }
        return [r, i];
      })(e, t[0], t[1]);
}
function eE(e, t, n) {
  let r = e.layout,
    i = r.get(`text-variable-anchor-offset`)?.evaluate(t, {}, n);
  if (i) {
    let e = i.values,
      t = [];
    for (let n = 0; n < e.length; n += 2) {
      let r = (t[n] = e[n]),
        i = e[n + 1].map((e) => e * 24);
      (r.startsWith(`top`) ? (i[1] -= 7) : r.startsWith(`bottom`) && (i[1] += 7), (t[n + 1] = i));
    }
    return new ar(t);
  }
  let a = r.get(`text-variable-anchor`);
  if (a) {
    let i;
    i =
      e._unevaluatedLayout.getValue(`text-radial-offset`) === void 0
        ? r
            .get(`text-offset`)
            .evaluate(t, {}, n)
            .map((e) => e * 24)
        : [r.get(`text-radial-offset`).evaluate(t, {}, n) * 24, TT];
    let o = [];
    for (let e of a) o.push(e, ET(e, i));
    return new ar(o);
  }
  return null;
}
function tE(e, t, n, r, i, a, o, s, c, l, u, d, f) {
  let p = a.textMaxSize.evaluate(t, {});
  p === void 0 && (p = o);
  let h = e.layers[0].layout,
    g = h.get(`icon-offset`).evaluate(t, {}, u),
    _ = rE(n.horizontal),
    v = o / 24,
    y = e.tilePixelRatio * v,
    b = (e.tilePixelRatio * p) / 24,
    x = e.tilePixelRatio * s,
    C = e.tilePixelRatio * h.get(`symbol-spacing`),
    w = h.get(`text-padding`) * e.tilePixelRatio,
    T = xg(h, t, u, e.tilePixelRatio),
    E = (h.get(`text-max-angle`) / 180) * Math.PI,
    D = h.get(`text-rotation-alignment`) !== `viewport` && h.get(`symbol-placement`) !== `point`,
    ee =
      h.get(`icon-rotation-alignment`).constantOr(`viewport`) === `map` &&
      h.get(`symbol-placement`) !== `point`,
    O = h.get(`symbol-placement`),
    k = C / 2,
    A = h.get(`icon-text-fit`),
    te;
  r &&
    A !== `none` &&
    (e.allowVerticalPlacement &&
      n.vertical &&
      (te = aT(r, n.vertical, A, h.get(`icon-text-fit-padding`), g, v, s)),
    _ && (r = aT(r, _, A, h.get(`icon-text-fit-padding`), g, v, s)));
  let ne = u ? d.line.getGranularityForZoomLevel(u.z) : 1,
    re = (d, p) => {
      ob(p) ||
        (function (
          e,
          t,
          n,
          r,
          i,
          a,
          o,
          s,
          c,
          l,
          u,
          d,
          f,
          p,
          m,
          h,
          g,
          _,
          v,
          y,
          b,
          x,
          C,
          w,
          T,
          E,
          D,
        ) {
          let ee = e.addToLineVertexArray(t, n),
            O = s.layout.get(`symbol-height-offset`).evaluate(b, {}, w);
          O > e.maxHeightOffset && (e.maxHeightOffset = O);
          let k,
            A,
            te,
            ne,
            re = 0,
            ie = 0,
            ae = 0,
            oe = 0,
            se = -1,
            ce = -1,
            le = {},
            ue = (0, Cm.default)(``);
          if (e.allowVerticalPlacement && r.vertical) {
            let e = s.layout.get(`text-rotate`).evaluate(b, {}, w) + 90;
            ((te = new yT(c, t, l, u, d, r.vertical, f, p, m, e)),
              o && (ne = new yT(c, t, l, u, d, o, g, _, m, e)));
          }
          if (i) {
            let n = s.layout.get(`icon-rotate`).evaluate(b, {}),
              r = s.layout.get(`icon-text-fit`) !== `none`,
              a = mT(i, n, C, r, E),
              f = o ? mT(o, n, C, r, E) : void 0;
            ((A = new yT(c, t, l, u, d, i, g, _, !1, n)), (re = a.length * 4));
            let p = e.iconSizeData,
              m = null;
            (p.kind === `source`
              ? ((m = [128 * s.layout.get(`icon-size`).evaluate(b, {})]),
                m[0] > 32640 &&
                  S(`${e.layerIds[0]}: Value for "icon-size" is >= 255. Reduce your "icon-size".`))
              : p.kind === `composite` &&
                ((m = [
                  128 * x.compositeIconSizes[0].evaluate(b, {}, w),
                  128 * x.compositeIconSizes[1].evaluate(b, {}, w),
                ]),
                m[0] > 32640 || m[1] > 32640) &&
                S(`${e.layerIds[0]}: Value for "icon-size" is >= 255. Reduce your "icon-size".`),
              e.addSymbols(e.icon, a, m, y, v, b, 0, t, ee.lineStartIndex, ee.lineLength, -1, w, O),
              (se = e.icon.placedSymbolArray.length - 1),
              f &&
                ((ie = f.length * 4),
                e.addSymbols(
                  e.icon,
                  f,
                  m,
                  y,
                  v,
                  b,
                  2,
                  t,
                  ee.lineStartIndex,
                  ee.lineLength,
                  -1,
                  w,
                  O,
                ),
                (ce = e.icon.placedSymbolArray.length - 1)));
          }
          let de = Object.keys(r.horizontal);
          for (let n of de) {
            let i = r.horizontal[n];
            k ||=
              ((ue = (0, Cm.default)(i.text)),
              new yT(c, t, l, u, d, i, f, p, m, s.layout.get(`text-rotate`).evaluate(b, {}, w)));
            let o = i.positionedLines.length === 1;
            if (
              ((ae += nE(
                e,
                t,
                i,
                a,
                s,
                m,
                b,
                h,
                O,
                ee,
                r.vertical ? 1 : 3,
                o ? de : [n],
                le,
                se,
                x,
                w,
              )),
              o)
            )
              break;
          }
          r.vertical &&
            (oe += nE(e, t, r.vertical, a, s, m, b, h, O, ee, 2, [`vertical`], le, ce, x, w));
          let fe = k ? k.boxStartIndex : e.collisionBoxArray.length,
            j = k ? k.boxEndIndex : e.collisionBoxArray.length,
            pe = te ? te.boxStartIndex : e.collisionBoxArray.length,
            M = te ? te.boxEndIndex : e.collisionBoxArray.length,
            me = A ? A.boxStartIndex : e.collisionBoxArray.length,
            he = A ? A.boxEndIndex : e.collisionBoxArray.length,
            N = ne ? ne.boxStartIndex : e.collisionBoxArray.length,
            P = ne ? ne.boxEndIndex : e.collisionBoxArray.length,
            F = -1,
            I = (e, t) => (e?.circleDiameter ? Math.max(e.circleDiameter, t) : t);
          ((F = I(k, F)), (F = I(te, F)), (F = I(A, F)), (F = I(ne, F)));
          let ge = +(F > -1);
          (ge && (F *= T / 24),
            e.glyphOffsetArray.length >= e.maxGlyphs &&
              S(
                `Too many glyphs being rendered in a tile. See https://github.com/mapbox/mapbox-gl-js/issues/2907`,
              ),
            b.sortKey !== void 0 && e.addToSortKeyRanges(e.symbolInstances.length, b.sortKey));
          let _e = eE(s, b, w),
            [L, ve] = (function (e, t) {
              let n = e.length,
                r = t?.values;
              if (r?.length > 0)
                for (let t = 0; t < r.length; t += 2) {
                  let n = wT[r[t]],
                    i = r[t + 1];
                  e.emplaceBack(n, i[0], i[1]);
                }
              return [n, e.length];
            })(e.textAnchorOffsets, _e);
          (D &&
            (ue = (function (e, t) {
              return t.id == null || t.properties?.cluster ? e : (0, Cm.default)(String(t.id), e);
            })(ue, b)),
            e.symbolInstances.emplaceBack(
              t.x,
              t.y,
              le.right >= 0 ? le.right : -1,
              le.center >= 0 ? le.center : -1,
              le.left >= 0 ? le.left : -1,
              le.vertical || -1,
              se,
              ce,
              ue,
              fe,
              j,
              pe,
              M,
              me,
              he,
              N,
              P,
              l,
              ae,
              oe,
              re,
              ie,
              ge,
              0,
              f,
              F,
              L,
              ve,
              O,
            ));
        })(
          e,
          p,
          d,
          n,
          r,
          i,
          te,
          e.layers[0],
          e.collisionBoxArray,
          t.index,
          t.sourceLayerIndex,
          e.index,
          y,
          [w, w, w, w],
          D,
          c,
          x,
          T,
          ee,
          g,
          t,
          a,
          l,
          u,
          o,
          s,
          f,
        );
    };
  if (O === `line`)
    for (let i of yx(t.geometry, 0, 0, m, m)) {
      let t = sx(i, ne),
        a = fT(t, C, E, n.vertical || _, r, 24, b, e.overscaling, m);
      for (let n of a) (_ && iE(e, _.text, k, n)) || re(t, n);
    }
  else if (O === `line-center`) {
    for (let e of t.geometry)
      if (e.length > 1) {
        let t = sx(e, ne),
          i = dT(t, E, n.vertical || _, r, 24, b);
        i && re(t, i);
      }
  } else if (t.type === `Polygon`)
    for (let e of Sa(t.geometry, 0)) {
      let t = xT(e, 16);
      re(sx(e[0], ne, !0), new oT(t.x, t.y, 0));
    }
  else if (t.type === `LineString`)
    for (let e of t.geometry) {
      let t = sx(e, ne);
      re(t, new oT(t[0].x, t[0].y, 0));
    }
  else if (t.type === `Point`)
    for (let e of t.geometry) for (let t of e) re([t], new oT(t.x, t.y, 0));
}
function nE(e, t, n, r, i, a, o, s, l, u, d, f, p, m, h, g) {
  let _ = (function (e, t, n, r, i, a, o, s) {
      let l = (r.layout.get(`text-rotate`).evaluate(a, {}) * Math.PI) / 180,
        u = [];
      for (let e of t.positionedLines)
        for (let r of e.positionedGlyphs) {
          if (!r.rect) continue;
          let a = r.rect || {},
            d = 4,
            f = !0,
            p = 1,
            m = 0,
            h = (i || s) && r.vertical,
            g = (r.metrics.advance * r.scale) / 2;
          if (s && t.verticalizable) {
            let t = (r.scale - 1) * 24,
              n = (24 - r.metrics.width * r.scale) / 2;
            m = e.lineOffset / 2 - (r.imageName ? -n : t);
          }
          if (r.imageName) {
            let e = o[r.imageName];
            ((f = e.sdf), (p = e.pixelRatio), (d = 1 / p));
          }
          let _ = i ? [r.x + g, r.y] : [0, 0],
            v = i ? [0, 0] : [r.x + g + n[0], r.y + n[1] - m],
            y = [0, 0];
          h && ((y = v), (v = [0, 0]));
          let b = r.metrics.isDoubleResolution ? 2 : 1,
            x = (r.metrics.left - d) * r.scale - g + v[0],
            S = (-r.metrics.top - d) * r.scale + v[1],
            C = x + ((a.w / b) * r.scale) / p,
            w = S + ((a.h / b) * r.scale) / p,
            T = new c(x, S),
            E = new c(C, S),
            D = new c(x, w),
            ee = new c(C, w);
          if (h) {
            let e = new c(-g, g - -17),
              t = -Math.PI / 2,
              n = 12 - g,
              i = r.imageName ? n : 0,
              a = new c(22 - n, -i),
              o = new c(...y);
            (T._rotateAround(t, e)._add(a)._add(o),
              E._rotateAround(t, e)._add(a)._add(o),
              D._rotateAround(t, e)._add(a)._add(o),
              ee._rotateAround(t, e)._add(a)._add(o));
          }
          if (l) {
            let e = Math.sin(l),
              t = Math.cos(l),
              n = [t, -e, e, t];
            (T._matMult(n), E._matMult(n), D._matMult(n), ee._matMult(n));
          }
          let O = new c(0, 0),
            k = new c(0, 0);
          u.push({
            tl: T,
            tr: E,
            bl: D,
            br: ee,
            tex: a,
            writingMode: t.writingMode,
            glyphOffset: _,
            sectionIndex: r.sectionIndex,
            isSDF: f,
            pixelOffsetTL: O,
            pixelOffsetBR: k,
            minFontScaleX: 0,
            minFontScaleY: 0,
          });
        }
      return u;
    })(t, n, s, i, a, o, r, e.allowVerticalPlacement),
    v = e.textSizeData,
    y = null;
  (v.kind === `source`
    ? (y = [128 * i.layout.get(`text-size`).evaluate(o, {})])[0] > 32640 &&
      S(`${e.layerIds[0]}: Value for "text-size" is >= 255. Reduce your "text-size".`)
    : v.kind === `composite` &&
      ((y = [
        128 * h.compositeTextSizes[0].evaluate(o, {}, g),
        128 * h.compositeTextSizes[1].evaluate(o, {}, g),
      ])[0] > 32640 ||
        y[1] > 32640) &&
      S(`${e.layerIds[0]}: Value for "text-size" is >= 255. Reduce your "text-size".`),
    e.addSymbols(e.text, _, y, s, a, o, d, t, u.lineStartIndex, u.lineLength, m, g, l));
  for (let t of f) p[t] = e.text.placedSymbolArray.length - 1;
  return _.length * 4;
}
function rE(e) {
  for (let t in e) return e[t];
  return null;
}
function iE(e, t, n, r) {
  let i = e.compareText;
  if (!(t in i)) i[t] = [];
  else {
    let e = i[t];
    for (let t = e.length - 1; t >= 0; t--) if (r.dist(e[t]) < n) return !0;
  }
  return (i[t].push(r), !1);
}
function aE(e) {
  for (let t of e.sections) if (yC(t.text)) return !0;
  return !1;
}
function oE(e) {
  return e.sections.some((e) => !mC(e.text));
}
var sE = class {
  constructor(e) {
    ((this.hasDependencies = !0), (this.bucket = e));
  }
  calculateGlyphDependencies(e, t, n, r) {
    let i = nw.fromFeature(e, n, !1),
      a = i.graphemes();
    for (let e = 0; e < a.length; e++) {
      let n = i.getSection(e);
      if (`imageName` in n) continue;
      t[n.fontStack] ||= { default: {}, vertical: {} };
      let o = t[n.fontStack],
        s = a[e],
        c = r && ww(s.codePointAt(0), this.bucket.allowVerticalPlacement);
      (uC(s) && (o.default[s] = !0), c && (o.vertical[s] = !0));
      for (let e of s) {
        if (((o.default[e] = !0), !r)) continue;
        c && uC(s) && (o.vertical[e] = !0);
        let t = bC[e];
        t && (o.default[t] = !0);
      }
    }
  }
  getMergeableFeatures(e) {
    let { features: t, layers: n, zoom: r } = this.bucket,
      i = n.map((e) => e.paint.get(`text-color`).value).filter((e) => e.kind !== `constant`);
    if (!i.length) return t.map((e) => ({ feature: e, colorKey: `` }));
    let a = (i.some((e) => e.kind === `composite`) ? [r, r + 1] : [r]).map((e) => new W(e));
    return t.map((t) => {
      let n = ``;
      for (let r of i)
        for (let i of a) {
          let [a, o] = ah(r.evaluate(i, t, {}, e));
          n += `${a},${o},`;
        }
      return { feature: t, colorKey: n };
    });
  }
  populate(e, t, n) {
    let r = this.bucket.layers[0],
      i = r.layout,
      a = i.get(`text-font`),
      o = i.get(`text-field`),
      s = i.get(`icon-image`),
      c =
        (o.value.kind !== `constant` ||
          (o.value.value instanceof er && !o.value.value.isEmpty()) ||
          o.value.value.toString().length > 0) &&
        (a.value.kind !== `constant` || a.value.value.length > 0),
      l = s.value.kind !== `constant` || !!s.value.value || Object.keys(s.parameters).length > 0,
      u = i.get(`symbol-sort-key`),
      d = i.get(`symbol-placement`) === `point`;
    if (((this.bucket.features = []), !c && !l)) return;
    let f = t.iconDependencies,
      p = t.glyphDependencies,
      m = t.availableImages,
      h = new W(this.bucket.zoom),
      g = i.get(`text-keep-upright`),
      _ = r.getTileFilter(),
      { needGeometry: v } = _;
    for (let { feature: t, id: o, index: s, sourceLayerIndex: y } of e) {
      let e = T_(t, v),
        b,
        x;
      if (!_.filter(h, e, n) || (v || (e.geometry = w_(t)), d && t.type === 1 && cE(e.geometry)))
        continue;
      if (c) {
        let t = r.getValueAndResolveTokens(`text-field`, e, n, m),
          i = er.factory(t);
        ((this.bucket.hasRTLText ||= aE(i)),
          (this.bucket.hasCursiveText ||= oE(i)),
          (b = ES(i, r, e)));
      }
      if (l) {
        let t = r.getValueAndResolveTokens(`icon-image`, e, n, m);
        x = t instanceof or ? t : or.fromString(t);
      }
      if (!b && !x) continue;
      let S = this.bucket.sortFeaturesByKey ? u.evaluate(e, {}, n) : void 0,
        C = {
          id: o,
          text: b,
          icon: x,
          index: s,
          sourceLayerIndex: y,
          geometry: e.geometry,
          properties: t.properties,
          type: e1.types[t.type],
          sortKey: S,
        };
      if ((this.bucket.features.push(C), x && (f[x.name] = !0), b)) {
        let t = a.evaluate(e, {}, n).join(`,`),
          r =
            i.get(`text-rotation-alignment`) !== `viewport` &&
            i.get(`symbol-placement`) !== `point`;
        this.bucket.allowVerticalPlacement = this.bucket.writingModes?.includes(2);
        let o = ((r && g) || this.bucket.allowVerticalPlacement) && pC(b.toString());
        this.calculateGlyphDependencies(b, p, t, o);
        for (let e of b.sections) e.image && (f[e.image.name] = !0);
      }
    }
    (i.get(`symbol-placement`) === `line` &&
      (this.bucket.features = (function (e) {
        let t = {},
          n = {},
          r = /* @__PURE__ */ new Map();
        for (let { feature: i, colorKey: a } of e) {
          let e = i.text ? i.text.toString() : null,
            o = /* @__PURE__ */ new Set();
          for (let e of i.geometry) {
            let t = { points: e, next: null };
            o.add({ feature: i, first: t, last: t });
          }
          if ((r.set(i, o), !e)) continue;
          let s = `${e}:${a}`;
          for (let e of o) {
            let i = eC(s, e),
              a = eC(s, e, !0);
            if (i in n && a in t && n[i] !== t[a]) {
              let o = rC(r, n, i, a, iC(r, t, i, a, e));
              (delete t[i], delete n[a], (n[eC(s, o, !0)] = o));
            } else
              i in n ? rC(r, n, i, a, e) : a in t ? iC(r, t, i, a, e) : ((t[i] = e), (n[a] = e));
          }
        }
        let i = [];
        for (let [e, t] of r) {
          let n = [];
          for (let e of t) n.push(e.first.next ? tC(e) : e.first.points);
          ((e.geometry = n), i.push(e));
        }
        return i;
      })(this.getMergeableFeatures(n))),
      this.bucket.sortFeaturesByKey && this.bucket.features.sort((e, t) => e.sortKey - t.sortKey));
  }
  build({
    options: e,
    canonical: t,
    glyphMap: n,
    glyphPositions: r,
    iconMap: i,
    iconPositions: a,
    showCollisionBoxes: o,
  }) {
    return (
      (function (e) {
        e.bucket.createArrays();
        let t = 512 * e.bucket.overscaling;
        ((e.bucket.tilePixelRatio = m / t),
          (e.bucket.compareText = {}),
          (e.bucket.iconsNeedLinear = !1));
        let n = e.bucket.layers[0],
          r = n.layout,
          i = n._unevaluatedLayout._values,
          a = {
            layoutIconSize: i[`icon-size`].possiblyEvaluate(new W(e.bucket.zoom + 1), e.canonical),
            layoutTextSize: i[`text-size`].possiblyEvaluate(new W(e.bucket.zoom + 1), e.canonical),
            textMaxSize: i[`text-size`].possiblyEvaluate(new W(18)),
          };
        if (e.bucket.textSizeData.kind === `composite`) {
          let { minZoom: t, maxZoom: n } = e.bucket.textSizeData;
          a.compositeTextSizes = [
            i[`text-size`].possiblyEvaluate(new W(t), e.canonical),
            i[`text-size`].possiblyEvaluate(new W(n), e.canonical),
          ];
        }
        if (e.bucket.iconSizeData.kind === `composite`) {
          let { minZoom: t, maxZoom: n } = e.bucket.iconSizeData;
          a.compositeIconSizes = [
            i[`icon-size`].possiblyEvaluate(new W(t), e.canonical),
            i[`icon-size`].possiblyEvaluate(new W(n), e.canonical),
          ];
        }
        let o = r.get(`text-line-height`) * 24,
          s =
            r.get(`text-rotation-alignment`) !== `viewport` &&
            r.get(`symbol-placement`) !== `point`,
          c = r.get(`text-keep-upright`),
          l = r.get(`text-size`);
        for (let t of e.bucket.features) {
          let i = r.get(`text-font`).evaluate(t, {}, e.canonical).join(`,`),
            u = l.evaluate(t, {}, e.canonical),
            d = a.layoutTextSize.evaluate(t, {}, e.canonical),
            f = a.layoutIconSize.evaluate(t, {}, e.canonical),
            p = { horizontal: {}, vertical: void 0 },
            m = t.text,
            h = [0, 0];
          if (m) {
            let a = m.toString(),
              l = r.get(`text-letter-spacing`).evaluate(t, {}, e.canonical) * 24,
              f = mC(a) ? l : 0,
              g = r.get(`text-anchor`).evaluate(t, {}, e.canonical),
              _ = eE(n, t, e.canonical);
            if (!_) {
              let n = r.get(`text-radial-offset`).evaluate(t, {}, e.canonical);
              h = n
                ? ET(g, [n * 24, TT])
                : r
                    .get(`text-offset`)
                    .evaluate(t, {}, e.canonical)
                    .map((e) => e * 24);
            }
            let v = s ? `center` : r.get(`text-justify`).evaluate(t, {}, e.canonical),
              y =
                r.get(`symbol-placement`) === `point`
                  ? r.get(`text-max-width`).evaluate(t, {}, e.canonical) * 24
                  : 1 / 0,
              b = () => {
                e.bucket.allowVerticalPlacement &&
                  pC(a) &&
                  (p.vertical = gw(
                    m,
                    e.glyphMap,
                    e.glyphPositions,
                    e.imagePositions,
                    i,
                    y,
                    o,
                    g,
                    `left`,
                    f,
                    h,
                    2,
                    !0,
                    d,
                    u,
                  ));
              };
            if (!s && _) {
              let t = /* @__PURE__ */ new Set();
              if (v === `auto`) for (let e = 0; e < _.values.length; e += 2) t.add(dw(_.values[e]));
              else t.add(v);
              let n = !1;
              for (let r of t)
                if (!p.horizontal[r]) {
                  if (n) p.horizontal[r] = p.horizontal[0];
                  else {
                    let t = gw(
                      m,
                      e.glyphMap,
                      e.glyphPositions,
                      e.imagePositions,
                      i,
                      y,
                      o,
                      `center`,
                      r,
                      f,
                      h,
                      1,
                      !1,
                      d,
                      u,
                    );
                    t && ((p.horizontal[r] = t), (n = t.positionedLines.length === 1));
                  }
                }
              b();
            } else {
              v === `auto` && (v = dw(g));
              let t = gw(
                m,
                e.glyphMap,
                e.glyphPositions,
                e.imagePositions,
                i,
                y,
                o,
                g,
                v,
                f,
                h,
                1,
                !1,
                d,
                u,
              );
              (t && (p.horizontal[v] = t),
                b(),
                pC(a) &&
                  s &&
                  c &&
                  (p.vertical = gw(
                    m,
                    e.glyphMap,
                    e.glyphPositions,
                    e.imagePositions,
                    i,
                    y,
                    o,
                    g,
                    v,
                    f,
                    h,
                    2,
                    !1,
                    d,
                    u,
                  )));
            }
          }
          let g,
            _ = !1;
          if (t.icon?.name) {
            let n = e.imageMap[t.icon.name];
            n &&
              ((g = rT(
                e.imagePositions[t.icon.name],
                r.get(`icon-offset`).evaluate(t, {}, e.canonical),
                r.get(`icon-anchor`).evaluate(t, {}, e.canonical),
              )),
              (_ = !!n.sdf),
              (e.bucket.sdfIcons ||= _),
              n.pixelRatio === e.bucket.pixelRatio
                ? r.get(`icon-rotate`).constantOr(1) !== 0 && (e.bucket.iconsNeedLinear = !0)
                : (e.bucket.iconsNeedLinear = !0));
          }
          let v = rE(p.horizontal) || p.vertical;
          ((e.bucket.iconsInText ||= v ? v.iconsInText : !1),
            (v || g) &&
              tE(
                e.bucket,
                t,
                p,
                g,
                e.imageMap,
                a,
                d,
                f,
                h,
                _,
                e.canonical,
                e.subdivisionGranularity,
                e.hasPromoteId,
              ));
        }
        e.showCollisionBoxes && e.bucket.generateCollisionDebugBuffers();
      })({
        bucket: this.bucket,
        glyphMap: n,
        glyphPositions: r,
        imageMap: i,
        imagePositions: a,
        showCollisionBoxes: o,
        canonical: t,
        subdivisionGranularity: e.subdivisionGranularity,
        hasPromoteId: e.featureIndex.promoteId != null,
      }),
      this.bucket
    );
  }
};
function cE(e) {
  return e.every((e) => e.every(ob));
}
function lE(e, t) {
  return e.layers[0].type === t;
}
function uE(e) {
  if (lE(e, `circle`)) return new ub(new T3(e));
  if (lE(e, `fill`)) return new gx(new t6(e));
  if (lE(e, `fill-extrusion`)) return new vx(new _h(e));
  if (lE(e, `heatmap`)) return new t5(new s6(e));
  if (lE(e, `line`)) return new lS(new _6(e));
  if (lE(e, `symbol`)) return new sE(new rb(e));
  throw Error(`No bucket builder for layer type "${e.layers[0].type}"`);
}
var dE = class {
  constructor(e) {
    ((this.tileID = new ld(
      e.tileID.overscaledZ,
      e.tileID.wrap,
      e.tileID.canonical.z,
      e.tileID.canonical.x,
      e.tileID.canonical.y,
    )),
      (this.uid = e.uid),
      (this.zoom = e.zoom),
      (this.pixelRatio = e.pixelRatio),
      (this.tileSize = e.tileSize),
      (this.source = e.source),
      (this.overscaling = this.tileID.overscaleFactor()),
      (this.showCollisionBoxes = e.showCollisionBoxes),
      (this.collectResourceTiming = !!e.collectResourceTiming),
      (this.returnDependencies = !!e.returnDependencies),
      (this.promoteId = e.promoteId),
      (this.inFlightDependencies = []));
  }
  async parse(e, t, n, r, i) {
    ((this.data = e), (this.collisionBoxArray = new fp()));
    let a = new E_(Object.keys(e.layers).sort()),
      o = new m3(this.tileID, this.promoteId),
      s = [],
      c = [],
      l = 0,
      u = {
        featureIndex: o,
        iconDependencies: {},
        patternDependencies: {},
        glyphDependencies: {},
        dashDependencies: {},
        availableImages: n,
        subdivisionGranularity: i,
      },
      d = t.familiesBySource[this.source];
    for (let t in d) {
      let r = e.layers[t];
      if (!r) continue;
      r.version === 1 &&
        S(
          `Vector tile source "${this.source}" layer "${t}" does not use vector tile spec v2 and therefore may have some rendering errors.`,
        );
      let i = a.encode(t),
        f = [];
      for (let e = 0; e < r.length; e++) {
        let n = r.feature(e),
          a = o.getId(n, t);
        (o.setPromotedId(n, t, a), f.push({ feature: n, id: a, index: e, sourceLayerIndex: i }));
      }
      for (let e of d[t]) {
        let t = e[0];
        if (
          (t.source !== this.source &&
            S(`layer.source = ${t.source} does not equal this.source = ${this.source}`),
          t.isHidden(this.zoom, !0))
        )
          continue;
        fE(e, this.zoom, n);
        let r = l++,
          a = uE({
            index: r,
            layers: e,
            zoom: this.zoom,
            pixelRatio: this.pixelRatio,
            overscaling: this.overscaling,
            collisionBoxArray: this.collisionBoxArray,
            sourceLayerIndex: i,
            sourceID: this.source,
            heightMode: this.heightMode,
          });
        (a.populate(f, u, this.tileID.canonical),
          a.hasDependencies ? c.push({ builder: a, family: e, index: r }) : (s[r] = a.build()));
      }
    }
    let f = Object.fromEntries(
      Object.entries(u.glyphDependencies).map(([e, t]) => [
        e,
        Object.fromEntries(Object.entries(t).map(([e, t]) => [e, Object.keys(t)])),
      ]),
    );
    for (let e of this.inFlightDependencies) e?.abort();
    this.inFlightDependencies = [];
    let p = Promise.resolve({});
    if (Object.keys(f).length) {
      let e = new AbortController();
      (this.inFlightDependencies.push(e),
        (p = r.sendAsync(
          {
            type: `GG`,
            data: { stacks: f, source: this.source, tileID: this.tileID, type: `glyphs` },
          },
          e,
        )));
    }
    let m = Object.keys(u.iconDependencies),
      h = Promise.resolve({});
    if (m.length) {
      let e = new AbortController();
      (this.inFlightDependencies.push(e),
        (h = r.sendAsync(
          {
            type: `GI`,
            data: { icons: m, source: this.source, tileID: this.tileID, type: `icons` },
          },
          e,
        )));
    }
    let g = Object.keys(u.patternDependencies),
      _ = Promise.resolve({});
    if (g.length) {
      let e = new AbortController();
      (this.inFlightDependencies.push(e),
        (_ = r.sendAsync(
          {
            type: `GI`,
            data: { icons: g, source: this.source, tileID: this.tileID, type: `patterns` },
          },
          e,
        )));
    }
    let v = u.dashDependencies,
      y = Promise.resolve({});
    if (Object.keys(v).length) {
      let e = new AbortController();
      (this.inFlightDependencies.push(e),
        (y = r.sendAsync({ type: `GDA`, data: { dashes: v } }, e)));
    }
    let [b, x, C, w] = await Promise.all([p, h, _, y]),
      T = new S3(b),
      E = new x3(x, C),
      D = {
        options: u,
        canonical: this.tileID.canonical,
        glyphMap: b,
        glyphPositions: T.positions,
        iconMap: x,
        iconPositions: E.iconPositions,
        patternMap: C,
        patternPositions: E.patternPositions,
        dashPositions: w,
        showCollisionBoxes: this.showCollisionBoxes,
      };
    for (let { builder: e, family: t, index: r } of c) (fE(t, this.zoom, n), (s[r] = e.build(D)));
    return (
      (o.bucketLayerIDs = s.map((e) => e.layerIds)),
      {
        buckets: s.filter((e) => !e.isEmpty()),
        featureIndex: o,
        collisionBoxArray: this.collisionBoxArray,
        glyphAtlasImage: T.image,
        imageAtlas: E,
        dashPositions: w,
        glyphMap: this.returnDependencies ? b : null,
        iconMap: this.returnDependencies ? x : null,
        glyphPositions: this.returnDependencies ? T.positions : null,
      }
    );
  }
};
function fE(e, t, n) {
  let r = new W(t);
  for (let t of e) t.recalculate(r, n);
}
var pE = class {
    constructor() {
      ((this.loading = {}), (this.loaded = {}), (this.parsing = {}));
    }
    startLoading(e, t) {
      this.loading[e] = t;
    }
    finishLoading(e) {
      delete this.loading[e];
    }
    abort(e) {
      let t = this.loading[e];
      t?.abort && (t.abort.abort(), delete this.loading[e]);
    }
    getParsing(e) {
      return this.parsing[e];
    }
    setParsing(e, t) {
      this.parsing[e] = t;
    }
    removeParsing(e) {
      delete this.parsing[e];
    }
    markLoaded(e, t) {
      this.loaded[e] = t;
    }
    getLoaded(e) {
      let t = this.loaded[e];
      if (t) return t;
    }
    removeLoaded(e) {
      delete this.loaded[e];
    }
    clearLoaded() {
      this.loaded = {};
    }
  },
  mE = class {
    constructor(e) {
      ((this.maxEntries = e), (this.map = /* @__PURE__ */ new Map()));
    }
    get(e) {
      let t = this.map.get(e);
      return (t !== void 0 && (this.map.delete(e), this.map.set(e, t)), t);
    }
    set(e, t) {
      if (this.map.has(e)) this.map.delete(e);
      else if (this.map.size >= this.maxEntries) {
        let e = this.map.keys().next().value;
        this.map.delete(e);
      }
      this.map.set(e, t);
    }
    clear() {
      this.map.clear();
    }
  },
  hE = class {
    constructor(e) {
      ((this.start = `${e}#start`),
        (this.end = `${e}#end`),
        (this.measure = e),
        performance.mark(this.start));
    }
    finish() {
      performance.mark(this.end);
      let e = performance.getEntriesByName(this.measure);
      return (
        e.length === 0 &&
          (performance.measure(this.measure, this.start, this.end),
          (e = performance.getEntriesByName(this.measure)),
          performance.clearMarks(this.start),
          performance.clearMarks(this.end),
          performance.clearMeasures(this.measure)),
        e
      );
    }
  },
  gE = class {
    constructor(e, t, n, r, i) {
      ((this.type = e),
        (this.properties = n || {}),
        (this.extent = i),
        (this.pointsArray = t),
        (this.id = r));
    }
    loadGeometry() {
      return this.pointsArray.map((e) => e.map((e) => new c(e.x, e.y)));
    }
  },
  _E = class {
    constructor(e, t, n) {
      ((this.version = 2),
        (this._myFeatures = e),
        (this.name = t),
        (this.length = e.length),
        (this.extent = n));
    }
    feature(e) {
      return this._myFeatures[e];
    }
  },
  vE = class {
    constructor() {
      this.layers = {};
    }
    addLayer(e) {
      this.layers[e.name] = e;
    }
  };
function yE(e, t, n) {
  let { extent: r } = e,
    i = 2 ** (n.z - t.z),
    a = (n.x - t.x * i) * r,
    o = (n.y - t.y * i) * r,
    s = [];
  for (let t = 0; t < e.length; t++) {
    let n = e.feature(t),
      c = n.loadGeometry();
    for (let e of c) for (let t of e) ((t.x = t.x * i - a), (t.y = t.y * i - o));
    let l = Math.max(128, Math.round((128 * r) / 4096));
    ((c = bx(c, n.type, -l, -l, r + l, r + l)),
      c.length !== 0 && s.push(new gE(n.type, c, n.properties, n.id, r)));
  }
  return new _E(s, e.name, r);
}
var bE = class {
    constructor(e, t, n) {
      ((this.actor = e),
        (this.layerIndex = t),
        (this.availableImages = n),
        (this.tileState = new pE()),
        (this.overzoomedTileResultCache = new mE(1e3)));
    }
    loadVectorTile(e, t) {
      try {
        return { vectorTile: e.encoding === `mlt` ? new p3(t) : new a1(new Eg(t)), rawData: t };
      } catch (n) {
        let r = new Uint8Array(t),
          i = r[0] === 31 && r[1] === 139,
          a = `Unable to parse the tile at ${e.request.url}, `;
        throw (
          (a += i
            ? `please make sure the data is not gzipped and that you have configured the relevant header in the server`
            : `got error: ${g(n).message}`),
          Error(a)
        );
      }
    }
    async loadTile(e) {
      let { uid: t, overzoomParameters: n } = e;
      n && (e.request = n.overzoomRequest);
      let r = this._startRequestTiming(e),
        i = new dE(e);
      this.tileState.startLoading(t, i);
      let a = new AbortController();
      i.abort = a;
      try {
        let o = await ol(e.request, a),
          s = this.tileState.getLoaded(t);
        if (e.etag && e.etag === o.etag && s?.etag === o.etag)
          return (this.tileState.finishLoading(t), this._getEtagUnmodifiedResult(o, r));
        let c = this.loadVectorTile(e, o.data);
        if ((this.tileState.finishLoading(t), !c)) return null;
        let { vectorTile: l, rawData: u } = c;
        n && ({ vectorTile: l, rawData: u } = this._getOverzoomTile(e, l));
        let d = this._getExpiryData(o),
          f = this._finishRequestTiming(r);
        ((i.vectorTile = l), (i.etag = o.etag), this.tileState.markLoaded(t, i));
        let p = { rawData: u, cacheControl: d, resourceTiming: f };
        return (this.tileState.setParsing(t, p), await this._parseWorkerTile(i, e));
      } catch (e) {
        throw (this.tileState.finishLoading(t), this.tileState.markLoaded(t, i), e);
      }
    }
    _getEtagUnmodifiedResult(e, t) {
      let n = this._getExpiryData(e),
        r = this._finishRequestTiming(t);
      return { etagUnmodified: !0, ...n, ...r };
    }
    async _parseWorkerTile(e, t) {
      let n = this.tileState.getParsing(e.uid),
        r = await e.parse(
          e.vectorTile,
          this.layerIndex,
          this.availableImages,
          this.actor,
          t.subdivisionGranularity,
        );
      if (n) {
        let { rawData: i, cacheControl: a, resourceTiming: o } = n,
          s = t.overzoomParameters ? `mvt` : t.encoding;
        ((r = { rawTileData: i.slice(0), encoding: s, ...r, ...a, ...o }),
          this.tileState.removeParsing(e.uid));
      } else e.etag && (r = { ...r, etag: e.etag });
      return r;
    }
    _getExpiryData({ expires: e, cacheControl: t, etag: n }) {
      let r = {};
      return (e && (r.expires = e), t && (r.cacheControl = t), n && (r.etag = n), r);
    }
    _startRequestTiming(e) {
      if (e.request?.collectResourceTiming) return new hE(e.request.url);
    }
    _finishRequestTiming(e) {
      let t = e?.finish();
      return t ? { resourceTiming: JSON.parse(JSON.stringify(t)) } : {};
    }
    _getOverzoomTile(e, t) {
      let { tileID: n, overzoomParameters: r } = e,
        { maxZoomTileID: i } = r,
        a = `${i.key}_${n.key}_${e.request?.url}`,
        o = this.overzoomedTileResultCache.get(a);
      if (o) return o;
      let s = new vE();
      for (let e of Object.values(t.layers)) {
        let t = yE(e, i, n.canonical);
        t.length > 0 && s.addLayer(t);
      }
      let c = { vectorTile: s, rawData: p_(s).buffer };
      return (this.overzoomedTileResultCache.set(a, c), c);
    }
    async reloadTile(e) {
      let t = e.uid,
        n = this.tileState.getLoaded(t);
      if (!n)
        throw Error(
          `Should not be trying to reload a tile that was never loaded or has been removed`,
        );
      if (n.vectorTile)
        return (
          (n.showCollisionBoxes = e.showCollisionBoxes),
          (n.tileID = n.tileID.unwrapTo(e.tileID.wrap)),
          await this._parseWorkerTile(n, e)
        );
    }
    async abortTile(e) {
      this.tileState.abort(e.uid);
    }
    async removeTile(e) {
      this.tileState.removeLoaded(e.uid);
    }
  },
  xE = class e {
    static {
      this.byteViewCache = /* @__PURE__ */ new WeakMap();
    }
    constructor(t, n, r, i = 1, a = 1, o = 1, s = 0) {
      if (((this.uid = t), n.height !== n.width)) throw RangeError(`DEM tiles must be square`);
      if (r && ![`mapbox`, `terrarium`, `custom`].includes(r)) {
        S(
          `"${r}" is not a valid encoding type. Valid types include "mapbox", "terrarium" and "custom".`,
        );
        return;
      }
      this.stride = n.height;
      let c = (this.dim = n.height - 4);
      switch (
        ((this.data = new Uint32Array(n.data.buffer)),
        e.byteViewCache.set(this, new Uint8Array(this.data.buffer)),
        r)
      ) {
        case `terrarium`:
          ((this.redFactor = 256),
            (this.greenFactor = 1),
            (this.blueFactor = 1 / 256),
            (this.baseShift = 32768));
          break;
        case `custom`:
          ((this.redFactor = i),
            (this.greenFactor = a),
            (this.blueFactor = o),
            (this.baseShift = s));
          break;
        default:
          ((this.redFactor = 6553.6),
            (this.greenFactor = 25.6),
            (this.blueFactor = 0.1),
            (this.baseShift = 1e4));
      }
      for (let e = -2; e < c + 2; e++) {
        let t = this._idx(0, Math.max(0, Math.min(c - 1, e)));
        ((e < 0 || e >= c) && this.data.copyWithin(this._idx(0, e), t, t + c),
          this.data.fill(this.data[t], this._idx(-2, e), this._idx(0, e)),
          this.data.fill(this.data[t + c - 1], this._idx(c, e), this._idx(c + 1, e) + 1));
      }
      let l = this._getByteView(),
        u = this.stride,
        d = 2 ** 53 - 1,
        f = -(2 ** 53 - 1);
      for (let e = 0; e < c; e++) {
        let t = ((e + 2) * u + 2) * 4;
        for (let e = 0; e < c; e++, t += 4) {
          let e = this._unpackAtIndex(l, t);
          (e > f && (f = e), e < d && (d = e));
        }
      }
      ((this.min = d), (this.max = f));
    }
    get(e, t) {
      let n = this._getByteView(),
        r = this._idx(e, t) * 4;
      return this._unpackAtIndex(n, r);
    }
    sampleBilinear(e, t) {
      let n = Math.floor(e),
        r = Math.floor(t);
      if (n < -1 || n >= this.dim || r < -1 || r >= this.dim)
        throw RangeError(
          `Out of range source coordinates for DEM data. x: ${e}, y: ${t}, dim: ${this.dim}`,
        );
      let i = this._getByteView(),
        a = ((r + 2) * this.stride + n + 2) * 4,
        o = this.stride * 4,
        s = e - n,
        c = t - r,
        l = this._unpackAtIndex(i, a),
        u = this._unpackAtIndex(i, a + 4),
        d = this._unpackAtIndex(i, a + o),
        f = this._unpackAtIndex(i, a + o + 4);
      return l * (1 - s) * (1 - c) + u * s * (1 - c) + d * (1 - s) * c + f * s * c;
    }
    getUnpackVector() {
      return [this.redFactor, this.greenFactor, this.blueFactor, this.baseShift];
    }
    _idx(e, t) {
      if (e < -2 || e >= this.dim + 2 || t < -2 || t >= this.dim + 2)
        throw RangeError(
          `Out of range source coordinates for DEM data. x: ${e}, y: ${t}, dim: ${this.dim}`,
        );
      return (t + 2) * this.stride + (e + 2);
    }
    unpack(e, t, n) {
      return e * this.redFactor + t * this.greenFactor + n * this.blueFactor - this.baseShift;
    }
    pack(e) {
      return (function (e, t) {
        let n = t[0],
          r = t[1],
          i = t[2],
          a = t[3],
          o = [n, r, i].filter((e) => e !== 0);
        if (o.length === 0) return { r: 0, g: 0, b: 0 };
        let s = Math.min(...o),
          c = Math.round((e + a) / s),
          l = (e) => (e === 0 ? 0 : Math.floor((c * s) / e) % 256);
        return { r: l(n), g: l(r), b: l(i) };
      })(e, this.getUnpackVector());
    }
    getPixels() {
      return new sg({ width: this.stride, height: this.stride }, this._getByteView());
    }
    backfillBorder(e, t, n) {
      if (this.dim !== e.dim) throw Error(`dem dimension mismatch`);
      let r = t * this.dim,
        i = t * this.dim + this.dim,
        a = n * this.dim,
        o = n * this.dim + this.dim;
      switch (t) {
        case -1:
          r = i - 2;
          break;
        case 1:
          i = r + 2;
      }
      switch (n) {
        case -1:
          a = o - 2;
          break;
        case 1:
          o = a + 2;
      }
      let s = -t * this.dim,
        c = -n * this.dim;
      for (let t = a; t < o; t++)
        for (let n = r; n < i; n++) this.data[this._idx(n, t)] = e.data[this._idx(n + s, t + c)];
    }
    _getByteView() {
      let t = e.byteViewCache.get(this);
      return (
        t?.buffer !== this.data.buffer &&
          ((t = new Uint8Array(this.data.buffer)), e.byteViewCache.set(this, t)),
        t
      );
    }
    _unpackAtIndex(e, t) {
      return this.unpack(e[t], e[t + 1], e[t + 2]);
    }
  };
U(`DEMData`, xE);
var SE = class {
    constructor() {
      this.loaded = {};
    }
    async loadTile(e) {
      let {
          uid: t,
          encoding: n,
          rawImageData: r,
          redFactor: i,
          greenFactor: a,
          blueFactor: o,
          baseShift: s,
        } = e,
        c = r.width + 4,
        l = r.height + 4,
        u = new xE(
          t,
          D(r) ? new sg({ width: c, height: l }, await te(r, -2, -2, c, l)) : r,
          n,
          i,
          a,
          o,
          s,
        );
      return ((this.loaded ||= {}), (this.loaded[t] = u), u);
    }
    removeTile(e) {
      let t = this.loaded,
        n = e.uid;
      t?.[n] && delete t[n];
    }
  },
  CE = class {
    constructor(e) {
      ((this.wraps = !1),
        (this._crs = e),
        (this._originX = e.tileMatrixSet.origin[0]),
        (this._originY = e.tileMatrixSet.origin[1]),
        (this._extent = e.tileMatrixSet.extentAtZoom0));
    }
    get name() {
      return this._crs.name;
    }
    get tileMatrixSet() {
      return this._crs.tileMatrixSet;
    }
    worldFromLngLat(e, t, n) {
      let [r, i] = this._crs.projection.forward([e, t]);
      return new ad(
        (r - this._originX) / this._extent,
        (this._originY - i) / this._extent,
        n === void 0 ? 0 : n / this._extent,
      );
    }
    lngLatFromWorld(e, t) {
      let n = v(e, 0, 1),
        r = v(t, 0, 1),
        i =
          this._inverse(e, t) ??
          this._inverse(n, r) ??
          this._inverseTowardCenter(n, r) ??
          this._finiteInverse(n, r);
      if (!i)
        throw Error(
          `The inverse of the projection "${this._crs.name}" has no answer inside its tile matrix set.`,
        );
      return new xu(i[0], v(i[1], -90, 90));
    }
    hasLngLat(e, t) {
      let n = this._inverse(e, t);
      return n !== null && Math.abs(n[1]) <= 90;
    }
    _inverse(e, t) {
      let n = this._finiteInverse(e, t);
      if (!n) return null;
      let r = this._originX + e * this._extent,
        i = this._originY - t * this._extent,
        [a, o] = this._crs.projection.forward(n);
      return Math.hypot(a - r, o - i) <= 0.001 * this._extent ? n : null;
    }
    _finiteInverse(e, t) {
      let n;
      try {
        n = this._crs.projection.inverse([
          this._originX + e * this._extent,
          this._originY - t * this._extent,
        ]);
      } catch {
        return null;
      }
      return n && Number.isFinite(n[0]) && Number.isFinite(n[1]) ? n : null;
    }
    _inverseTowardCenter(e, t) {
      let n = 0,
        r = 1;
      for (let i = 0; i < 30; i++) {
        let i = (n + r) / 2;
        this._inverse(0.5 + (e - 0.5) * i, 0.5 + (t - 0.5) * i) ? (n = i) : (r = i);
      }
      return this._inverse(0.5 + (e - 0.5) * n, 0.5 + (t - 0.5) * n);
    }
    metersPerWorldUnit(e, t) {
      return this._extent;
    }
    worldZFromAltitude(e, t) {
      return e / this._extent;
    }
    get latitudeRange() {
      return (
        (this._latitudeRange ??= [this._findLatitudeLimit(-90), this._findLatitudeLimit(90)]),
        this._latitudeRange
      );
    }
    _findLatitudeLimit(e) {
      let t = this.lngLatFromWorld(0.5, 0.5),
        n = 10 * this._meridianStretch(t.lng, t.lat);
      if (!(n > 0)) return e;
      let r = Math.sign(e - t.lat);
      for (let i = t.lat; Math.abs(e - i) > 1; i += r)
        if (!(this._meridianStretch(t.lng, i + r) <= n)) return i;
      return e;
    }
    _meridianStretch(e, t) {
      let [n, r] = this._crs.projection.forward([e, t]),
        [i, a] = this._crs.projection.forward([e, t >= 0 ? t - 0.01 : t + 0.01]);
      return Math.hypot(i - n, a - r);
    }
  },
  wE = class {
    forward(e) {
      return [e[0], e[1]];
    }
    inverse(e) {
      return [e[0], e[1]];
    }
  };
const TE = new (class {
  constructor() {
    ((this.name = `identity`),
      (this.projection = new wE()),
      (this.tileMatrixSet = { origin: [-90, 90], extentAtZoom0: 180 }));
  }
})();
let EE = null;
const eD = /* @__PURE__ */ new Map();
function tD(e) {
  ((EE = e), eD.clear());
}
function nD(e, t) {
  let n = ([e, n, ...r]) => {
      let { x: i, y: a } = t.worldFromLngLat(e, n);
      return [i, a, ...r];
    },
    [r, i] = t.latitudeRange;
  if (r === -90 && i === 90) return rD(e, n);
  let a = (e) => (e === r && r > -90) || (e === i && i < 90);
  return rD(e, n, (e) => {
    let t = !1,
      o = e.map((e) => (e[1] >= r && e[1] <= i ? n(e) : ((t = !0), e)));
    if (!t) return o;
    let s = [],
      c = 0,
      l = NaN;
    for (let t = 0; t < e.length; t++) {
      let [u, d, ...f] = e[t],
        p = v(d, r, i);
      if (p === l && a(p)) {
        let e = Math.ceil(Math.abs(u - c) / 10);
        for (let t = 1; t < e; t++) s.push(n([c + ((u - c) * t) / e, p]));
      }
      (s.push(p === d ? o[t] : n([u, p, ...f])), (c = u), (l = p));
    }
    return s;
  });
}
function rD(e, t, n = (e) => e.map(t)) {
  if (!e || typeof e != `object`) return e;
  switch (e.type) {
    case `FeatureCollection`:
      return { ...e, features: e.features.map((e) => rD(e, t, n)) };
    case `Feature`:
      return { ...e, geometry: e.geometry ? rD(e.geometry, t, n) : e.geometry };
    case `GeometryCollection`:
      return { ...e, geometries: e.geometries.map((e) => rD(e, t, n)) };
    case `Point`:
      return { ...e, coordinates: t(e.coordinates) };
    case `MultiPoint`:
      return { ...e, coordinates: e.coordinates.map(t) };
    case `LineString`:
      return { ...e, coordinates: n(e.coordinates) };
    case `MultiLineString`:
    case `Polygon`:
      return { ...e, coordinates: e.coordinates.map((e) => n(e)) };
    case `MultiPolygon`:
      return { ...e, coordinates: e.coordinates.map((e) => e.map((e) => n(e))) };
    default:
      return e;
  }
}
var iD = class {
  constructor(e, t, n, r = aD) {
    ((this.actor = e),
      (this.layerIndex = t),
      (this.availableImages = n),
      (this.tileState = new pE()),
      (this._createGeoJSONIndex = r));
  }
  loadVectorTile(e) {
    if (!this._geoJSONIndex) throw Error(`Unable to parse the data into a cluster or geojson`);
    let { z: t, x: n, y: r } = e.tileID.canonical,
      i = this._geoJSONIndex.getTile(t, n, r);
    if (!i) return null;
    let a = (function (e, t) {
      return new rS(e, t);
    })({ [f_]: i }, { extent: m });
    return { vectorTile: a, rawData: p_(a, h).buffer };
  }
  async loadTile(e) {
    let { uid: t } = e,
      n = new dE(e);
    n.abort = new AbortController();
    try {
      let r = this.loadVectorTile(e);
      if (!r) return null;
      let { vectorTile: i, rawData: a } = r;
      ((n.vectorTile = i), (n.heightMode = this._heightMode), this.tileState.markLoaded(t, n));
      let o = { rawData: a };
      return (this.tileState.setParsing(t, o), await this._parseWorkerTile(n, e));
    } catch (e) {
      throw (this.tileState.markLoaded(t, n), e);
    }
  }
  async _parseWorkerTile(e, t) {
    let n = this.tileState.getParsing(e.uid),
      r = await e.parse(
        e.vectorTile,
        this.layerIndex,
        this.availableImages,
        this.actor,
        t.subdivisionGranularity,
      );
    if (n) {
      let { rawData: t } = n;
      ((r = { rawTileData: t.slice(0), encoding: `mvt`, ...r }),
        this.tileState.removeParsing(e.uid));
    } else
      t.returnRawTileData &&
        (r = { rawTileData: p_(e.vectorTile, h).buffer, encoding: `mvt`, ...r });
    return r;
  }
  async abortTile(e) {
    this.tileState.abort(e.uid);
  }
  async removeTile(e) {
    this.tileState.removeLoaded(e.uid);
  }
  async loadData(e) {
    this._pendingRequest?.abort();
    let t = this._startRequestTiming(e);
    this._pendingRequest = new AbortController();
    try {
      (await this.loadAndProcessGeoJSON(e, this._pendingRequest),
        delete this._pendingRequest,
        this.tileState.clearLoaded());
      let n = {};
      return (e.request && (n.data = e.data), this._finishRequestTiming(t, e, n), n);
    } catch (e) {
      if ((delete this._pendingRequest, !de(e))) throw e;
      return { abandoned: !0 };
    }
  }
  _startRequestTiming(e) {
    if (e.request?.collectResourceTiming) return new hE(e.request.url);
  }
  _finishRequestTiming(e, t, n) {
    let r = e?.finish();
    r && (n.resourceTiming = { [t.source]: JSON.parse(JSON.stringify(r)) });
  }
  async reloadTile(e) {
    let t = e.uid,
      n = this.tileState.getLoaded(t);
    if (!n) return await this.loadTile(e);
    if (n.vectorTile)
      return (
        (n.showCollisionBoxes = e.showCollisionBoxes),
        (n.tileID = n.tileID.unwrapTo(e.tileID.wrap)),
        await this._parseWorkerTile(n, e)
      );
  }
  async loadAndProcessGeoJSON(e, t) {
    if (
      (e.request && (e.data = (await ((e, t) => al({ ...e, type: `json` }, t))(e.request, t)).data),
      (this._crsHelper = e.crs
        ? (function (e) {
            if (!e.definition) return new CE(TE);
            if (!EE)
              S(
                'GeoJSON sources are drawn in the wrong place: no projection handler is set in the workers, see `setProjectionHandler` in the custom CRS guide.',
              );
            else
              return (
                eD.has(e.definition) || eD.set(e.definition, EE(e.definition)),
                new CE({
                  name: e.name,
                  definition: e.definition,
                  projection: eD.get(e.definition),
                  tileMatrixSet: e.tileMatrixSet,
                })
              );
          })(e.crs)
        : void 0),
      (this._heightMode = e.heightMode),
      e.data)
    ) {
      e.data = this._filterGeoJSON(e.data, e.filter, e.source);
      let t = this._crsHelper ? nD(e.data, this._crsHelper) : e.data;
      this._geoJSONIndex = this._createGeoJSONIndex(t, e, this._crsHelper !== void 0);
    } else {
      if (e.dataDiff) {
        this._geoJSONIndex ??= this._createGeoJSONIndex(
          { type: `FeatureCollection`, features: [] },
          e,
          this._crsHelper !== void 0,
        );
        let t = this._crsHelper
          ? (function (e, t) {
              let n = { ...e };
              return (
                e.add && (n.add = e.add.map((e) => nD(e, t))),
                e.update &&
                  (n.update = e.update.map((e) =>
                    e.newGeometry ? { ...e, newGeometry: nD(e.newGeometry, t) } : e,
                  )),
                n
              );
            })(e.dataDiff, this._crsHelper)
          : e.dataDiff;
        this._geoJSONIndex.updateData(t, this._getFilterPredicate(e.filter, e.source));
      }
      if (
        (e.updateCluster &&
          this._geoJSONIndex.updateClusterOptions(e.geojsonVtOptions.cluster, oD(e)),
        this._geoJSONIndex == null)
      )
        throw Error(`Input data given to '${e.source}' is not a valid GeoJSON object.`);
    }
  }
  _filterGeoJSON(e, t, n) {
    if (e.type !== `FeatureCollection`) return e;
    let r = this._getFilterPredicate(t, n);
    return r ? { type: `FeatureCollection`, features: e.features.filter((e) => r(e)) } : e;
  }
  _getFilterPredicate(e, t) {
    if (typeof e != `boolean` && !e?.length) return;
    let n = Ts(e, `sources.${t}.filter`, {
      type: `boolean`,
      'property-type': `data-driven`,
      overridable: !1,
      transition: !1,
    });
    if (n.result === `error`) throw Error(n.value.map((e) => `${e.key}: ${e.message}`).join(`, `));
    return (e) => n.value.evaluate({ zoom: 0 }, e);
  }
  async removeSource(e) {
    this._pendingRequest?.abort();
  }
  getClusterExpansionZoom(e) {
    return this._geoJSONIndex.getClusterExpansionZoom(e.clusterId);
  }
  getClusterChildren(e) {
    return this._toLngLat(this._geoJSONIndex.getClusterChildren(e.clusterId));
  }
  getClusterLeaves(e) {
    return this._toLngLat(this._geoJSONIndex.getClusterLeaves(e.clusterId, e.limit, e.offset));
  }
  _toLngLat(e) {
    return this._crsHelper
      ? e.map((e) =>
          (function (e, t) {
            return rD(e, ([e, n, ...r]) => {
              let i = t.lngLatFromWorld(e, n);
              return [i.lng, i.lat, ...r];
            });
          })(e, this._crsHelper),
        )
      : e;
  }
};
function aD(e, t, n) {
  return new eS(e, {
    ...t.geojsonVtOptions,
    updateable: !0,
    height: (t.heightMode ?? `none`) !== `none`,
    clusterOptions: oD(t),
    coordinates: n ? `unitSquare` : `lngLat`,
    wrap: !n,
  });
}
function oD({ geojsonVtOptions: e, clusterProperties: t, source: n }) {
  if (!t || !e.clusterOptions) return e.clusterOptions;
  let r = {},
    i = {},
    a = { accumulated: null, zoom: 0 },
    o = { properties: null },
    s = Object.keys(t);
  for (let e of s) {
    let [a, o] = t[e],
      s = Ts(o, `sources.${n}.clusterProperties.${e}[1]`),
      c = Ts(
        typeof a == `string` ? [a, [`accumulated`], [`get`, e]] : a,
        `sources.${n}.clusterProperties.${e}[0]`,
      );
    ((r[e] = s.value), (i[e] = c.value));
  }
  return (
    (e.clusterOptions.map = (e) => {
      o.properties = e;
      let t = {};
      for (let e of s) t[e] = r[e].evaluate(a, o);
      return t;
    }),
    (e.clusterOptions.reduce = (e, t) => {
      o.properties = t;
      for (let t of s) ((a.accumulated = e[t]), (e[t] = i[t].evaluate(a, o)));
    }),
    e.clusterOptions
  );
}
async function sD(e) {
  if (e.endsWith(`.mjs`)) {
    await import(
      /* @vite-ignore */
      e
    );
    return;
  }
  let t = await fetch(e, { credentials: `same-origin` });
  if (!t.ok) throw Error(`Failed to load ${e}: ${t.status}`);
  let n = await t.text();
  if (/^[ \t]*(import|export)\s/m.test(n)) {
    let e = URL.createObjectURL(new Blob([n], { type: `text/javascript` }));
    try {
      await import(
        /* @vite-ignore */
        e
      );
    } finally {
      URL.revokeObjectURL(e);
    }
  } else globalThis.eval(n);
}
var cD = class {
  constructor(e) {
    ((this.self = e),
      (this.actor = new hl(e)),
      (this.layerIndexes = {}),
      (this.availableImages = {}),
      (this.workerSources = {}),
      (this.demWorkerSources = {}),
      (this.externalWorkerSourceTypes = {}),
      (this.globalStates = /* @__PURE__ */ new Map()),
      (this.importedScripts = /* @__PURE__ */ new Map()),
      (this.self.registerWorkerSource = (e, t) => {
        if (this.externalWorkerSourceTypes[e])
          throw Error(`Worker source with name "${e}" already registered.`);
        this.externalWorkerSourceTypes[e] = t;
      }),
      (this.self.addProtocol = Ec),
      (this.self.removeProtocol = el),
      (this.self.registerRTLTextPlugin = (e) => {
        uS.setMethods(e);
      }),
      (this.self.makeRequest = al),
      (this.self.setProjectionHandler = tD),
      this.actor.registerMessageHandler(`LDT`, (e, t) =>
        this._getDEMWorkerSource(e, t.source).loadTile(t),
      ),
      this.actor.registerMessageHandler(`RDT`, async (e, t) => {
        this._getDEMWorkerSource(e, t.source).removeTile(t);
      }),
      this.actor.registerMessageHandler(`GCEZ`, async (e, t) =>
        this._getWorkerSource(e, t.type, t.source).getClusterExpansionZoom(t),
      ),
      this.actor.registerMessageHandler(`GCC`, async (e, t) =>
        this._getWorkerSource(e, t.type, t.source).getClusterChildren(t),
      ),
      this.actor.registerMessageHandler(`GCL`, async (e, t) =>
        this._getWorkerSource(e, t.type, t.source).getClusterLeaves(t),
      ),
      this.actor.registerMessageHandler(`LD`, (e, t) =>
        this._getWorkerSource(e, t.type, t.source).loadData(t),
      ),
      this.actor.registerMessageHandler(`LT`, (e, t) =>
        this._getWorkerSource(e, t.type, t.source).loadTile(t),
      ),
      this.actor.registerMessageHandler(`RT`, (e, t) =>
        this._getWorkerSource(e, t.type, t.source).reloadTile(t),
      ),
      this.actor.registerMessageHandler(`AT`, (e, t) =>
        this._getWorkerSource(e, t.type, t.source).abortTile(t),
      ),
      this.actor.registerMessageHandler(`RMT`, (e, t) =>
        this._getWorkerSource(e, t.type, t.source).removeTile(t),
      ),
      this.actor.registerMessageHandler(`RS`, async (e, t) => {
        if (!this.workerSources[e]?.[t.type]?.[t.source]) return;
        let n = this.workerSources[e][t.type][t.source];
        (delete this.workerSources[e][t.type][t.source],
          n.removeSource !== void 0 && n.removeSource(t));
      }),
      this.actor.registerMessageHandler(`RM`, async (e) => {
        (delete this.layerIndexes[e],
          delete this.availableImages[e],
          delete this.workerSources[e],
          delete this.demWorkerSources[e],
          this.globalStates.delete(e));
      }),
      this.actor.registerMessageHandler(`SR`, async (e, t) => {
        this.referrer = t;
      }),
      this.actor.registerMessageHandler(`PI`, async () => {}),
      this.actor.registerMessageHandler(`SRPS`, (e, t) => this._syncRTLPluginState(e, t)),
      this.actor.registerMessageHandler(`IS`, (e, t) => this._importScript(t)),
      this.actor.registerMessageHandler(`SI`, (e, t) => this._setImages(e, t)),
      this.actor.registerMessageHandler(`UL`, async (e, t) => {
        this._getLayerIndex(e).update(t.layers, t.removedIds, this._getGlobalState(e));
      }),
      this.actor.registerMessageHandler(`UGS`, async (e, t) => {
        let n = this._getGlobalState(e);
        for (let e in t) n[e] = t[e];
      }),
      this.actor.registerMessageHandler(`SL`, async (e, t) => {
        this._getLayerIndex(e).replace(t, this._getGlobalState(e));
      }));
  }
  async _importScript(e) {
    let t = this.importedScripts.get(e);
    if (t) return t;
    let n = sD(e);
    this.importedScripts.set(e, n);
    try {
      await n;
    } catch (t) {
      throw (this.importedScripts.delete(e), t);
    }
  }
  _getGlobalState(e) {
    let t = this.globalStates.get(e);
    return (t || ((t = {}), this.globalStates.set(e, t)), t);
  }
  async _setImages(e, t) {
    this.availableImages[e] = t;
    for (let n in this.workerSources[e]) {
      let r = this.workerSources[e][n];
      for (let e in r) r[e].availableImages = t;
    }
  }
  async _syncRTLPluginState(e, t) {
    return await uS.syncState(t, (e) => this._importScript(e));
  }
  _getAvailableImages(e) {
    let t = this.availableImages[e];
    return (t ||= []);
  }
  _getLayerIndex(e) {
    let t = this.layerIndexes[e];
    return (t ||= this.layerIndexes[e] = new v3());
  }
  _getWorkerSource(e, t, n) {
    if (
      ((this.workerSources[e] ||= {}),
      (this.workerSources[e][t] ||= {}),
      !this.workerSources[e][t][n])
    ) {
      let r = { sendAsync: (t, n) => ((t.targetMapId = e), this.actor.sendAsync(t, n)) };
      switch (t) {
        case `vector`:
          this.workerSources[e][t][n] = new bE(
            r,
            this._getLayerIndex(e),
            this._getAvailableImages(e),
          );
          break;
        case `geojson`:
          this.workerSources[e][t][n] = new iD(
            r,
            this._getLayerIndex(e),
            this._getAvailableImages(e),
          );
          break;
        default:
          this.workerSources[e][t][n] = new this.externalWorkerSourceTypes[t](
            r,
            this._getLayerIndex(e),
            this._getAvailableImages(e),
          );
      }
    }
    return this.workerSources[e][t][n];
  }
  _getDEMWorkerSource(e, t) {
    return (
      (this.demWorkerSources[e] ||= {}),
      (this.demWorkerSources[e][t] ||= new SE()),
      this.demWorkerSources[e][t]
    );
  }
};
E(self) && (self.worker = new cD(self));
export { cD as default };
//# sourceMappingURL=maplibre-gl-worker.mjs.map
