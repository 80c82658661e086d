"""Writes a minimal source directory, in which a test replaces the rows of one file."""

import csv
import gzip
import io
import json

import openpyxl

from dewcode.catalogue.facts import RegulatoryTable, read_facts
from dewcode.catalogue.importers import cir, cosing_inventory, frequency, localized_names
from dewcode.catalogue.importers.cosing_annexes import ANNEX_FILES
from dewcode.catalogue.importers.import_sources import import_sources
from dewcode.catalogue.importers.tfda import TFDA_FILES

AQUA_ITEM = {"n": "AQUA", "f": [0], "c": "7732-18-5", "d": "Water", "re": ""}
ANNEX_HEADINGS = {
    "number": "Reference Number",
    "substance": "Chemical name / INN",
    "glossary": "Name of Common Ingredients Glossary",
    "cas": "CAS Number",
    "product_type": "Product Type, body parts",
    "limit": "Maximum concentration in ready for use preparation",
    "conditions": "Other",
    "identified": "Identified INGREDIENTS or substances e.g.",
}
COLORANT_ANNEX_HEADINGS = ANNEX_HEADINGS | {
    "substance": "Chemical name",
    "glossary": "Colour index Number / Name of Common Ingredients Glossary",
}
TFDA_HEADINGS = {
    "編號": "number",
    "成分名稱": "substance",
    "成分名": "substance",
    "INCI名": "inci",
    "CAS_Number": "cas",
    "CAS_NO.": "cas",
    "CAS_No.": "cas",
    "產品類型／使用範圍": "product_type",
    "限量標準": "limit",
}


class SourceFiles:
    def __init__(self, directory):
        self.directory = directory
        self.facts_path = directory / "facts.json.gz"
        self.write_inventory()
        self.write_drug_names(["AQUA", "water", ""])
        for table in RegulatoryTable:
            self.write_annex(table, {"substance": "Aqua"})
            self.write_tfda(table, {"substance": "Aqua"})
        self.write_tfda_colorants(["1", "CI 10006", "4"])
        self.write_cir(["Aqua", "S", None])
        self.write_cir_index(["Water", "Aqua"])
        self.write_chinese_names([1, "水", "AQUA"])
        self.write_korean_names(["정제수", "Aqua", ""])
        self.write_frequencies(["AQUA", "3"])

    def write_text(self, file_name, text):
        path = self.directory / file_name
        path.parent.mkdir(exist_ok=True)
        path.write_bytes(gzip.compress(text.encode()) if path.suffix == ".gz" else text.encode())

    def write_csv(self, file_name, rows):
        buffer = io.StringIO()
        csv.writer(buffer).writerows(rows)
        self.write_text(file_name, buffer.getvalue())

    def write_workbook(self, file_name, rows):
        workbook = openpyxl.Workbook()
        for row in rows:
            workbook.active.append(row)
        (self.directory / file_name).parent.mkdir(exist_ok=True)
        workbook.save(self.directory / file_name)

    def write_inventory(self, *items, first_item=AQUA_ITEM):
        content = {
            "functions": ["SOLVENT", "TONIC"],
            "items": dict(enumerate([first_item, *items])),
        }
        self.write_text(cosing_inventory.INVENTORY_FILE, json.dumps(content))

    def write_drug_names(self, *rows):
        header = ["INCI name", "INN name", "Ph. Eur. Name"]
        self.write_csv(cosing_inventory.DRUG_NAMES_FILE, [header, *rows])

    def write_annex(self, table, *entries):
        headings = COLORANT_ANNEX_HEADINGS if table is RegulatoryTable.COLORANTS else ANNEX_HEADINGS
        title_rows = [["Created"], ["ANNEX", "Last update: 28/08/2026"], ["LIST"], ["Substance"]]
        rows = [[({"number": "1"} | entry).get(key) for key in headings] for entry in entries]
        self.write_csv(ANNEX_FILES[table], [*title_rows, headings.values(), *rows])

    def write_tfda(self, table, *entries):
        objects = [
            {heading: ({"number": "1"} | entry).get(key) for heading, key in TFDA_HEADINGS.items()}
            for entry in entries
        ]
        self.write_text(TFDA_FILES[table], json.dumps(objects, ensure_ascii=False))

    def write_tfda_colorants(self, *rows):
        header = ["編號", "Color_Index_Number／成分名", "使用範圍"]
        self.write_csv(TFDA_FILES[RegulatoryTable.COLORANTS], [header, *rows])

    def write_cir(self, *rows):
        self.write_workbook(cir.FINDINGS_FILE, [["Ingredient", "Finding", "Conclusion"], *rows])

    def write_cir_index(self, *rows):
        header = ["Ingredient Name as Used:", "INCI Name:"]
        self.write_csv(cir.INDEX_FILE, [["scraper output"], header, *rows])

    def write_chinese_names(self, *rows):
        header = ["序号", "中文名称", "INCI名称/英文名称"]
        self.write_workbook(
            localized_names.CHINESE_FILE, [["附件"], ["目录"], ["说明"], header, *rows]
        )

    def write_korean_names(self, *rows):
        self.write_csv(localized_names.KOREAN_FILE, [["kr_name", "inci", "synonyms"], *rows])

    def write_frequencies(self, *rows):
        self.write_csv(frequency.FREQUENCY_FILE, [["inci_name", "product_count"], *rows])

    def run_import(self):
        return import_sources(self.directory, self.facts_path)

    def import_facts(self):
        self.run_import()
        return read_facts(self.facts_path)
