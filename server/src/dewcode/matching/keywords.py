"""The words of a label that are not ingredients, but say where the ingredients are."""

from enum import Enum, auto


class Role(Enum):
    INGREDIENT = auto()
    UNKNOWN = auto()
    PROSE = auto()
    HEADING = auto()
    MAY_CONTAIN = auto()
    OTHER_HEADING = auto()
    NEGATION_PREFIX = auto()
    NEGATION_SUFFIX = auto()
    QUALIFIER = auto()
    CONJUNCTION = auto()


HEADING_ROLES = (Role.HEADING, Role.MAY_CONTAIN)
NEGATION_ROLES = (Role.NEGATION_PREFIX, Role.NEGATION_SUFFIX)


def _split_phrases(text: str) -> tuple[str, ...]:
    return tuple(phrase.strip() for phrase in text.split(","))


SECOND_SECTION_HEADINGS = ("inactive ingredients", "other ingredients", "non-medicinal ingredients")

KEYWORDS = {
    Role.HEADING: SECOND_SECTION_HEADINGS
    + _split_phrases(
        """ingredients, ingredient, ingredient list, ingredients list, list of ingredients,
        full ingredients, active ingredients, active ingredient, medicinal ingredients, INCI, CTFA,
        composition, ingredientes, ingredienti, ingrediënten, ingredienser, ingrediente,
        composición, composição, composizione, Inhaltsstoffe, Bestandteile, Zutaten,
        Zusammensetzung, samenstelling, ainesosat, składniki, skład, složení, zloženie,
        összetevők, sastojci, sastav, sestavine, içindekiler, komposisi, thành phần, состав,
        склад, συστατικά, 成分, 成份, 全成分, 全成份, 成分表, 主要成分, 其他成分, 其他微量成分,
        微量成分, 配合成分, 有効成分, その他の成分, 전성분, 성분"""
    ),
    Role.MAY_CONTAIN: _split_phrases(
        """±, may contain, may also contain, peut contenir, puede contener, pode conter,
        può contenere, kann enthalten, kan bevatten, może zawierać, 可能含有"""
    ),
    Role.OTHER_HEADING: _split_phrases(
        """directions, how to use, usage, uses, warning, warnings, caution, cautions, precautions,
        other information, questions, storage, made in, manufactured by, manufactured for,
        distributed by, dist. by, imported by, best before, net wt, mode d'emploi,
        conseils d'utilisation, fabriqué en, fabriqué par, Anwendung, hergestellt, modo de uso,
        modo de empleo, hecho en, fabricado, precauciones, modo d'uso, avvertenze, key ingredients,
        使用方法, 注意事项, 保质期, 保存方法, 净含量, 生产商, 用途, 使用上の注意, ご注意, 発売元,
        製造販売元, 内容量, 사용방법, 사용법, 주의사항, 제조업자"""
    ),
    Role.NEGATION_PREFIX: _split_phrases(
        """∅, free from, free of, without, no, no added, not contain, contains no, does not use,
        sans, ohne, frei von, sin, libre de, senza, sem, zonder, bez, 不含, 无, 无添加, 不添加"""
    ),
    Role.NEGATION_SUFFIX: _split_phrases("free, frei, vrij, フリー, 不使用, 무첨가"),
    Role.QUALIFIER: _split_phrases(
        """organic, certified organic, bio, natural, pure, purified, deionized, distilled,
        filtered, virgin, extra virgin, cold pressed, unrefined, refined, raw, wildcrafted,
        fair trade, vegetable, vegan, non-GMO, nano, non-nano, micronized, encapsulated,
        stabilized, USP, solution, anhydrous, monohydrate, dihydrate, heptahydrate, active,
        inactive, purpose, sunscreen, acne treatment, skin protectant, antiperspirant,
        antidandruff, contains"""
    ),
    Role.CONJUNCTION: _split_phrases("and, or, et, und"),
}

# In a name with one of these words, slashes join the raw materials of one ingredient.
COMPOUND_WORDS = _split_phrases(
    "polymer, ferment, esters, 폴리머, 발효, 聚合物, 共聚物, 发酵, ポリマー"
)

# Frequent words of directions and marketing copy.
PROSE_WORDS = frozenset(
    _split_phrases(
        """the, to, for, with, your, you, our, is, are, it, its, this, that, these, in, on, of, by,
        from, if, not, as, be, use, apply, avoid, keep, rinse, helps, help, skin, hair,
        eyes, face, product, products, les, des, du, pour, avec, votre, vous, est, une, sur, dans,
        par, aux, au, peau, cheveux, yeux, der, die, das, mit, für, auf, aus, von, nicht, ist, bei,
        haut, con, para, los, las, por, una, piel, che, pelle, het, een, voor, met, van, huid"""
    )
)
