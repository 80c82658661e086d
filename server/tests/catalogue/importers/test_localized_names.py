def test_chinese_plant_name_is_also_kept_without_its_latin(sources):
    sources.write_chinese_names(
        [1, "积雪草（CENTELLA ASIATICA）提取物*", "CENTELLA ASIATICA EXTRACT"]
    )

    (translation,) = sources.import_facts().chinese_names

    assert translation.synonyms == ("积雪草提取物",)


def test_unnumbered_chinese_row_names_the_ingredient_above(sources):
    sources.write_chinese_names([1, "甘油", "GLYCERIN"], [None, "丙三醇", None])

    translation = sources.import_facts().chinese_names[1]

    assert (translation.name, translation.inci_names) == ("丙三醇", ("GLYCERIN",))


def test_numbered_chinese_row_without_inci_name_names_no_ingredient(sources):
    sources.write_chinese_names([1, "甘油", "GLYCERIN"], [2, "蛇油", None])

    assert sources.import_facts().chinese_names[1].inci_names == ()


def test_korean_inci_cell_is_not_split_between_digits(sources):
    sources.write_korean_names(["1,2-헥산다이올", "1,2-Hexanediol,Hexanediol", ""])

    (translation,) = sources.import_facts().korean_names

    assert translation.inci_names == ("1,2-Hexanediol", "Hexanediol")
