#pragma once

#include <jsi/jsi.h>

#include <stdexcept>
#include <string>

namespace pitchloom::node {

namespace jsi = facebook::jsi;

// The operations of jsi::Runtime that Nitro's bindings never use.
class PartialJsiRuntime : public jsi::Runtime {
 public:
  using Script = std::shared_ptr<const jsi::PreparedJavaScript>;
  using ScriptText = std::shared_ptr<const jsi::Buffer>;

  jsi::Value evaluateJavaScript(const ScriptText&, const std::string&) override {
    throwUnsupported(__func__);
  }
  Script prepareJavaScript(const ScriptText&, std::string) override { throwUnsupported(__func__); }
  jsi::Value evaluatePreparedJavaScript(const Script&) override { throwUnsupported(__func__); }
  void queueMicrotask(const jsi::Function&) override { throwUnsupported(__func__); }
  bool drainMicrotasks(int) override { throwUnsupported(__func__); }

  std::string symbolToString(const jsi::Symbol&) override { throwUnsupported(__func__); }
  jsi::PropNameID createPropNameIDFromSymbol(const jsi::Symbol&) override {
    throwUnsupported(__func__);
  }
  bool strictEquals(const jsi::Symbol&, const jsi::Symbol&) const override {
    throwUnsupported(__func__);
  }

  jsi::BigInt createBigIntFromInt64(int64_t) override { throwUnsupported(__func__); }
  jsi::BigInt createBigIntFromUint64(uint64_t) override { throwUnsupported(__func__); }
  bool bigintIsInt64(const jsi::BigInt&) override { throwUnsupported(__func__); }
  bool bigintIsUint64(const jsi::BigInt&) override { throwUnsupported(__func__); }
  uint64_t truncate(const jsi::BigInt&) override { throwUnsupported(__func__); }
  jsi::String bigintToString(const jsi::BigInt&, int) override { throwUnsupported(__func__); }
  bool strictEquals(const jsi::BigInt&, const jsi::BigInt&) const override {
    throwUnsupported(__func__);
  }

  jsi::Object createObject(std::shared_ptr<jsi::HostObject>) override {
    throwUnsupported(__func__);
  }
  std::shared_ptr<jsi::HostObject> getHostObject(const jsi::Object&) override {
    throwUnsupported(__func__);
  }
  jsi::HostFunctionType& getHostFunction(const jsi::Function&) override {
    throwUnsupported(__func__);
  }
  bool isHostObject(const jsi::Object&) const override { return false; }
  bool isHostFunction(const jsi::Function&) const override { return false; }

  bool isInspectable() override { return false; }
  void setExternalMemoryPressure(const jsi::Object&, size_t) override {}

 private:
  [[noreturn]] static void throwUnsupported(const std::string& operation) {
    throw std::logic_error("NodeJsiRuntime does not implement " + operation);
  }
};

}  // namespace pitchloom::node
