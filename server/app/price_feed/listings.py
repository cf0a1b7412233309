"""Decides which of Yahoo! Shopping's listings give a part's price."""

import re
import unicodedata

from pydantic import AliasPath, Field

from app.catalog.fields import ApiModel, PriceJpy
from app.catalog.schemas import MemoryPart, Part
from app.price_feed.jan_table import pad_jan_code

ESTABLISHED_SELLER_IDS = {
    "akibaoo",
    "applied-net",
    "aprice",
    "arkonline-store",
    "dospara-y",
    "e-zoa",
    "joshin",
    "ksdenki",
    "murauchi",
    "pc-koubou",
    "pcbomber",
    "tsukumo-y",
    "y-kojima",
    "y-sofmap",
}
# A bundle or a used item can carry the JAN of the new, boxed product.
EXCLUDED_TITLE_PATTERN = re.compile(
    r"""
    [中新]古 | リユース | 未使用 | ジャンク | 展示品 | 再生品 | 整備済 | リファービッシュ
    | アウトレット | (?<!未)開封[済品] | (?:訳|わけ|ワケ)(?:あり|有|アリ)
    | 箱(?:難|潰|つぶ|破損|傷|不良|なし|無)
    | バルク | (?<![ァ-ー])トレ[イー](?![ァ-ー])
    | (?:[並平]行|[直逆])輸入 | 輸入[品版] | 海外(?:版|リテール|パッケージ)
    | バンドル | まとめ[買売] | (?<!チップ)(?<!オフ)(?<!リ)セット
    | \d[個台](?:組|入|パック) | [×x]\s?\d+[個台](?!\w)
    # A plus sign joins two products, except in 80+Gold, NITRO+ and AM3+.
    | (?<!(?<!\d)[89]0)(?<!nitro)(?<![af]m\d)(?:\+|\s\+\s)[a-zァ-ー一-龯]
    | (?<![a-z0-9-])(?:used|refurbished|outlet|bulk|tray|mpk|oem|import|bundle|set)(?![a-z0-9-])
    """,
    re.VERBOSE | re.IGNORECASE,
)
PIECE_COUNT_PATTERN = re.compile(r"(\d{1,3})枚(?:組|セット)")


class Listing(ApiModel):
    """The fields of a search hit that decide whether it counts. All are required."""

    title: str = Field(validation_alias="name", min_length=1)
    price_jpy: PriceJpy = Field(validation_alias="price", strict=True)
    is_tax_included: bool = Field(validation_alias=AliasPath("priceLabel", "taxable"))
    seller_id: str = Field(validation_alias=AliasPath("seller", "sellerId"))
    jan_code: str
    condition: str
    in_stock: bool


def is_eligible_listing(listing: Listing, part: Part, jan_code: str) -> bool:
    return (
        pad_jan_code(listing.jan_code) == jan_code
        and listing.condition == "new"
        and listing.in_stock
        and listing.is_tax_included
        and listing.seller_id in ESTABLISHED_SELLER_IDS
        and is_eligible_title(listing.title, part)
    )


def is_eligible_title(title: str, part: Part) -> bool:
    title = unicodedata.normalize("NFKC", title)
    # 2枚セット is the product itself for a kit of two modules, and a multipack for anything else.
    piece_count = part.specs.modules if isinstance(part, MemoryPart) else 1
    if any(int(count) != piece_count for count in PIECE_COUNT_PATTERN.findall(title)):
        return False
    return not EXCLUDED_TITLE_PATTERN.search(PIECE_COUNT_PATTERN.sub(" ", title))
