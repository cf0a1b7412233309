import pytest

from app.price_feed.listings import Listing, is_eligible_listing, is_eligible_title
from dev.yahoo_stand_in import create_hit
from tests.factories import create_cpu, create_memory
from tests.price_feed.constants import JAN_A, JAN_C


def is_eligible_hit(**overrides):
    listing = Listing.model_validate(create_hit(JAN_C, **overrides))
    return is_eligible_listing(listing, create_cpu(), JAN_C)


@pytest.mark.parametrize("jan_code", [JAN_C, JAN_C.removeprefix("0")])
def test_accepts_a_listing_with_the_jan_or_its_upc(jan_code):
    assert is_eligible_hit(janCode=jan_code)


@pytest.mark.parametrize(
    "overrides",
    [
        {"janCode": JAN_A},
        {"janCode": ""},
        {"condition": "used"},
        {"inStock": False},
        {"priceLabel": {"taxable": False}},
        {"seller_id": "unknown-shop"},
        {"name": "中古 Test CPU"},
    ],
)
def test_rejects_a_listing(overrides):
    assert not is_eligible_hit(**overrides)


@pytest.mark.parametrize(
    "title",
    [
        "【新品未開封】Test CPU 国内正規品",
        "B850チップセット搭載",
        "オフセットマウント対応 リセットボタン付き",
        "750W 80+Gold",
        "NITRO+RX9070XT",
        "AM4/AM3+対応",
        "H6 RGB+ Black",
        "着脱式マザーボードトレイ ファン×3個搭載",
        "Intel Chipset",
    ],
)
def test_accepts_the_title_of_a_boxed_product(title):
    assert is_eligible_title(title, create_cpu())


@pytest.mark.parametrize(
    "title",
    [
        "〔中古〕Test CPU",
        "未使用品 Test CPU",
        "開封済 Test CPU",
        "Test CPU ﾊﾞﾙｸ",
        "Test CPU トレイ版",
        "Test CPU (Tray)",
        "箱難あり Test CPU",
        "訳あり Test CPU",
        "アウトレット Test CPU",
        "並行輸入 Test CPU",
        "平行輸入 Test CPU",
        "Test CPU マザーボードセット",
        "Test CPU＋Test Board",
        "Z890 + Test CPU",
        "Test SSD 2枚セット",
        "Test CPU ×2個",
        "Test CPU 2個入り",
        "Test CPU＋簡易水冷クーラー",
        "Test CPU 海外リテール品",
        "Test CPU 直輸入",
        "新古品 Test CPU",
        "リユース品 Test CPU",
        "Test CPU 外箱傷み",
        "Test CPU (MPK)",
    ],
)
def test_rejects_the_title_of_anything_else(title):
    assert not is_eligible_title(title, create_cpu())


@pytest.mark.parametrize(("module_count", "expected"), [(2, True), (1, False)])
def test_a_set_of_modules_counts_only_for_a_kit_of_that_size(module_count, expected):
    assert is_eligible_title("DDR5 16GB 2枚セット", create_memory(module_count)) is expected
