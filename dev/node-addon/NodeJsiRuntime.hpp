#pragma once

#include <napi.h>

#include <vector>

#include "PartialJsiRuntime.hpp"

namespace pitchloom::node {

// The subset of JSI that Nitro's bindings use, over Node-API. JavaScript thread only.
class NodeJsiRuntime final : public PartialJsiRuntime {
 public:
  using NativeStatePointer = std::shared_ptr<jsi::NativeState>;

  explicit NodeJsiRuntime(Napi::Env env) : env_(env) {}

  Napi::Value convertToNode(const jsi::Value& value);
  jsi::Value convertToJsi(Napi::Value value);

  // The overrides below would otherwise hide the remaining overloads.
  using PartialJsiRuntime::createObject, PartialJsiRuntime::getProperty,
      PartialJsiRuntime::hasProperty, PartialJsiRuntime::setPropertyValue,
      PartialJsiRuntime::strictEquals;

  jsi::Object global() override;
  std::string description() override { return "NodeJsiRuntime"; }

  PointerValue* cloneSymbol(const PointerValue* value) override { return clonePointer(value); }
  PointerValue* cloneBigInt(const PointerValue* value) override { return clonePointer(value); }
  PointerValue* cloneString(const PointerValue* value) override { return clonePointer(value); }
  PointerValue* cloneObject(const PointerValue* value) override { return clonePointer(value); }
  PointerValue* clonePropNameID(const PointerValue* value) override { return clonePointer(value); }

  jsi::PropNameID createPropNameIDFromAscii(const char* text, size_t length) override;
  jsi::PropNameID createPropNameIDFromUtf8(const uint8_t* text, size_t length) override;
  jsi::PropNameID createPropNameIDFromString(const jsi::String& text) override;
  jsi::String createStringFromAscii(const char* text, size_t length) override;
  jsi::String createStringFromUtf8(const uint8_t* text, size_t length) override;
  std::string utf8(const jsi::PropNameID& name) override;
  std::string utf8(const jsi::String& text) override;
  bool compare(const jsi::PropNameID& left, const jsi::PropNameID& right) override;
  bool strictEquals(const jsi::String& left, const jsi::String& right) const override;
  bool strictEquals(const jsi::Object& left, const jsi::Object& right) const override;

  jsi::Object createObject() override;
  bool hasNativeState(const jsi::Object& object) override;
  NativeStatePointer getNativeState(const jsi::Object& object) override;
  void setNativeState(const jsi::Object& object, NativeStatePointer state) override;
  jsi::Value getProperty(const jsi::Object& object, const jsi::PropNameID& name) override;
  jsi::Value getProperty(const jsi::Object& object, const jsi::String& name) override;
  bool hasProperty(const jsi::Object& object, const jsi::PropNameID& name) override;
  bool hasProperty(const jsi::Object& object, const jsi::String& name) override;
  void setPropertyValue(const jsi::Object& object, const jsi::PropNameID& name,
                        const jsi::Value& value) override;
  void setPropertyValue(const jsi::Object& object, const jsi::String& name,
                        const jsi::Value& value) override;
  jsi::Array getPropertyNames(const jsi::Object& object) override;
  bool instanceOf(const jsi::Object& object, const jsi::Function& constructor) override;
  jsi::WeakObject createWeakObject(const jsi::Object& object) override;
  jsi::Value lockWeakObject(const jsi::WeakObject& object) override;

  bool isArray(const jsi::Object& object) const override;
  jsi::Array createArray(size_t length) override;
  size_t size(const jsi::Array& array) override;
  jsi::Value getValueAtIndex(const jsi::Array& array, size_t index) override;
  void setValueAtIndexImpl(const jsi::Array& array, size_t index, const jsi::Value& value) override;

  bool isArrayBuffer(const jsi::Object& object) const override;
  jsi::ArrayBuffer createArrayBuffer(std::shared_ptr<jsi::MutableBuffer> buffer) override;
  size_t size(const jsi::ArrayBuffer& buffer) override;
  uint8_t* data(const jsi::ArrayBuffer& buffer) override;

  bool isFunction(const jsi::Object& object) const override;
  jsi::Function createFunctionFromHostFunction(const jsi::PropNameID& name, unsigned parameterCount,
                                               jsi::HostFunctionType body) override;
  jsi::Value call(const jsi::Function& function, const jsi::Value& receiver,
                  const jsi::Value* arguments, size_t argumentCount) override;
  jsi::Value callAsConstructor(const jsi::Function& function, const jsi::Value* arguments,
                               size_t argumentCount) override;

 private:
  struct NodePointer;

  static PointerValue* clonePointer(const PointerValue* pointer);
  template <class JsiType>
  static JsiType wrapValue(Napi::Value value);
  template <class NodeType = Napi::Object>
  static NodeType unwrapValue(const jsi::Pointer& pointer);

  NativeStatePointer* findNativeState(const jsi::Object& object);
  std::vector<napi_value> convertArguments(const jsi::Value* arguments, size_t argumentCount);
  Napi::Value callHostFunction(const jsi::HostFunctionType& body, const Napi::CallbackInfo& info);
  // Runs `operation`, which may execute JavaScript, and rethrows its exception as a jsi::JSError.
  template <class Operation>
  jsi::Value runJavaScript(Operation operation);

  Napi::Env env_;
};

}  // namespace pitchloom::node
